import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  type RouteProp,
  useRoute,
} from '@react-navigation/native';

/** Each screen's params, which are all strings, since they make up its address. */
export type ParentParams = {
  Welcome: undefined;
  CreateAccount: undefined;
  ForgotPassword: { email?: string } | undefined;
  ServerAddress: undefined;
  CreateFamily: undefined;

  Home: undefined;
  Approvals: undefined;
  Approve: { instanceId: string };
  ChildsDay: { childId: string; date?: string };
  DaysOffEditor: { childId: string; date: string };
  Points: { childId: string };
  Badges: { childId: string };

  Tasks: undefined;
  /** With none of these the editor starts blank. `idea` is the title of one of the child's ideas. */
  TaskEditor: { taskId?: string; copyOf?: string; idea?: string; type?: string } | undefined;
  TaskIdeas: { childId?: string } | undefined;

  ChildEditor: { childId?: string } | undefined;
  PairChild: { childId: string };
  Settings: undefined;
  FamilyEditor: undefined;
  YourName: undefined;
  /** Without an id, it makes a new invitation. */
  Invite: { invitationId?: string } | undefined;
  /** `server` is the address that the code belongs to, in a link that opens the phone app. */
  Join: { code?: string; server?: string } | undefined;
  Activity: { caregiverId?: string; childId?: string } | undefined;

  Account: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;

  Alerts: undefined;
  NotificationSettings: undefined;

  Report: { week?: string } | undefined;
  FamilyReport: { week?: string } | undefined;

  Rewards: undefined;
  RewardEditor: { rewardId?: string; proposalId?: string } | undefined;
  RewardHistory: undefined;
  PiggyBank: { childId: string };
  GoalEditor: { childId: string };
  LessonPlan: { childId: string };
  LessonEditor: { childId: string; lessonId?: string; weekday?: string };

  Map: { childId?: string; sosId?: string } | undefined;
  CareApp: { childId: string };
  Zones: { childId: string };
  ZoneEditor: { childId: string; zoneId?: string };

  Subscription: undefined;
};

/** Both apps share one type, so the names of the child app's screens begin with "Child". */
export type ChildParams = {
  ChildEnterCode: undefined;
  ChildToday: undefined;
  ChildBadges: undefined;
  ChildStore: undefined;
  ChildSos: undefined;
};

type ScreenParams = ParentParams & ChildParams;

export type RootParams = ScreenParams & { Tabs: NavigatorScreenParams<ScreenParams> | undefined };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged with the library's
    interface RootParamList extends RootParams {}
  }
}

/** For navigating from outside a screen, such as from a notification. */
export const navigationRef = createNavigationContainerRef<RootParams>();

/** The current screen's params: `useParams<'Approve'>()`. */
export function useParams<Name extends keyof RootParams>(): RootParams[Name] {
  return useRoute<RouteProp<RootParams, Name>>().params as RootParams[Name];
}

export const openSubscription = () => navigationRef.navigate('Subscription');
