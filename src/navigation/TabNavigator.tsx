import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {PaymentsScreen} from '../screens/payments/PaymentsScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {ScheduleScreen} from '../screens/schedule/ScheduleScreen';
import {TicketsScreen} from '../screens/tickets/TicketsScreen';
import {FloatingTabBar} from './FloatingTabBar';
import type {TabParamList} from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Tickets" component={TicketsScreen} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="Payments" component={PaymentsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
