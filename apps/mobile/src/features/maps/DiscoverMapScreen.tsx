import { roundToPublicCoordinates, type Coordinates } from '@carspotting/domain/coordinates';
import { getCountryName } from '@carspotting/domain/countries';
import { calculateBounds, type Bounds } from '@carspotting/domain/maps/mapBounds';
import { useCallback, useRef, useState } from 'react';
import { getData } from '../../api/apiClient';
import type { SpotSummary } from '../../api/types';
import { usePinMarkers } from '../../components/map/usePinMarkers';
import { NextPageFooter } from '../../components/NextPageFooter';
import { SpotTile } from '../../components/tiles/SpotTile';
import type { RootScreenProps } from '../../navigation/routes';
import type { MapPin } from '../../services/maps/mapPins';
import { useAdapters, useApi } from '../../services/ServicesContext';
import { usePagedQuery } from '../../services/usePagedQuery';
import { formatSpotCount } from '../../ui/formatting';
import { FullScreenMap, PIN_DIAMETER, type FullScreenMapHandle } from './FullScreenMap';
import { MapPanel, type MapPanelProps } from './MapPanel';
import { PanelPlaceholder } from './PanelPlaceholder';
import { formatLocalities, formatSpottedDate, PinTile } from './PinTile';
import { useDiscoverPins } from './useDiscoverPins';

const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

function buildLocationKey(coordinates: Coordinates): string {
  return Object.values(roundToPublicCoordinates(coordinates)).join();
}

export function DiscoverMapScreen({ route: { params = {} }, navigation }: RootScreenProps<'DiscoverMap'>) {
  const { countryCode, focus } = params;
  const api = useApi();
  const { haptics } = useAdapters();
  const mapRef = useRef<FullScreenMapHandle>(null);
  const [bounds, setBounds] = useState(() => params.bounds ?? calculateBounds(focus ? [focus] : []) ?? WORLD_BOUNDS);
  const [selection, setSelection] = useState(focus);
  const selectionKey = selection && buildLocationKey(selection);
  const { pins, visiblePins, isTruncated, isLoading, error, refetch } = useDiscoverPins(bounds, countryCode);
  const selectedPin = pins.find((pin) => buildLocationKey(pin.coordinates) === selectionKey);
  const groupSpots = usePagedQuery(
    ['mapGroup', selectionKey],
    (cursor) =>
      getData(api.GET('/v1/maps/discover/spots', { params: { query: { ...(selection as Coordinates), cursor } } })),
    { enabled: selection !== undefined },
  );

  const openPin = useCallback(
    (pin: MapPin) => {
      if (pin.spotCount === 1) return navigation.push('SpotDetail', { spotId: pin.newestSpot.id });
      haptics.playFeedback('selection');
      setSelection(pin.coordinates);
    },
    [navigation, haptics],
  );
  const openSpot = useCallback((spot: SpotSummary) => navigation.push('SpotDetail', { spotId: spot.id }), [navigation]);
  const markers = usePinMarkers(pins, { diameter: PIN_DIAMETER, selectedPinId: selectedPin?.id, onPress: openPin });

  const visibleCount = {
    spotCount: visiblePins.reduce((sum, pin) => sum + pin.spotCount, 0),
    isCountCapped: isTruncated || visiblePins.some((pin) => pin.isCountCapped),
  };
  const isCountKnown = visiblePins.length > 0 || !(isLoading || error);
  const groupCount = selectedPin ?? { spotCount: groupSpots.items?.length ?? 0, isCountCapped: groupSpots.hasNextPage };

  const areaPanel: MapPanelProps<MapPin> = {
    title: countryCode ? getCountryName(countryCode) : 'In this area',
    listKey: 'area',
    items: visiblePins,
    renderTile: (pin) => <PinTile pin={pin} onPress={openPin} />,
    placeholder: (
      <PanelPlaceholder
        isLoading={isLoading}
        error={error}
        onRetry={refetch}
        emptyMessage="Nothing has been spotted here yet."
        emptyAction={{
          label: 'Show other spots',
          onPress: () => mapRef.current?.showRegion({ bounds: params.bounds }),
        }}
      />
    ),
  };
  const groupPanel: MapPanelProps<SpotSummary> = {
    title: groupCount.spotCount > 0 ? `${formatSpotCount(groupCount)} at this place` : 'At this place',
    label: formatLocalities(groupSpots.items ?? []),
    listKey: `group:${selectionKey}`,
    items: groupSpots.items ?? [],
    renderTile: (spot) => (
      <SpotTile spot={spot} caption={formatSpottedDate(spot)} captionLineCount={1} onPress={openSpot} />
    ),
    placeholder: (
      <PanelPlaceholder
        isLoading={!groupSpots.items}
        error={groupSpots.error}
        onRetry={groupSpots.refresh}
        emptyMessage="These spots are no longer on the map."
      />
    ),
    footer: (
      <NextPageFooter
        isFetching={groupSpots.isFetchingNextPage}
        hasFailed={groupSpots.isFetchNextPageError}
        onRetry={groupSpots.fetchNextPage}
      />
    ),
    onEndReached: groupSpots.fetchNextPage,
    onClose: () => setSelection(undefined),
  };

  return (
    <FullScreenMap
      ref={mapRef}
      caption={isCountKnown ? `${formatSpotCount(visibleCount)} here` : 'Map'}
      initialRegion={params}
      markers={markers}
      onViewportChange={(viewport) => setBounds(viewport.bounds)}
      onMapPress={() => setSelection(undefined)}
    >
      {selection ? <MapPanel {...groupPanel} /> : <MapPanel {...areaPanel} />}
    </FullScreenMap>
  );
}
