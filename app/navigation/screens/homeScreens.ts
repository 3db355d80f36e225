import { HomeScreen } from '@/app/teen/HomeScreen';
import type { FeatureScreens } from './screenMap';

export const homeScreens: FeatureScreens = {
  drawer: { Home: HomeScreen },
};
