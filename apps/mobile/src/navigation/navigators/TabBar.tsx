import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { View } from 'react-native';
import { CountBadge } from '../../ui/CountBadge';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { TabParamList } from '../routes';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Garage: Warehouse,
  Discover: Compass,
  Search: Search,
  Activity: Bell,
  Profile: CircleUserRound,
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accentText' : 'textSecondary';
        const badge = descriptors[route.key]?.options.tabBarBadge;

        function selectTab(): void {
          // `useScrollToTop` listens for this event.
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={badge ? `${route.name}, ${badge} unread` : route.name}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon icon={TAB_ICONS[route.name as keyof TabParamList]} size={24} color={color} />
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.1} style={styles.label}>
              {route.name}
            </Text>
            {badge !== undefined && <CountBadge label={badge} style={styles.badge} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  tab: { flex: 1, paddingTop: 8, paddingBottom: 4, alignItems: 'center', gap: 2 },
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: 3, left: '52%' },
}));
