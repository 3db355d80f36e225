import type { help as english } from '../en/help';
import type { HebrewTranslation } from '../translation';

export const help: HebrewTranslation<typeof english> = {};
