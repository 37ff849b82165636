import { ViewAnnotation, type ViewAnnotationRef } from '@maplibre/maplibre-react-native';
import { useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../../mapView';
import { convertToLngLat } from './mapCamera';

/** Uses `ViewAnnotation` because MapLibre's `Marker` lags behind the map on Android. */
export function MarkerAnnotation({ marker }: { marker: MapMarker }) {
  const annotationRef = useRef<ViewAnnotationRef>(null);

  // Android draws a snapshot of the content. The delay of one frame lets the native views draw their change first.
  const refreshSnapshot = useCallback(() => {
    requestAnimationFrame(() => annotationRef.current?.refresh());
  }, []);
  useEffect(refreshSnapshot, [refreshSnapshot, marker.renderContent]);

  return (
    <ViewAnnotation
      ref={annotationRef}
      id={marker.id}
      lngLat={convertToLngLat(marker.coordinates)}
      onPress={(event) => {
        // The event bubbles, and the map would report it as a press on the ground.
        event.stopPropagation();
        marker.onPress?.();
      }}
    >
      <View
        collapsable={false}
        accessible
        accessibilityRole={marker.onPress ? 'button' : 'image'}
        accessibilityLabel={marker.accessibilityLabel}
        onAccessibilityTap={marker.onPress}
      >
        {marker.renderContent(refreshSnapshot)}
      </View>
    </ViewAnnotation>
  );
}
