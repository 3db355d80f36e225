import { StaffAdFormScreen } from '@/app/staff/StaffAdFormScreen';
import { StaffAdsScreen } from '@/app/staff/StaffAdsScreen';
import { StaffQuestionsScreen } from '@/app/staff/StaffQuestionsScreen';
import { AdDetailScreen } from '@/app/teen/AdDetailScreen';
import { JobBoardScreen } from '@/app/teen/JobBoardScreen';
import type { FeatureScreens } from './screenMap';

export const boardScreens: FeatureScreens = {
  drawer: { JobBoard: JobBoardScreen },
  stack: { AdDetail: AdDetailScreen },
  staffStack: {
    StaffAds: StaffAdsScreen,
    StaffAdForm: StaffAdFormScreen,
    StaffQuestions: StaffQuestionsScreen,
  },
};
