import type { Coordinates } from '@carspotting/domain/coordinates';
import type { FeatureCollection, Polygon } from 'geojson';
import type { ReactElement, Ref } from 'react';

/** Degrees. Longitudes are not wrapped, so `west` can be below -180 and `east` above 180. */
export type MapBounds = [west: number, south: number, east: number, north: number];

/** Points. `topInset` and `bottomInset` are heights that other views cover; they are added to `padding`. */
export interface MapPadding {
  padding: number;
  topInset?: number;
  bottomInset?: number;
}

export type MapCamera = { center: Coordinates; zoom: number } | ({ bounds: MapBounds } & MapPadding);

export interface MapViewport {
  center: Coordinates;
  /** MapLibre's zoom level: the world is 512 × 2^zoom points wide. */
  zoom: number;
  bounds: MapBounds;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  /**
   * Draws a fixed-size view that is centred on `coordinates`. Android shows a snapshot of it, so the view calls
   * `onContentChange` when an image has loaded.
   */
  renderContent: (onContentChange: () => void) => ReactElement;
  onPress?: () => void;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera): void;
}

/** A north-up map that fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  styleUrl: string;
  colorScheme: 'dark' | 'light';
  initialCamera: MapCamera;
  isInteractive: boolean;
  markers?: MapMarker[];
  /** Polygons that are drawn filled and outlined in `color`. */
  areas?: { polygons: FeatureCollection<Polygon>; color: string };
  /** Points at the bottom edge that other views cover; the attribution stays above them. */
  bottomInset?: number;
  /** Called once the map has loaded, and after each movement. */
  onViewportChange?: (viewport: MapViewport) => void;
  onPress?: (coordinates: Coordinates) => void;
  onLoadError: () => void;
}
