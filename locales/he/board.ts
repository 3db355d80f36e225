import type { board as english } from '../en/board';
import type { HebrewTranslation } from '../translation';

export const board: HebrewTranslation<typeof english> = {};
