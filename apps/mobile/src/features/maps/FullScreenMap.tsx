import type { Coordinates } from '@carspotting/domain/coordinates';
import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useImperativeHandle, useMemo, useRef, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapBounds, MapCamera, MapMarker, MapViewHandle, MapViewport } from '../../adapters/mapView';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { AppMap } from '../../components/map/AppMap';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAdapters } from '../../services/ServicesContext';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createStylesHook, fixedColors, radii, sizes, spacing } from '../../ui/theme';
import { LocationNotice } from './LocationNotice';
import { useCollapsedPanelHeight } from './MapPanel';
import { buildPositionMarker } from './positionMarker';

export const PIN_DIAMETER = 46;

const WORLD_CAMERA: MapCamera = { center: { lat: 40, lng: 5 }, zoom: 1 };
const CAMERA_PADDING = 56;
const FOCUS_ZOOM = 13;
const POSITION_ZOOM = 11;
const TOP_BAR_HEIGHT = 52;

/** `focus` takes precedence over `bounds`. With neither, the region is the world. */
interface MapRegion {
  focus?: Coordinates;
  bounds?: MapBounds | null;
}

function buildCamera({ focus, bounds }: MapRegion, topInset: number): MapCamera {
  if (focus) return { center: focus, zoom: FOCUS_ZOOM };
  return bounds ? { bounds, padding: CAMERA_PADDING, topInset } : WORLD_CAMERA;
}

export interface FullScreenMapHandle {
  showRegion(region: MapRegion): void;
}

interface FullScreenMapProps {
  ref: Ref<FullScreenMapHandle>;
  caption: string;
  /** Null while the region to show is unknown. */
  initialRegion: MapRegion | null;
  markers: MapMarker[];
  onViewportChange: (viewport: MapViewport) => void;
  onMapPress: () => void;
  /** The `MapPanel`. */
  children: ReactNode;
}

export function FullScreenMap(props: FullScreenMapProps) {
  const { ref, caption, initialRegion, markers, onViewportChange, onMapPress, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const panelHeight = useCollapsedPanelHeight();
  const { location } = useAdapters();
  const mapRef = useRef<MapViewHandle>(null);
  const topInset = insets.top + TOP_BAR_HEIGHT / 2;
  useImperativeHandle(ref, () => ({
    showRegion: (region) => mapRef.current?.moveCamera(buildCamera(region, topInset)),
  }));
  const locating = useMutation({
    mutationFn: () => location.getCurrentPosition(),
    onSuccess(result) {
      if (result.status === 'located') mapRef.current?.moveCamera({ center: result.coordinates, zoom: POSITION_ZOOM });
    },
  });
  const position = locating.data;
  const hasLocationNotice = position !== undefined && position.status !== 'located';
  const allMarkers = useMemo(
    () => (position?.status === 'located' ? [buildPositionMarker(position.coordinates), ...markers] : markers),
    [position, markers],
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.map, { marginBottom: panelHeight - radii.sheet }]}>
        {initialRegion && (
          <AppMap
            ref={mapRef}
            isInteractive
            initialCamera={buildCamera(initialRegion, topInset)}
            markers={allMarkers}
            bottomInset={radii.sheet}
            onViewportChange={onViewportChange}
            onPress={onMapPress}
            unavailableMessage="The spots are still in the list below."
          />
        )}
      </View>
      <View style={[styles.overlay, hasLocationNotice && styles.abovePanel, { top: insets.top }]}>
        <View style={styles.topBar}>
          <IconButton icon={ChevronLeft} label="Back" variant="onPhoto" onPress={() => navigation.goBack()} />
          <View style={styles.caption}>
            <Text variant="captionStrong" color="onPhoto" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {caption}
            </Text>
          </View>
          {locating.isPending ? (
            <ActivityIndicator aria-label="Finding your location" color={fixedColors.onPhoto} style={styles.progress} />
          ) : (
            <IconButton icon={LocateFixed} label="Show my location" variant="onPhoto" onPress={locating.mutate} />
          )}
        </View>
        <ConnectionBanner />
        {hasLocationNotice && (
          <LocationNotice status={position.status} onRetry={locating.mutate} onDismiss={locating.reset} />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { flex: 1 },
  overlay: { position: 'absolute', width: '100%', pointerEvents: 'box-none' },
  // With large text, the notice's buttons reach the panel.
  abovePanel: { zIndex: 1 },
  topBar: {
    height: TOP_BAR_HEIGHT,
    paddingHorizontal: spacing.screenMargin - 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  caption: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
  progress: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
  },
}));
