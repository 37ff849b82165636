import { formatModelName } from '@carspotting/domain/spotFields';
import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import type { SpotSummary } from '../../../api/types';
import { formatCarName } from '../../../components/formatCarName';
import { RemoteImage } from '../../../components/RemoteImage';
import { TILE_MAX_FONT_SCALE } from '../../../components/tiles/PhotoTile';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface PollSpotSlotProps {
  label: string;
  spot: SpotSummary | undefined;
  onPress: () => void;
}

export function PollSpotSlot({ label, spot, onPress }: PollSpotSlotProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label}, ${spot ? formatCarName(spot) : 'Choose'}`} onPress={onPress} style={styles.slot}>
      {spot ? (
        <View style={[styles.frame, styles.filledFrame]}>
          <RemoteImage url={spot.thumbnailUrl} thumbHash={spot.thumbHash} style={StyleSheet.absoluteFill} />
          <Badge icon={RefreshCw} label="Change" />
        </View>
      ) : (
        <View style={[styles.frame, styles.emptyFrame]}>
          <Icon icon={Plus} size={28} color="accentText" />
        </View>
      )}
      <Text variant="label" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}>
        {spot?.brandName ?? label}
      </Text>
      <Text variant="tileTitle" numberOfLines={2} maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}>
        {spot ? formatModelName(spot) : 'Choose a car'}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  slot: { flex: 1 },
  frame: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    marginBottom: 8,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  filledFrame: { padding: 6, alignItems: 'flex-start' },
  emptyFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
