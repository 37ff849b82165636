import { ViewAnnotation, type ViewAnnotationRef } from '@maplibre/maplibre-react-native';
import { useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '../../mapView';
import { convertToLngLat } from './mapCamera';

interface MarkerAnnotationProps {
  marker: MapMarker;
  /** Android keeps the snapshot in the map's style, so a new style, as after a change of theme, needs it again. */
  styleLoadCount: number;
}

/** Uses `ViewAnnotation` because MapLibre's `Marker` lags behind the map on Android. */
export function MarkerAnnotation({ marker, styleLoadCount }: MarkerAnnotationProps) {
  const annotationRef = useRef<ViewAnnotationRef>(null);

  // Android draws a snapshot of the content. The delay of one frame lets the native views draw their change first.
  const refreshSnapshot = useCallback(() => {
    requestAnimationFrame(() => annotationRef.current?.refresh());
  }, []);
  useEffect(refreshSnapshot, [refreshSnapshot, marker.renderContent, styleLoadCount]);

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
