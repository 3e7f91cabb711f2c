import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Today: undefined;
  Tasks: undefined;
  Chat: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Assignment: { assignmentId: string; date: string };
  Signature: { assignmentId: string; date: string };
  TakeOver: undefined;
  Task: { taskId: string };
  Thread: { threadId: string; title: string };
  TimeEntries: { date: string };
  SyncStatus: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

// Types `useNavigation()` everywhere, in the way that React Navigation prescribes.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
