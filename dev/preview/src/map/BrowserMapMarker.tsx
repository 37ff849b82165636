import type { MapMarker } from '@carspotting/mobile/src/adapters/mapView';
import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';

/** A browser shows the live view instead of a snapshot. */
function ignoreContentChange(): void {}

export function BrowserMapMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }) {
  const { coordinates, accessibilityLabel, renderContent, onPress } = marker;
  const { lat, lng } = coordinates;
  const [element] = useState(() => Object.assign(document.createElement('div'), { role: 'none', ariaLabel: '' }));

  useEffect(() => {
    const mapMarker = new Marker({ element }).setLngLat({ lat, lng }).addTo(map);
    return () => void mapMarker.remove();
  }, [map, element, lat, lng]);

  const content = renderContent(ignoreContentChange);
  return createPortal(
    onPress ? (
      <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress}>
        {content}
      </Pressable>
    ) : (
      <View role="img" aria-label={accessibilityLabel}>
        {content}
      </View>
    ),
    element,
  );
}
