import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  type CameraRef,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { darkTheme, lightTheme } from '../../../ui/theme';
import type { MapCamera, MapViewProps } from '../../mapView';
import { convertToCameraStop, convertToCoordinates, convertToViewport } from './mapCamera';
import { MarkerAnnotation } from './MarkerAnnotation';
import { configureTileCache } from './tileCache';

/** Also limits the zoom when the camera fits the bounds of a single point. */
const MAX_ZOOM = 18;
const CAMERA_ANIMATION_MS = 400;
const ATTRIBUTION_MARGIN = 8;

export function NativeMapView({
  ref,
  styleUrl,
  colorScheme,
  initialCamera,
  isInteractive,
  markers = [],
  areas,
  bottomInset = 0,
  onViewportChange,
  onPress,
  onLoadError,
}: MapViewProps) {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const isLoadedRef = useRef(false);
  const pendingCameraRef = useRef<MapCamera | null>(null);
  const [initialViewState] = useState(() => convertToCameraStop(initialCamera));
  const [styleLoadCount, setStyleLoadCount] = useState(0);

  useEffect(configureTileCache, []);

  function moveCamera(camera: MapCamera): void {
    // The native camera does not exist before the map has loaded.
    pendingCameraRef.current = isLoadedRef.current ? null : camera;
    if (!isLoadedRef.current) return;
    cameraRef.current
      ?.setStop({ ...convertToCameraStop(camera), duration: CAMERA_ANIMATION_MS, easing: 'ease' })
      .catch(ignoreUnmountedMap);
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  function handleLoad(): void {
    isLoadedRef.current = true;
    if (pendingCameraRef.current) moveCamera(pendingCameraRef.current);
    mapRef.current
      ?.getViewState()
      .then((viewState) => onViewportChange?.(convertToViewport(viewState)), ignoreUnmountedMap);
  }

  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={styleUrl}
      // A SurfaceView ignores rounded corners, opacity and screen transitions.
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attribution
      attributionPosition={{ bottom: bottomInset + ATTRIBUTION_MARGIN, left: ATTRIBUTION_MARGIN }}
      tintColor={(colorScheme === 'dark' ? darkTheme : lightTheme).colors.textSecondary}
      onDidFinishLoadingMap={handleLoad}
      onDidFinishLoadingStyle={() => setStyleLoadCount((count) => count + 1)}
      onDidFailLoadingMap={() => onLoadError()}
      onRegionDidChange={({ nativeEvent }) => {
        // Before the load, this event reports MapLibre's default camera.
        if (isLoadedRef.current) onViewportChange?.(convertToViewport(nativeEvent));
      }}
      onPress={({ nativeEvent }) => onPress?.(convertToCoordinates(nativeEvent.lngLat))}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_ZOOM} />
      {areas && (
        <GeoJSONSource id="areas" data={areas.polygons}>
          <Layer id="area-fill" type="fill" paint={{ 'fill-color': areas.color, 'fill-opacity': 0.25 }} />
          <Layer id="area-outline" type="line" paint={{ 'line-color': areas.color, 'line-width': 1.5 }} />
        </GeoJSONSource>
      )}
      {markers.map((marker) => (
        <MarkerAnnotation key={marker.id} marker={marker} styleLoadCount={styleLoadCount} />
      ))}
    </MapLibreMap>
  );
}

/** A native call rejects when the map has been unmounted in the meantime. */
function ignoreUnmountedMap(): void {}
