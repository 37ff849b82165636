import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { CountryFlag } from '../../components/CountryFlag';
import { MOSAIC_ASPECT_RATIO } from '../../components/tiles/PhotoMosaic';
import { TileRow } from '../../components/tiles/TileRow';
import { formatSpotCount } from '../../ui/formatting';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createStylesHook, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const FLAG_HEIGHT = 30;
const SKELETON_ROW_COUNT = 3;

export interface CountryCardProps {
  country: Schemas['CountryCategory'];
  onPress: () => void;
}

/** `isWide` puts the name beside the flag, for a card that has a row to itself. */
export function CountryCard({ country, isWide, onPress }: CountryCardProps & { isWide: boolean }) {
  const styles = useStyles();
  const countText = formatSpotCount(country);
  return (
    <Touchable
      aria-label={`${country.name}, ${countText}`}
      onPress={() => onPress()}
      style={[styles.card, isWide && styles.wideCard]}
    >
      <CountryFlag countryCode={country.countryCode} height={FLAG_HEIGHT} />
      <View style={styles.texts}>
        <Text variant="tileTitle">{country.name}</Text>
        <Text variant="caption" color="textSecondary">
          {countText}
        </Text>
      </View>
    </Touchable>
  );
}

/** The home country's card, a heading and the other cards. */
export function CountryCardsSkeleton({ isWide }: { isWide: boolean }) {
  const styles = useStyles();
  const content = (
    <>
      <SkeletonBlock width={FLAG_HEIGHT * 1.5} height={FLAG_HEIGHT} />
      <View style={styles.skeletonTexts}>
        <SkeletonBlock width={96} height={18} />
        <SkeletonBlock width={56} height={12} />
      </View>
    </>
  );
  const card = <View style={[styles.card, isWide && styles.wideCard]}>{content}</View>;
  return (
    <Skeleton>
      <View style={styles.skeletonHeader}>
        <View style={styles.skeletonHomeCard}>
          <SkeletonBlock aspectRatio={MOSAIC_ASPECT_RATIO} radius={0} />
          <View style={[styles.card, styles.wideCard]}>{content}</View>
        </View>
        <SkeletonBlock width="45%" height={22} />
      </View>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <TileRow key={index} isWide={isWide}>
          {card}
          {card}
        </TileRow>
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexGrow: 1,
    padding: 14,
    alignItems: 'flex-start',
    gap: 12,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1, alignSelf: 'stretch' },
  skeletonHeader: { paddingBottom: 14, gap: 24 },
  skeletonHomeCard: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  skeletonTexts: { gap: 10 },
}));
