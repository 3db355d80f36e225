import { StaffScreen } from '@/app/staff/StaffScreen';
import type { FeatureScreens } from './screenMap';

export const libraryScreens: FeatureScreens = {
  drawer: { Staff: StaffScreen },
};
