import { StyleSheet, View } from 'react-native';
import type { MapPin } from '../../services/maps/mapPins';
import { formatCompactNumber } from '../../ui/formatting';
import { Text } from '../../ui/Text';
import { darkTheme, fixedColors, radii } from '../../ui/theme';
import { RemoteImage } from '../RemoteImage';

/** Room for the badge and the shadow: Android clips its snapshot to the view. */
const FRAME_MARGIN = 9;
const SELECTION_GROWTH = 12;

interface PhotoPinProps {
  pin: MapPin;
  diameter: number;
  isSelected: boolean;
  onDisplay: () => void;
}

/** A round photo, with a count when it stands for several spots. Selection does not change its outer size. */
export function PhotoPin({ pin, diameter, isSelected, onDisplay }: PhotoPinProps) {
  const { newestSpot, spotCount, isCountCapped } = pin;
  const frameSize = diameter + 2 * FRAME_MARGIN;
  const discSize = isSelected ? diameter + SELECTION_GROWTH : diameter;
  return (
    <View style={[styles.frame, { width: frameSize, height: frameSize }]}>
      <View style={[styles.disc, { width: discSize, height: discSize }, isSelected && styles.selectedDisc]}>
        <RemoteImage
          url={newestSpot.pinUrl}
          thumbHash={newestSpot.thumbHash}
          transition={0}
          onDisplay={onDisplay}
          style={styles.photo}
        />
      </View>
      {spotCount > 1 && (
        <View style={styles.badge}>
          <Text variant="badge" color="onAccent" allowFontScaling={false}>
            {isCountCapped ? `${spotCount}+` : formatCompactNumber(spotCount)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.onPhoto,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.4)',
  },
  selectedDisc: { padding: 3, backgroundColor: fixedColors.accent },
  photo: { flex: 1, borderRadius: radii.pill, backgroundColor: darkTheme.colors.surfaceRaised },
  badge: {
    position: 'absolute',
    top: 1,
    right: 1,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.accent,
    // Separates it from the badge of an overlapping pin.
    boxShadow: '0 0 0 1px rgba(0, 0, 0, 0.45)',
  },
});
