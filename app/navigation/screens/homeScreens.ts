import { HomeScreen } from '@/app/teen/HomeScreen';
import { RightsAlertsScreen } from '@/app/teen/RightsAlertsScreen';
import type { FeatureScreens } from './screenMap';

export const homeScreens: FeatureScreens = {
  drawer: { Home: HomeScreen },
  stack: { RightsAlerts: RightsAlertsScreen },
};
