import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { MapCamera, MapViewport, MapViewProps } from '../../src/adapters/mapView';

function calculateViewport(camera: MapCamera): MapViewport {
  if ('bounds' in camera) {
    const [west, south, east, north] = camera.bounds;
    const zoom = Math.min(16, Math.log2(360 / (east - west)));
    return { center: { lat: (south + north) / 2, lng: (west + east) / 2 }, zoom, bounds: camera.bounds };
  }
  const { lat, lng } = camera.center;
  const radius = 180 / 2 ** camera.zoom;
  return { ...camera, bounds: [lng - radius, Math.max(-85, lat - radius), lng + radius, Math.min(85, lat + radius)] };
}

/** Shows each marker as a button. Fire `press`, `viewportChange` or `loadError` on the element with test id `map`. */
export function FakeMapView({
  ref,
  initialCamera,
  markers = [],
  onViewportChange,
  onPress,
  onLoadError,
}: MapViewProps) {
  const [camera, moveCamera] = useState(initialCamera);
  useImperativeHandle(ref, () => ({ moveCamera }), []);
  // A real map reports a viewport only when it moves, not when the callback changes.
  useEffect(() => void onViewportChange?.(calculateViewport(camera)), [camera]);

  return (
    <View testID="map" {...{ onViewportChange, onPress, onLoadError }}>
      {markers.map((marker) => (
        <Pressable key={marker.id} role="button" aria-label={marker.accessibilityLabel} onPress={marker.onPress}>
          {marker.renderContent(() => {})}
        </Pressable>
      ))}
    </View>
  );
}
