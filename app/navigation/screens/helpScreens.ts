import { StaffHelpThreadScreen } from '@/app/staff/StaffHelpThreadScreen';
import { StaffInboxScreen } from '@/app/staff/StaffInboxScreen';
import { StaffSharedJobScreen } from '@/app/staff/StaffSharedJobScreen';
import { EmployerMessageScreen } from '@/app/teen/EmployerMessageScreen';
import { HelpFormScreen } from '@/app/teen/HelpFormScreen';
import { HelpScreen } from '@/app/teen/HelpScreen';
import { HelpThreadScreen } from '@/app/teen/HelpThreadScreen';
import type { FeatureScreens } from './screenMap';

export const helpScreens: FeatureScreens = {
  drawer: { Help: HelpScreen },
  stack: {
    HelpForm: HelpFormScreen,
    HelpThread: HelpThreadScreen,
    EmployerMessage: EmployerMessageScreen,
  },
  staffStack: {
    StaffInbox: StaffInboxScreen,
    StaffHelpThread: StaffHelpThreadScreen,
    StaffSharedJob: StaffSharedJobScreen,
  },
};
