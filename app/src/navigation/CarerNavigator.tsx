import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AssignmentScreen } from '../screens/assignment/AssignmentScreen';
import { useUnreadCount } from '../screens/chat/chat.queries';
import { ChatScope } from '../screens/chat/ChatScope';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ThreadScreen } from '../screens/chat/ThreadScreen';
import type { StackRoutes, TabRoutes } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignatureScreen } from '../screens/signature/SignatureScreen';
import { SyncStatusScreen } from '../screens/syncStatus/SyncStatusScreen';
import { TakeOverScreen } from '../screens/takeover/TakeOverScreen';
import { TaskScreen } from '../screens/tasks/TaskScreen';
import { TasksScreen, useOpenTaskCount } from '../screens/tasks/TasksScreen';
import { TimeEntriesScreen } from '../screens/timeEntries/TimeEntriesScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { InCurrentLanguage } from './InCurrentLanguage';
import { TabBar } from './TabBar';
import { useOrientation } from './useOrientation';
import { YieldWhileCovered } from './YieldWhileCovered';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

// The swipe would take a stroke away from the pen.
const NO_BACK_SWIPE = { gestureEnabled: false };

/** Every screen of a signed-in carer. Each draws its own header. */
export function CarerNavigator(): ReactNode {
  const orientation = useOrientation();
  return (
    <ChatScope>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={orientation}
        screenLayout={({ children }) => (
          <YieldWhileCovered>
            <InCurrentLanguage>{children}</InCurrentLanguage>
          </YieldWhileCovered>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Assignment" component={AssignmentScreen} />
        <Stack.Screen name="Signature" component={SignatureScreen} options={NO_BACK_SWIPE} />
        <Stack.Screen name="TakeOver" component={TakeOverScreen} />
        <Stack.Screen name="Task" component={TaskScreen} />
        <Stack.Screen name="Thread" component={ThreadScreen} />
        <Stack.Screen name="TimeEntries" component={TimeEntriesScreen} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </ChatScope>
  );
}

function Tabs(): ReactNode {
  const openTasks = useOpenTaskCount();
  const unread = useUnreadCount();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} options={{ tabBarBadge: openTasks }} />
      <Tab.Screen name="Chat" component={ChatScreen} options={{ tabBarBadge: unread }} />
    </Tab.Navigator>
  );
}
