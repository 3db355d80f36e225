import type { device as english } from '../en/device';
import type { HebrewTranslation } from '../translation';

export const device: HebrewTranslation<typeof english> = {};
