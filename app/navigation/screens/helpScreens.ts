import type { FeatureScreens } from './screenMap';

export const helpScreens: FeatureScreens = {};
