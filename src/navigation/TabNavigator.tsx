import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CrashBoundary } from '../components/common';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabRoutes } from '../types/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Orders" component={OrdersScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Menu" component={MenuScreen} />
    </Tabs.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <CrashBoundary canGoBack={false}>{children}</CrashBoundary>;
}
