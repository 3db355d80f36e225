import type { jobs as english } from '../en/jobs';
import type { HebrewTranslation } from '../translation';

export const jobs: HebrewTranslation<typeof english> = {};
