import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { GarageScreen } from '../../features/garage/GarageScreen';
import type { TabParamList } from '../routes';
import { TabBar } from './TabBar';
import { useExternalNavigation } from './useExternalNavigation';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useExternalNavigation();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Garage" component={GarageScreen} />
    </Tabs.Navigator>
  );
}
