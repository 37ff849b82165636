import type { Coordinates } from '@carspotting/domain/coordinates';
import type { Schemas } from '../../api/types';

export type MapSpot = Schemas['MapSpot'];

/** One marker: a spot, a group at equal coordinates or a cluster. */
export interface MapPin {
  id: string;
  coordinates: Coordinates;
  newestSpot: MapSpot;
  spotCount: number;
  isCountCapped: boolean;
}

/** The API client types a tuple as an array, so this is wider than the schema's features. */
interface PointFeature<Properties> {
  id: string;
  geometry: { coordinates: number[] };
  properties: Properties;
}

export function getFeatureCoordinates({ geometry }: PointFeature<unknown>): Coordinates {
  const [lng, lat] = geometry.coordinates as [number, number];
  return { lat, lng };
}

export function convertFeatureToPin(feature: PointFeature<Schemas['MapGroup']>): MapPin {
  return { id: feature.id, coordinates: getFeatureCoordinates(feature), ...feature.properties };
}
