import { isWithinBounds, snapBoundsToGrid, type Bounds } from '@carspotting/domain/maps/mapBounds';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { getData } from '../../api/apiClient';
import { buildDiscoverMapKey, evictOldViewports, listCachedFeatures } from '../../services/maps/discoverMapCache';
import { convertFeatureToPin, type MapPin } from '../../services/maps/mapPins';
import { useApi } from '../../services/ServicesContext';

/** The API's limit on the groups of one response. */
const MAX_PIN_COUNT = 200;

interface DiscoverPins {
  /** The pins in and just around the bounds. */
  pins: MapPin[];
  visiblePins: MapPin[];
  isTruncated: boolean;
  isLoading: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** The earlier pins stay until those of new `bounds` arrive. Without a response, the cached viewports are used. */
export function useDiscoverPins(bounds: Bounds, countryCode: string | undefined): DiscoverPins {
  const api = useApi();
  const queryClient = useQueryClient();
  const requestBounds = useMemo(() => snapBoundsToGrid(bounds), [bounds]);
  const { data, error, isPending, isPlaceholderData, refetch } = useQuery({
    queryKey: buildDiscoverMapKey(countryCode, requestBounds),
    queryFn: () =>
      getData(api.GET('/v1/maps/discover', { params: { query: { bbox: requestBounds.join(','), countryCode } } })),
    placeholderData: keepPreviousData,
  });
  useEffect(() => evictOldViewports(queryClient), [queryClient, data]);

  const pins = useMemo(
    () =>
      (data?.features ?? listCachedFeatures(queryClient, countryCode))
        .map(convertFeatureToPin)
        .filter((pin) => isWithinBounds(pin.coordinates, requestBounds))
        .slice(0, MAX_PIN_COUNT),
    [data, queryClient, countryCode, requestBounds],
  );
  const visiblePins = useMemo(() => pins.filter((pin) => isWithinBounds(pin.coordinates, bounds)), [pins, bounds]);
  const isTruncated = pins.length === MAX_PIN_COUNT;
  return { pins, visiblePins, isTruncated, isLoading: isPending || isPlaceholderData, error, refetch };
}
