import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useReminderNavigation } from '../hooks/useReminderNavigation';
import { ActivityScreen } from '../screens/ActivityScreen';
import { AgendaScreen } from '../screens/AgendaScreen';
import { CasesScreen } from '../screens/CasesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabParams } from '../types/navigation';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  useReminderNavigation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Cases" component={CasesScreen} />
      <Tab.Screen name="Agenda" component={AgendaScreen} />
      <Tab.Screen name="Activity" component={ActivityScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
