import type { library as english } from '../en/library';
import type { HebrewTranslation } from '../translation';

export const library: HebrewTranslation<typeof english> = {};
