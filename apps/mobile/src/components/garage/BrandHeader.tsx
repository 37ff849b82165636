import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCount, joinDetails } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { BrandLogo } from '../BrandLogo';
import type { BrandSection } from './garageRows';

export function BrandHeader({ userId, brandGroup }: { userId: string; brandGroup: BrandSection }) {
  const navigation = useAppNavigation();
  const { brandId, brandName, spotCount, goal } = brandGroup;
  const spotCountText = formatCount(spotCount, 'spot');
  const goalText = goal ? `${goal.collectedCount} of ${formatCount(goal.totalCount, 'model')}` : undefined;
  return (
    <Touchable
      aria-label={`${brandName}, ${spotCountText}`}
      accessibilityHint={goalText}
      onPress={() => navigation.navigate('GarageSpots', { userId, brandId, title: brandName })}
      style={styles.header}
    >
      <BrandLogo brandId={brandId} size={28} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={1} style={styles.text}>
          {brandName}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.text}>
          {joinDetails([spotCountText, goalText])}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginBottom: 2, flexDirection: 'row', alignItems: 'center', gap: 4 },
  texts: {
    flex: 1,
    marginLeft: 6,
    paddingVertical: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  text: { maxWidth: '100%' },
});
