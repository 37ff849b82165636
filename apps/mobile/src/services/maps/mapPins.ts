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

export function getFeatureCoordinates({ geometry }: Pick<Schemas['DiscoverMapFeature'], 'geometry'>): Coordinates {
  const [lng, lat] = geometry.coordinates;
  return { lat, lng };
}

export function convertFeatureToPin(feature: Schemas['DiscoverMapFeature']): MapPin {
  return { id: feature.id, coordinates: getFeatureCoordinates(feature), ...feature.properties };
}
