import { useState } from 'react';
import type { MapBounds, MapViewport } from '../../adapters/mapView';
import { MapPreviewButton } from '../../components/map/MapPreviewButton';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { MapPin } from '../../services/maps/mapPins';
import { useVisibleClusters } from '../../services/maps/useGarageMap';
import { formatNumber } from '../../ui/formatting';

export function GarageMapPreview({ spotPins, bounds }: { spotPins: MapPin[]; bounds: MapBounds }) {
  const navigation = useAppNavigation();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const clusters = useVisibleClusters(spotPins, viewport);
  return (
    <MapPreviewButton
      label="Open your map"
      caption={`${formatNumber(spotPins.length)} on your map`}
      height={136}
      bounds={bounds}
      pins={clusters}
      pinDiameter={34}
      onViewportChange={setViewport}
      onPress={() => navigation.navigate('GarageMap')}
    />
  );
}
