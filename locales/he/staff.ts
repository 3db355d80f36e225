import type { staff as english } from '../en/staff';
import type { HebrewTranslation } from '../translation';

export const staff: HebrewTranslation<typeof english> = {};
