import type { alerts as english } from '../en/alerts';
import type { HebrewTranslation } from '../translation';

export const alerts: HebrewTranslation<typeof english> = {};
