import type { MapViewProps } from '@carspotting/mobile/src/adapters/mapView';
import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type CSSProperties } from 'react';
import { View } from 'react-native';
import { getScenario } from '../scenario';
import { BrowserMapMarker } from './BrowserMapMarker';
import { createMap, drawAreas, getViewport, moveCamera } from './mapControl';
import { buildMapStyle } from './mapStyle';

/** Ignores `styleUrl`, which names a host on the internet. */
export function BrowserMapView(props: MapViewProps) {
  const { ref, colorScheme, markers = [], areas, bottomInset = 0 } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [initialProps] = useState(props);
  const [map, setMap] = useState<MapLibreMap>();
  const [loadedColorScheme, setLoadedColorScheme] = useState<MapViewProps['colorScheme']>();

  const reportViewport = useEffectEvent((target: MapLibreMap) => props.onViewportChange?.(getViewport(target)));
  const reportLoadError = useEffectEvent(() => props.onLoadError());
  const reportPress = useEffectEvent(({ lngLat, originalEvent, target }: MapMouseEvent) => {
    const isOnMarker = originalEvent.target !== target.getCanvas();
    if (!isOnMarker) props.onPress?.({ lat: lngLat.lat, lng: lngLat.lng });
  });

  useEffect(() => {
    if (getScenario().isMapFailing) return reportLoadError();
    if (!containerRef.current) return;
    const createdMap = createMap(containerRef.current, initialProps.initialCamera, initialProps.isInteractive);
    createdMap.on('load', () => reportViewport(createdMap));
    createdMap.on('moveend', () => reportViewport(createdMap));
    createdMap.on('click', (event) => reportPress(event));
    createdMap.on('error', () => reportLoadError());
    setMap(createdMap);
    return () => createdMap.remove();
  }, [initialProps]);

  useEffect(() => {
    if (!map) return;
    setLoadedColorScheme(undefined);
    const subscription = map.on('style.load', () => setLoadedColorScheme(colorScheme));
    map.setStyle(buildMapStyle(colorScheme), { diff: false });
    return () => subscription.unsubscribe();
  }, [map, colorScheme]);

  const isStyleLoaded = loadedColorScheme === colorScheme;
  useEffect(() => {
    if (map && isStyleLoaded) drawAreas(map, areas);
  }, [map, isStyleLoaded, areas]);

  useImperativeHandle(ref, () => ({ moveCamera: (camera) => map && moveCamera(map, camera) }), [map]);

  return (
    <View style={{ flex: 1 }}>
      <div
        ref={containerRef}
        className="preview-map"
        style={{ '--bottom-inset': `${bottomInset}px` } as CSSProperties}
      />
      {map && markers.map((marker) => <BrowserMapMarker key={marker.id} map={map} marker={marker} />)}
    </View>
  );
}
