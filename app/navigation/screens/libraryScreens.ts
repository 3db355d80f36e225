import type { FeatureScreens } from './screenMap';

export const libraryScreens: FeatureScreens = {};
