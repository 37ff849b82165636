import { isWithinBounds } from '@carspotting/domain/maps/mapBounds';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { MapViewport } from '../../adapters/mapView';
import { usePinMarkers } from '../../components/map/usePinMarkers';
import type { RootScreenProps } from '../../navigation/routes';
import type { MapPin } from '../../services/maps/mapPins';
import { useGarageMap, useVisibleClusters, type ClusterPin } from '../../services/maps/useGarageMap';
import { useAdapters } from '../../services/ServicesContext';
import { formatCount, formatNumber } from '../../ui/formatting';
import { FullScreenMap, PIN_DIAMETER, type FullScreenMapHandle } from './FullScreenMap';
import { MapPanel } from './MapPanel';
import { PanelPlaceholder } from './PanelPlaceholder';
import { formatLocalities, PinTile } from './PinTile';

const NO_PINS: MapPin[] = [];

export function GarageMapScreen({ route, navigation }: RootScreenProps<'GarageMap'>) {
  const focus = route.params?.focus;
  const { haptics } = useAdapters();
  const { spotPins, bounds, error, refetch } = useGarageMap();
  const mapRef = useRef<FullScreenMapHandle>(null);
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

  const emptyMessage = bounds ? 'None of your spots is here.' : 'Give a spot a location, and it shows up on your map.';
  const emptyAction = bounds
    ? { label: 'Show all my spots', onPress: () => mapRef.current?.showRegion({ bounds }) }
    : { label: 'Add spot', onPress: () => navigation.navigate('SpotForm') };
  return (
    <FullScreenMap
      ref={mapRef}
      caption={spotPins ? `${formatNumber(spotPins.length)} on your map` : 'Your map'}
      initialRegion={focus || spotPins ? { focus: focus?.coordinates, bounds } : null}
      markers={markers}
      onViewportChange={setViewport}
      onMapPress={clearSelection}
    >
      <MapPanel
        title={selectedCluster ? `${formatCount(selectedCluster.spotCount, 'spot')} at this pin` : 'In this area'}
        label={selectedCluster && formatLocalities(selectedCluster.members.map((pin) => pin.newestSpot))}
        listKey={selectedCluster?.id ?? 'area'}
        items={selectedCluster?.members ?? visiblePins}
        renderTile={(pin) => <PinTile pin={pin} isLocalityHidden={selectedCluster !== undefined} onPress={openSpot} />}
        placeholder={
          <PanelPlaceholder
            isLoading={!spotPins}
            error={spotPins ? null : error}
            onRetry={refetch}
            emptyMessage={emptyMessage}
            emptyAction={emptyAction}
          />
        }
        onClose={selectedCluster && clearSelection}
      />
    </FullScreenMap>
  );
}
