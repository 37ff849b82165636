import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SpotSummary } from '../api/types';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RemoteImage } from './RemoteImage';
import { TILE_MAX_FONT_SCALE } from './tiles/PhotoTile';

const THUMBNAIL_WIDTH = 96;
const THUMBNAIL_RADIUS = 10;

interface SpotRowProps {
  spot: SpotSummary;
  caption: string;
  onPress: () => void;
  /** The trailing control. */
  children?: ReactNode;
}

/** A spot as one row of a list. */
export function SpotRow({ spot, caption, onPress, children }: SpotRowProps) {
  const title = spot.modelName ?? UNKNOWN_MODEL_LABEL;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${spot.brandName} ${title}`}
        accessibilityHint={caption}
        onPress={() => onPress()}
        style={styles.button}
      >
        <RemoteImage url={spot.thumbnailUrl} thumbHash={spot.thumbHash} style={styles.thumbnail} />
        <View style={styles.texts}>
          <Text variant="label" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}>
            {spot.brandName}
          </Text>
          <Text
            variant="tileTitle"
            color={spot.modelName ? 'text' : 'textSecondary'}
            numberOfLines={2}
            maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}
          >
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}>
            {caption}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 12,
  },
  // With large text, the trailing control wraps before the texts become narrower than the thumbnail.
  button: { flexGrow: 1, flexBasis: 2 * THUMBNAIL_WIDTH, flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: { width: THUMBNAIL_WIDTH, aspectRatio: THUMBNAIL_ASPECT_RATIO, borderRadius: THUMBNAIL_RADIUS },
  texts: { flex: 1 },
});
