import type { MapCamera, MapPadding, MapViewport, MapViewProps } from '@carspotting/mobile/src/adapters/mapView';
import { Map as MapLibreMap, setWorkerUrl, type GeoJSONSource, type PaddingOptions } from 'maplibre-gl';

const AREAS_SOURCE_ID = 'areas';
const CAMERA_ANIMATION_MS = 400;

setWorkerUrl('/vendor/maplibre-gl-worker.mjs');

function buildPadding({ padding, topInset = 0, bottomInset = 0 }: MapPadding): PaddingOptions {
  return { top: padding + topInset, right: padding, bottom: padding + bottomInset, left: padding };
}

/** Creates a north-up map without a style. */
export function createMap(container: HTMLElement, camera: MapCamera, isInteractive: boolean): MapLibreMap {
  const map = new MapLibreMap({
    container,
    interactive: isInteractive,
    dragRotate: false,
    touchPitch: false,
    attributionControl: { compact: true },
    ...('bounds' in camera ? { bounds: camera.bounds, fitBoundsOptions: { padding: buildPadding(camera) } } : camera),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  // Screenshots wait until no element is busy.
  container.ariaBusy = 'true';
  map.on('render', () => (container.ariaBusy = 'true'));
  map.on('idle', () => (container.ariaBusy = 'false'));
  return map;
}

export function moveCamera(map: MapLibreMap, camera: MapCamera): void {
  const duration = CAMERA_ANIMATION_MS;
  if ('bounds' in camera) map.fitBounds(camera.bounds, { padding: buildPadding(camera), duration, linear: true });
  else map.easeTo({ ...camera, duration });
}

export function getViewport(map: MapLibreMap): MapViewport {
  const { lat, lng } = map.getCenter();
  const bounds = map.getBounds();
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

/** Replaces the drawn polygons. The map's style must be loaded. */
export function drawAreas(map: MapLibreMap, areas: MapViewProps['areas']): void {
  const data = areas?.polygons ?? { type: 'FeatureCollection', features: [] };
  const source = map.getSource<GeoJSONSource>(AREAS_SOURCE_ID);
  if (source) {
    void source.setData(data);
  } else {
    map.addSource(AREAS_SOURCE_ID, { type: 'geojson', data });
    map.addLayer({ id: 'area-fill', type: 'fill', source: AREAS_SOURCE_ID, paint: { 'fill-opacity': 0.18 } });
    map.addLayer({ id: 'area-outline', type: 'line', source: AREAS_SOURCE_ID, paint: { 'line-width': 2 } });
  }
  map.setPaintProperty('area-fill', 'fill-color', areas?.color);
  map.setPaintProperty('area-outline', 'line-color', areas?.color);
}
