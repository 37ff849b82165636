import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ActivityScreen } from '../../features/activity/ActivityScreen';
import { DiscoverScreen } from '../../features/discover/DiscoverScreen';
import { GarageScreen } from '../../features/garage/GarageScreen';
import { OwnProfileScreen } from '../../features/profile/OwnProfileScreen';
import { SearchScreen } from '../../features/search/SearchScreen';
import { usePushRegistration } from '../../services/notifications/usePushRegistration';
import { useUnreadCount } from '../../services/notifications/useUnreadCount';
import type { TabParamList } from '../routes';
import { TabBar } from './TabBar';
import { useExternalNavigation } from './useExternalNavigation';

const Tabs = createBottomTabNavigator<TabParamList>();

const MAX_BADGE_COUNT = 99;

function formatBadge(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function TabNavigator() {
  const unreadCount = useUnreadCount();
  usePushRegistration();
  useExternalNavigation();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Garage" component={GarageScreen} />
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Activity" component={ActivityScreen} options={{ tabBarBadge: formatBadge(unreadCount) }} />
      <Tabs.Screen name="Profile" component={OwnProfileScreen} />
    </Tabs.Navigator>
  );
}
