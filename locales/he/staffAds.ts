import type { staffAds as english } from '../en/staffAds';
import type { HebrewTranslation } from '../translation';

export const staffAds: HebrewTranslation<typeof english> = {};
