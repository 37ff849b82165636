import MapPinIcon from 'lucide-react-native/icons/map-pin';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { View } from 'react-native';
import type { MapBounds, MapViewport } from '../../adapters/mapView';
import type { MapPin } from '../../services/maps/mapPins';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { createStylesHook, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { AppMap } from './AppMap';
import { usePinMarkers } from './usePinMarkers';

/** The camera's padding as a fraction of the height. */
const PADDING_FRACTION = 0.22;
/** The height that the caption covers. */
const CAPTION_INSET = 32;
/** From the bottom edge to the lowest pin's edge. It clears the caption at the largest text size. */
const PIN_BOTTOM_MARGIN = 40;

interface MapPreviewButtonProps {
  label: string;
  caption: string;
  height: number;
  bounds: MapBounds;
  pins: MapPin[];
  pinDiameter: number;
  onViewportChange?: (viewport: MapViewport) => void;
  onPress: () => void;
}

/** A static map that is one button. */
export function MapPreviewButton(props: MapPreviewButtonProps) {
  const { label, caption, height, bounds, pins, pinDiameter, onViewportChange, onPress } = props;
  const styles = useStyles();
  const markers = usePinMarkers(pins, { diameter: pinDiameter });
  const padding = Math.round(height * PADDING_FRACTION);
  const bottomPadding = Math.max(padding, PIN_BOTTOM_MARGIN + pinDiameter / 2);
  return (
    <Touchable aria-label={`${label}, ${caption}`} onPress={() => onPress()} style={[styles.button, { height }]}>
      <View aria-hidden style={styles.content}>
        <AppMap
          key={bounds.join()}
          isInteractive={false}
          initialCamera={{ bounds, padding, bottomInset: bottomPadding - padding }}
          markers={markers}
          bottomInset={CAPTION_INSET}
          onViewportChange={onViewportChange}
          unavailableMessage="Tap to see the spots as a list."
        >
          <Badge label={caption} icon={MapPinIcon} style={styles.caption} />
        </AppMap>
        <View style={styles.expandIcon}>
          <Icon icon={Maximize2} size={15} color="onPhoto" />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  content: { flex: 1, pointerEvents: 'none' },
  caption: { position: 'absolute', left: 10, bottom: 10 },
  expandIcon: {
    position: 'absolute',
    top: 10,
    right: 10,
    padding: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
  },
}));
