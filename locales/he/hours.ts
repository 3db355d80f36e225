import type { hours as english } from '../en/hours';
import type { HebrewTranslation } from '../translation';

export const hours: HebrewTranslation<typeof english> = {};
