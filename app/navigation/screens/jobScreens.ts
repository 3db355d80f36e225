import type { FeatureScreens } from './screenMap';

export const jobScreens: FeatureScreens = {};
