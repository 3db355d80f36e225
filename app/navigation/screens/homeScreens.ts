import type { FeatureScreens } from './screenMap';

export const homeScreens: FeatureScreens = {};
