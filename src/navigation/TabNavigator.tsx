import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { LogScreen } from '~/screens/Log/LogScreen';
import { SettingsScreen } from '~/screens/Settings/SettingsScreen';
import { TodayScreen } from '~/screens/Today/TodayScreen';
import { TrendsScreen } from '~/screens/Trends/TrendsScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Trends" component={TrendsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
