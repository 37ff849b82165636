import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { formatCarName } from '../../../components/formatCarName';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/useTextScaledWidth';
import { Carousel } from '../Carousel';
import { Section } from '../Section';
import { SpotLink } from '../SpotLink';
import { Thumbnail } from '../Thumbnail';

type ThenAndNowPair = Schemas['ThenAndNowPair'];

function PairCard({ pair: { olderSpot, newerSpot, yearCount } }: { pair: ThenAndNowPair }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const carName = (
    <Text variant="captionStrong" align="center" numberOfLines={2} maxFontSizeMultiplier={1.4}>
      {formatCarName(olderSpot)}
    </Text>
  );
  return (
    <View style={styles.card}>
      <View style={styles.photos}>
        {[olderSpot, newerSpot].map((spot) => (
          <SpotLink key={spot.id} spot={spot} aria-label={`${spot.year} ${formatCarName(spot)}`} style={styles.half}>
            <Thumbnail source={spot} />
          </SpotLink>
        ))}
      </View>
      {hasLargeText && <View style={styles.nameLine}>{carName}</View>}
      <View style={styles.footer}>
        <Text variant="figure">{olderSpot.year}</Text>
        <View style={styles.half}>
          {!hasLargeText && carName}
          <View style={styles.timeline}>
            <View style={styles.line} />
            <Text variant="badge" color="accentText">
              {yearCount} years
            </Text>
            <View style={styles.line} />
          </View>
        </View>
        <Text variant="figure">{newerSpot.year}</Text>
      </View>
    </View>
  );
}

export function ThenAndNowSection({ pairs }: { pairs: ThenAndNowPair[] }) {
  return (
    <Section title="Then & Now">
      <Carousel
        items={pairs}
        widthFraction={pairs.length > 1 ? 0.96 : 1}
        getKey={(pair) => pair.olderSpot.id}
        renderItem={(pair) => <PairCard pair={pair} />}
      />
    </Section>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexGrow: 1, overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  photos: { flexDirection: 'row', gap: 2 },
  half: { flex: 1 },
  nameLine: { marginBottom: -10, paddingTop: 10, paddingHorizontal: 14 },
  footer: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  timeline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
