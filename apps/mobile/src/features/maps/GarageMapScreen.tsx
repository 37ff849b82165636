import { isWithinBounds } from '@carspotting/domain/maps/mapBounds';
import { useCallback, useMemo, useState } from 'react';
import type { MapViewport } from '../../adapters/mapView';
import { usePinMarkers } from '../../components/map/usePinMarkers';
import type { RootScreenProps } from '../../navigation/routes';
import type { MapPin } from '../../services/maps/mapPins';
import { useGarageMap, useVisibleClusters, type ClusterPin } from '../../services/maps/useGarageMap';
import { useAdapters } from '../../services/ServicesContext';
import { formatCount, formatNumber } from '../../ui/formatting';
import { FullScreenMap, PIN_DIAMETER } from './FullScreenMap';
import { MapPanel } from './MapPanel';
import { PanelPlaceholder } from './PanelPlaceholder';
import { PinTile } from './PinTile';

const NO_PINS: MapPin[] = [];

export function GarageMapScreen({ route, navigation }: RootScreenProps<'GarageMap'>) {
  const focus = route.params?.focus;
  const { haptics } = useAdapters();
  const { spotPins, bounds, error, refetch } = useGarageMap();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [selectedSpotId, setSelectedSpotId] = useState(focus?.spotId);
  const clusters = useVisibleClusters(spotPins ?? NO_PINS, viewport);
  // The selection is a spot, so that it follows that spot's cluster when the zoom changes.
  const selectedCluster = useMemo(
    () => clusters.find(({ members }) => members.some((pin) => pin.id === selectedSpotId)),
    [clusters, selectedSpotId],
  );
  const visiblePins = useMemo(
    () => (spotPins ?? NO_PINS).filter((pin) => !viewport || isWithinBounds(pin.coordinates, viewport.bounds)),
    [spotPins, viewport],
  );

  const openSpot = useCallback((pin: MapPin) => navigation.push('SpotDetail', { spotId: pin.id }), [navigation]);
  const openCluster = useCallback(
    (cluster: ClusterPin) => {
      if (cluster.spotCount === 1) return openSpot(cluster);
      haptics.playFeedback('selection');
      setSelectedSpotId(cluster.id);
    },
    [openSpot, haptics],
  );
  const markers = usePinMarkers(clusters, {
    diameter: PIN_DIAMETER,
    selectedPinId: selectedCluster?.id,
    onPress: openCluster,
  });

  function clearSelection(): void {
    setSelectedSpotId(undefined);
  }

  const emptyMessage = bounds
    ? 'None of your spots is here. Zoom out to find them.'
    : 'Give a spot a location, and it shows up on your map.';
  return (
    <FullScreenMap
      caption={spotPins ? `${formatNumber(spotPins.length)} on your map` : 'Your map'}
      initialRegion={focus || spotPins ? { focus: focus?.coordinates, bounds } : null}
      markers={markers}
      onViewportChange={setViewport}
      onMapPress={clearSelection}
    >
      <MapPanel
        title={selectedCluster ? `${formatCount(selectedCluster.spotCount, 'spot')} at this pin` : 'In this area'}
        listKey={selectedCluster?.id ?? 'area'}
        items={selectedCluster?.members ?? visiblePins}
        renderTile={(pin) => <PinTile pin={pin} onPress={openSpot} />}
        placeholder={
          <PanelPlaceholder
            isLoading={!spotPins}
            error={spotPins ? null : error}
            onRetry={refetch}
            emptyMessage={emptyMessage}
          />
        }
        onClose={selectedCluster && clearSelection}
      />
    </FullScreenMap>
  );
}
