import type { FeatureScreens } from './screenMap';

export const payScreens: FeatureScreens = {};
