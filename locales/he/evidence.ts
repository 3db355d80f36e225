import type { evidence as english } from '../en/evidence';
import type { HebrewTranslation } from '../translation';

export const evidence: HebrewTranslation<typeof english> = {};
