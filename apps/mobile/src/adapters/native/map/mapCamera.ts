import type { Coordinates } from '@carspotting/domain/coordinates';
import type { InitialViewState, LngLat, ViewState } from '@maplibre/maplibre-react-native';
import type { MapCamera, MapPadding, MapViewport } from '../../mapView';

/** The latitude at which the Web Mercator projection ends. */
const MAX_LATITUDE = 85.05;

function clampLatitude(lat: number): number {
  return Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat));
}

/** Bounds across the antimeridian can be written with `east < west`. */
function unwrapEast(west: number, east: number): number {
  return east < west ? east + 360 : east;
}

export function convertToLngLat({ lat, lng }: Coordinates): LngLat {
  return [lng, lat];
}

export function convertToCoordinates([lng, lat]: LngLat): Coordinates {
  return { lat, lng };
}

export function convertToCameraStop(camera: MapCamera): InitialViewState {
  if ('center' in camera) {
    // Without an explicit padding, the camera keeps the padding of the last fit to bounds.
    return { center: convertToLngLat(camera.center), zoom: camera.zoom, padding: buildPadding({ padding: 0 }) };
  }
  // Android's LatLngBounds throws on a latitude beyond ±90 and on `east < west`.
  const [west, south, east, north] = camera.bounds;
  return {
    bounds: [west, clampLatitude(south), unwrapEast(west, east), clampLatitude(north)],
    padding: buildPadding(camera),
  };
}

function buildPadding({ padding, topInset = 0, bottomInset = 0 }: MapPadding): InitialViewState['padding'] {
  return { top: padding + topInset, right: padding, bottom: padding + bottomInset, left: padding };
}

export function convertToViewport({ center, zoom, bounds: [west, south, east, north] }: ViewState): MapViewport {
  return { center: convertToCoordinates(center), zoom, bounds: [west, south, unwrapEast(west, east), north] };
}
