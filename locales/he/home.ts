import type { home as english } from '../en/home';
import type { HebrewTranslation } from '../translation';

export const home: HebrewTranslation<typeof english> = {};
