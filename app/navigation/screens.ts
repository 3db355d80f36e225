import type { ComponentType } from 'react';
import { BackupScreen } from '@/app/settings/BackupScreen';
import { ChangeContactScreen } from '@/app/settings/ChangeContactScreen';
import { EditProfileScreen } from '@/app/settings/EditProfileScreen';
import { ProfileScreen } from '@/app/settings/ProfileScreen';
import { StaffAdFormScreen } from '@/app/staff/StaffAdFormScreen';
import { StaffAdsScreen } from '@/app/staff/StaffAdsScreen';
import { StaffArticleFormScreen } from '@/app/staff/StaffArticleFormScreen';
import { StaffArticlesScreen } from '@/app/staff/StaffArticlesScreen';
import { StaffHelpThreadScreen } from '@/app/staff/StaffHelpThreadScreen';
import { StaffInboxScreen } from '@/app/staff/StaffInboxScreen';
import { StaffQuestionsScreen } from '@/app/staff/StaffQuestionsScreen';
import { StaffRateTableFormScreen } from '@/app/staff/StaffRateTableFormScreen';
import { StaffRateTablesScreen } from '@/app/staff/StaffRateTablesScreen';
import { StaffScreen } from '@/app/staff/StaffScreen';
import { StaffSharedJobScreen } from '@/app/staff/StaffSharedJobScreen';
import { AdDetailScreen } from '@/app/teen/AdDetailScreen';
import { ArticleScreen } from '@/app/teen/ArticleScreen';
import { CatchUpScreen } from '@/app/teen/CatchUpScreen';
import { EmployerMessageScreen } from '@/app/teen/EmployerMessageScreen';
import { EndOfWorkScreen } from '@/app/teen/EndOfWorkScreen';
import { HelpFormScreen } from '@/app/teen/HelpFormScreen';
import { HelpScreen } from '@/app/teen/HelpScreen';
import { HelpThreadScreen } from '@/app/teen/HelpThreadScreen';
import { HomeScreen } from '@/app/teen/HomeScreen';
import { HoursScreen } from '@/app/teen/HoursScreen';
import { JobBoardScreen } from '@/app/teen/JobBoardScreen';
import { JobFormScreen } from '@/app/teen/JobFormScreen';
import { LeaveFormScreen } from '@/app/teen/LeaveFormScreen';
import { LibraryScreen } from '@/app/teen/LibraryScreen';
import { MyJobsScreen } from '@/app/teen/MyJobsScreen';
import { PayHistoryScreen } from '@/app/teen/PayHistoryScreen';
import { PayslipScreen } from '@/app/teen/PayslipScreen';
import { RightsAlertsScreen } from '@/app/teen/RightsAlertsScreen';
import { SettlementScreen } from '@/app/teen/SettlementScreen';
import { ShiftFormScreen } from '@/app/teen/ShiftFormScreen';
import type { DrawerParamList, RootStackParamList, ScreenProps } from '@/constants/routes';

export type StackScreenMap = {
  [Name in keyof RootStackParamList]?: ComponentType<ScreenProps<Name>>;
};

export const DRAWER_SCREENS: Record<keyof DrawerParamList, ComponentType> = {
  Home: HomeScreen,
  JobBoard: JobBoardScreen,
  MyJobs: MyJobsScreen,
  Library: LibraryScreen,
  Staff: StaffScreen,
  Help: HelpScreen,
  Profile: ProfileScreen,
};

export const SIGNED_IN_SCREENS: StackScreenMap = {
  RightsAlerts: RightsAlertsScreen,
  AdDetail: AdDetailScreen,
  JobForm: JobFormScreen,
  Hours: HoursScreen,
  ShiftForm: ShiftFormScreen,
  LeaveForm: LeaveFormScreen,
  CatchUp: CatchUpScreen,
  Payslip: PayslipScreen,
  PayHistory: PayHistoryScreen,
  EndOfWork: EndOfWorkScreen,
  Settlement: SettlementScreen,
  Article: ArticleScreen,
  HelpForm: HelpFormScreen,
  HelpThread: HelpThreadScreen,
  EmployerMessage: EmployerMessageScreen,
  EditProfile: EditProfileScreen,
  ChangeContact: ChangeContactScreen,
  Backup: BackupScreen,
};

export const STAFF_SCREENS: StackScreenMap = {
  StaffAds: StaffAdsScreen,
  StaffAdForm: StaffAdFormScreen,
  StaffQuestions: StaffQuestionsScreen,
  StaffArticles: StaffArticlesScreen,
  StaffArticleForm: StaffArticleFormScreen,
  StaffRateTables: StaffRateTablesScreen,
  StaffRateTableForm: StaffRateTableFormScreen,
  StaffInbox: StaffInboxScreen,
  StaffHelpThread: StaffHelpThreadScreen,
  StaffSharedJob: StaffSharedJobScreen,
};
