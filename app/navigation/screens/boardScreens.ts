import type { FeatureScreens } from './screenMap';

export const boardScreens: FeatureScreens = {};
