import { useWaitingCount } from '@/hooks/useQueue';
import { useWaitingRequestCount } from '@/hooks/useRewards';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { NotificationSettingsScreen } from '@/screens/alerts/NotificationSettingsScreen';
import { CreateAccountScreen } from '@/screens/auth/CreateAccountScreen';
import { CreateFamilyScreen } from '@/screens/auth/CreateFamilyScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { JoinScreen } from '@/screens/auth/JoinScreen';
import { ServerAddressScreen } from '@/screens/auth/ServerAddressScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { ApprovalsScreen } from '@/screens/parent/ApprovalsScreen';
import { ApproveScreen } from '@/screens/parent/ApproveScreen';
import { BadgesScreen } from '@/screens/parent/BadgesScreen';
import { CareAppScreen } from '@/screens/parent/CareAppScreen';
import { ChildEditorScreen } from '@/screens/parent/ChildEditorScreen';
import { ChildsDayScreen } from '@/screens/parent/ChildsDayScreen';
import { DaysOffEditorScreen } from '@/screens/parent/DaysOffEditorScreen';
import { GoalEditorScreen } from '@/screens/parent/GoalEditorScreen';
import { LessonEditorScreen } from '@/screens/parent/LessonEditorScreen';
import { LessonPlanScreen } from '@/screens/parent/LessonPlanScreen';
import { PairChildScreen } from '@/screens/parent/PairChildScreen';
import { PiggyBankScreen } from '@/screens/parent/PiggyBankScreen';
import { PointsScreen } from '@/screens/parent/PointsScreen';
import { RewardEditorScreen } from '@/screens/parent/RewardEditorScreen';
import { RewardHistoryScreen } from '@/screens/parent/RewardHistoryScreen';
import { TaskEditorScreen } from '@/screens/parent/TaskEditorScreen';
import { TaskIdeasScreen } from '@/screens/parent/TaskIdeasScreen';
import { ZonesScreen } from '@/screens/parent/ZonesScreen';
import { FamilyEditorScreen } from '@/screens/settings/FamilyEditorScreen';
import { InviteScreen } from '@/screens/settings/InviteScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SubscriptionScreen } from '@/screens/settings/SubscriptionScreen';
import { YourNameScreen } from '@/screens/settings/YourNameScreen';
import { HomeScreen } from '@/screens/tabs/HomeScreen';
import { RewardsScreen } from '@/screens/tabs/RewardsScreen';
import { TasksScreen } from '@/screens/tabs/TasksScreen';
import type { ParentParams } from '@/stores/navigation';
import { canChooseServer } from '@/stores/session';
import { AppNavigator, type NavigatorProps } from './AppNavigator';
import { lazyScreen } from './ScreenLayout';
import type { RouteEntry } from './types';

type ParentStage = 'signedOut' | 'noFamily' | 'family';
type ParentRoute = RouteEntry<ParentStage, keyof ParentParams>;

const SIGNED_IN: ParentStage[] = ['noFamily', 'family'];

const serverRoute: ParentRoute = {
  name: 'ServerAddress',
  path: 'server',
  title: 'Server address',
  component: ServerAddressScreen,
  stages: ['signedOut'],
};

