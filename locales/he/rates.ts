import type { rates as english } from '../en/rates';
import type { HebrewTranslation } from '../translation';

export const rates: HebrewTranslation<typeof english> = {};
