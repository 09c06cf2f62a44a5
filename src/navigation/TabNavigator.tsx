import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { renderInErrorBoundary } from './NavigationRoot';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={renderInErrorBoundary}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
    </Tabs.Navigator>
  );
}