/** A stage without tabs opens on the first of its screens. */
const ROUTES: ParentRoute[] = [
  {
    name: 'Welcome',
    path: 'welcome',
    title: 'Sign in',
    component: WelcomeScreen,
    stages: ['signedOut'],
  },
  {
    name: 'CreateAccount',
    path: 'create-account',
    title: 'Create account',
    component: CreateAccountScreen,
    stages: ['signedOut'],
  },
  {
    name: 'ForgotPassword',
    path: 'forgot-password',
    title: 'Forgot password',
    component: ForgotPasswordScreen,
    stages: ['signedOut'],
  },
  {
    name: 'CreateFamily',
    path: 'create-family',
    title: 'Create family',
    component: CreateFamilyScreen,
    stages: ['noFamily'],
  },
  ...(canChooseServer ? [serverRoute] : []),

  {
    name: 'Home',
    path: 'home',
    title: 'Home',
    component: HomeScreen,
    tab: { icon: 'home', order: 1, useBadge: useWaitingCount },
  },
  {
    name: 'Approve',
    path: 'approvals/:instanceId',
    title: 'Review task',
    component: ApproveScreen,
  },
  { name: 'Approvals', path: 'approvals', title: 'Approvals', component: ApprovalsScreen },
  { name: 'ChildsDay', path: 'children/:childId/days', title: 'Days', component: ChildsDayScreen },
  {
    name: 'DaysOffEditor',
    path: 'children/:childId/days-off/:date',
    title: 'Days off',
    component: DaysOffEditorScreen,
  },
  { name: 'Points', path: 'children/:childId/points', title: 'Points', component: PointsScreen },
  { name: 'Badges', path: 'children/:childId/badges', title: 'Badges', component: BadgesScreen },

  {
    name: 'Tasks',
    path: 'tasks',
    title: 'Tasks',
    component: TasksScreen,
    tab: { icon: 'checkbox', order: 2 },
  },
  { name: 'TaskEditor', path: 'tasks/edit', title: 'Task', component: TaskEditorScreen },
  { name: 'TaskIdeas', path: 'tasks/ideas', title: 'Task ideas', component: TaskIdeasScreen },

  { name: 'ChildEditor', path: 'children/edit', title: 'Child', component: ChildEditorScreen },
  {
    name: 'PairChild',
    path: 'children/:childId/pair',
    title: 'Pair child',
    component: PairChildScreen,
  },
  { name: 'Settings', path: 'settings', title: 'Settings', component: SettingsScreen },
  { name: 'FamilyEditor', path: 'settings/family', title: 'Family', component: FamilyEditorScreen },
  { name: 'YourName', path: 'settings/name', title: 'Your name', component: YourNameScreen },
  { name: 'Invite', path: 'invite', title: 'Invite caregiver', component: InviteScreen },
  {
    name: 'Join',
    path: 'join',
    title: 'Join a family',
    component: JoinScreen,
    stages: ['signedOut', 'noFamily', 'family'],
  },
  {
    name: 'Activity',
    path: 'activity',
    title: 'Activity',
    component: lazyScreen(
      async () => (await import('@/screens/settings/ActivityScreen')).ActivityScreen,
    ),
  },

  {
    name: 'Account',
    path: 'account',
    title: 'Account',
    component: AccountScreen,
    stages: SIGNED_IN,
  },
  {
    name: 'ChangePassword',
    path: 'account/password',
    title: 'Change password',
    component: ChangePasswordScreen,
    stages: SIGNED_IN,
  },
  {
    name: 'DeleteAccount',
    path: 'account/delete',
    title: 'Delete account',
    component: DeleteAccountScreen,
    stages: SIGNED_IN,
  },

  { name: 'Alerts', path: 'alerts', title: 'Alerts', component: AlertsScreen },
  {
    name: 'NotificationSettings',
    path: 'notifications',
    title: 'Notifications',
    component: NotificationSettingsScreen,
  },

  {
    name: 'Report',
    path: 'report',
    title: 'Weekly report',
    component: lazyScreen(async () => (await import('@/screens/parent/ReportScreen')).ReportScreen),
  },
  {
    name: 'FamilyReport',
    path: 'report/family',
    title: 'The family’s week',
    component: lazyScreen(
      async () => (await import('@/screens/parent/FamilyReportScreen')).FamilyReportScreen,
    ),
  },

  {
    name: 'Rewards',
    path: 'rewards',
    title: 'Rewards',
    component: RewardsScreen,
    tab: { icon: 'gift', order: 3, useBadge: useWaitingRequestCount },
  },
  { name: 'RewardEditor', path: 'rewards/edit', title: 'Reward', component: RewardEditorScreen },
  {
    name: 'RewardHistory',
    path: 'rewards/history',
    title: 'Reward history',
    component: RewardHistoryScreen,
  },
  {
    name: 'PiggyBank',
    path: 'piggy-bank/:childId',
    title: 'Piggy bank',
    component: PiggyBankScreen,
  },
  {
    name: 'GoalEditor',
    path: 'piggy-bank/:childId/goal',
    title: 'Savings goal',
    component: GoalEditorScreen,
  },
  {
    name: 'LessonPlan',
    path: 'lessons/:childId',
    title: 'Lesson plan',
    component: LessonPlanScreen,
  },
  {
    name: 'LessonEditor',
    path: 'lessons/:childId/edit',
    title: 'Lesson',
    component: LessonEditorScreen,
  },

  {
    name: 'Map',
    path: 'map',
    title: 'Map',
    component: lazyScreen(async () => (await import('@/screens/mapScreens')).MapScreen),
    tab: { icon: 'map', order: 4 },
  },
  {
    name: 'CareApp',
    path: 'children/:childId/care-app',
    title: 'Care app',
    component: CareAppScreen,
  },
  { name: 'Zones', path: 'children/:childId/zones', title: 'Zones', component: ZonesScreen },
  {
    name: 'ZoneEditor',
    path: 'children/:childId/zones/edit',
    title: 'Zone',
    component: lazyScreen(async () => (await import('@/screens/mapScreens')).ZoneEditorScreen),
  },

  {
    name: 'Subscription',
    path: 'subscription',
    title: 'Subscription',
    component: SubscriptionScreen,
  },
];

export function ParentNavigator(props: NavigatorProps<ParentStage>) {
  return <AppNavigator<ParentStage> routes={ROUTES} mainStage="family" {...props} />;
}
