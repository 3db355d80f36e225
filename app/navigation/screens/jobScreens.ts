import { CatchUpScreen } from '@/app/teen/CatchUpScreen';
import { HoursScreen } from '@/app/teen/HoursScreen';
import { JobFormScreen } from '@/app/teen/JobFormScreen';
import { LeaveFormScreen } from '@/app/teen/LeaveFormScreen';
import { MyJobsScreen } from '@/app/teen/MyJobsScreen';
import { ShiftFormScreen } from '@/app/teen/ShiftFormScreen';
import type { FeatureScreens } from './screenMap';

export const jobScreens: FeatureScreens = {
  drawer: { MyJobs: MyJobsScreen },
  stack: {
    JobForm: JobFormScreen,
    Hours: HoursScreen,
    ShiftForm: ShiftFormScreen,
    LeaveForm: LeaveFormScreen,
    CatchUp: CatchUpScreen,
  },
};
