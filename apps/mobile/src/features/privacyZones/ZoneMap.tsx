import type { Coordinates } from '@carspotting/domain/coordinates';
import { buildZoneOutline, calculateZoneBounds, type ZoneCircle } from '@carspotting/domain/locationPrivacy';
import type { FeatureCollection, Polygon } from 'geojson';
import Shield from 'lucide-react-native/icons/shield';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapCamera, MapMarker, MapViewHandle } from '../../adapters/mapView';
import { AppMap } from '../../components/map/AppMap';
import { Icon } from '../../ui/Icon';
import { fixedColors, radii, useTheme } from '../../ui/theme';

const OVERVIEW_CAMERA: MapCamera = { center: { lat: 49, lng: 8 }, zoom: 3 };
/** Clears the editor's hint at the largest text size. */
const EDITOR_PADDING = 48;
const PREVIEW_PADDING = 14;

interface ZoneMapProps {
  /** Null until the user has chosen a centre. The camera follows it, so its identity must be stable. */
  circle: ZoneCircle | null;
  /** The parent's height, when it can change. The camera then fits the circle again. */
  height?: number;
  /** Makes the map interactive. */
  onPress?: (coordinates: Coordinates) => void;
  unavailableMessage?: string;
  children?: ReactNode;
}

function buildCamera(circle: ZoneCircle | null, padding: number): MapCamera {
  return circle ? { bounds: calculateZoneBounds(circle), padding } : OVERVIEW_CAMERA;
}

function buildPolygons(circle: ZoneCircle): FeatureCollection<Polygon> {
  const geometry: Polygon = { type: 'Polygon', coordinates: [buildZoneOutline(circle)] };
  return { type: 'FeatureCollection', features: [{ type: 'Feature', properties: {}, geometry }] };
}

function buildCenterMarker({ lat, lng }: Coordinates): MapMarker {
  return {
    id: 'center',
    coordinates: { lat, lng },
    accessibilityLabel: 'Centre of the zone',
    renderContent: () => (
      <View style={styles.marker}>
        <Icon icon={Shield} size={15} color="onAccent" isFilled />
      </View>
    ),
  };
}

/** Draws one zone and keeps it in view. It fills its parent. */
export function ZoneMap({ circle, height, onPress, unavailableMessage, children }: ZoneMapProps) {
  const color = useTheme().colors.accentText;
  const mapRef = useRef<MapViewHandle>(null);
  const padding = onPress ? EDITOR_PADDING : PREVIEW_PADDING;
  const camera = useMemo(() => buildCamera(circle, padding), [circle, padding]);
  const areas = useMemo(() => (circle ? { polygons: buildPolygons(circle), color } : undefined), [circle, color]);
  const markers = useMemo(() => (circle ? [buildCenterMarker(circle)] : []), [circle]);
  // Without a circle, a resize keeps the region to which the user has moved the map.
  const fittedHeight = circle && height;
  useEffect(() => {
    mapRef.current?.moveCamera(camera);
  }, [camera, fittedHeight]);

  return (
    <AppMap
      ref={mapRef}
      isInteractive={onPress !== undefined}
      initialCamera={camera}
      areas={areas}
      markers={markers}
      unavailableMessage={unavailableMessage}
      onPress={onPress}
    >
      {children}
    </AppMap>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.accent,
  },
});
