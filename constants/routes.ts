import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AlertKind } from '@/domain/alerts/rightsAlert';
import type { ArticleTopic } from '@/domain/records/article';
import type { HelpTopic } from '@/domain/records/helpRequest';

export type DrawerParamList = {
  Home: undefined;
  JobBoard: undefined;
  MyJobs: undefined;
  Library: undefined;
  Help: undefined;
  Profile: undefined;
  Staff: undefined;
};

type JobParams = { workplaceId: string };

export type RootStackParamList = {
  Welcome: undefined;
  Privacy: undefined;
  ProfileSetup: undefined;
  Drawer: NavigatorScreenParams<DrawerParamList> | undefined;

  EditProfile: undefined;
  ChangeContact: undefined;
  Backup: undefined;

  /** Adds a job without params. For an applied job, saving makes it active. */
  JobForm: JobParams | undefined;
  Hours: JobParams & { month?: string };
  /** Edits the shift `shiftId`, or adds one on `date` (default: today). */
  ShiftForm: JobParams & { shiftId?: string; date?: string };
  LeaveForm: JobParams & { leaveId?: string; date?: string };
  CatchUp: JobParams;
  RightsAlerts: { kind: AlertKind };

  Payslip: JobParams & { month?: string; focusPaidAmount?: boolean };
  PayHistory: JobParams;
  EndOfWork: JobParams;
  Settlement: JobParams;
  /** About `month`; without it, about the job's settlement or else all its short-paid months. */
  EmployerMessage: JobParams & { month?: string };

  AdDetail: { adId: string };
  Article: { articleId: string } | { topic: ArticleTopic };
  HelpForm: { topic?: HelpTopic; workplaceId?: string; body?: string } | undefined;
  HelpThread: { requestId: string };

  StaffAds: undefined;
  StaffAdForm: { adId: string; duplicate?: boolean } | undefined;
  StaffQuestions: undefined;
  StaffArticles: undefined;
  StaffArticleForm: { articleId: string } | undefined;
  StaffRateTables: undefined;
  StaffRateTableForm: { rateTableId: string } | undefined;
  StaffInbox: undefined;
  StaffHelpThread: { requestId: string };
  StaffSharedJob: { requestId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
