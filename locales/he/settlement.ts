import type { settlement as english } from '../en/settlement';
import type { HebrewTranslation } from '../translation';

export const settlement: HebrewTranslation<typeof english> = {};
