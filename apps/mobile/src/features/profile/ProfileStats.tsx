import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ProfileDetails, UserReference } from '../../services/people/peopleQueries';
import { formatCompactNumber, formatNumber } from '../../ui/formatting';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useTextScaledWidth';

interface ProfileStatsProps {
  user: UserReference;
  details: ProfileDetails;
  onOpenGarage: () => void;
}

export function ProfileStats({ user, details, onOpenGarage }: ProfileStatsProps) {
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();

  function openFollowList(listName: 'followers' | 'following'): void {
    navigation.navigate('FollowList', { userId: user.id, handle: user.handle, listName });
  }

  const stats = [
    { label: 'Spots', count: details.spotCount, onPress: onOpenGarage },
    { label: 'Brands', count: details.brandCount, onPress: onOpenGarage },
    { label: 'Followers', count: details.followerCount, onPress: () => openFollowList('followers') },
    { label: 'Following', count: details.followingCount, onPress: () => openFollowList('following') },
  ];
  return (
    <Panel style={styles.panel}>
      {stats.map(({ label, count, onPress }) => (
        <Touchable
          key={label}
          aria-label={`${label}, ${formatNumber(count)}`}
          onPress={onPress}
          style={[styles.stat, hasLargeText && styles.halfWidthStat]}
        >
          <Text variant="heading">{formatCompactNumber(count)}</Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={hasLargeText ? 2 : 1.2}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 2, paddingHorizontal: 8, flexDirection: 'row', flexWrap: 'wrap' },
  stat: { flexGrow: 1, minWidth: 52, paddingVertical: 10, alignItems: 'center' },
  halfWidthStat: { width: '50%' },
});
