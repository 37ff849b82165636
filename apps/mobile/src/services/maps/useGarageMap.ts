import { clusterByDistance } from '@carspotting/domain/maps/clustering';
import { calculateBounds, isWithinBounds, type Bounds } from '@carspotting/domain/maps/mapBounds';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { MapViewport } from '../../adapters/mapView';
import { getData } from '../../api/apiClient';
import { queryKeys } from '../cache/sharedQueries';
import { useApi } from '../ServicesContext';
import { getFeatureCoordinates, type MapPin } from './mapPins';

export interface ClusterPin extends MapPin {
  /** One pin per spot, newest first. */
  members: MapPin[];
}

interface GarageMap {
  /** One pin per spot, newest first. Undefined until they have loaded. */
  spotPins: MapPin[] | undefined;
  bounds: Bounds | null;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useGarageMap(): GarageMap {
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.garageMap,
    queryFn: () => getData(api.GET('/v1/maps/garage')),
  });
  const spotPins = useMemo(
    () =>
      data?.features.map((feature) => ({
        id: feature.id,
        coordinates: getFeatureCoordinates(feature),
        newestSpot: feature.properties,
        spotCount: 1,
        isCountCapped: false,
      })),
    [data],
  );
  const bounds = useMemo(() => calculateBounds(spotPins?.map((pin) => pin.coordinates) ?? []), [spotPins]);
  return { spotPins, bounds, error, refetch };
}

/** Returns the clusters inside `viewport`. All pins are clustered, so that panning regroups nothing. */
export function useVisibleClusters(spotPins: MapPin[], viewport: MapViewport | null): ClusterPin[] {
  const zoom = viewport?.zoom;
  const bounds = viewport?.bounds;
  const clusters = useMemo(() => (zoom === undefined ? [] : clusterByDistance(spotPins, zoom)), [spotPins, zoom]);
  return useMemo(
    () =>
      clusters
        .filter((members) => bounds && members.some((pin) => isWithinBounds(pin.coordinates, bounds)))
        .map((members) => ({ ...members[0], spotCount: members.length, members })),
    [clusters, bounds],
  );
}
