import { getCountryName } from '@carspotting/domain/countries';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Schemas } from '../../api/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { cachePreviewPins } from '../../services/maps/discoverMapCache';
import { convertFeatureToPin } from '../../services/maps/mapPins';
import { MapPreviewButton } from './MapPreviewButton';

interface MapPreviewProps {
  preview: Schemas['MapPreview'];
  height?: number;
  /** Limits the full-screen map to one country. */
  countryCode?: string;
}

/** A region's newest public pins. A tap opens the Discover map there. */
export function MapPreview({ preview, height = 210, countryCode }: MapPreviewProps) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const pins = useMemo(() => preview.pins.features.map(convertFeatureToPin), [preview]);

  function openMap(): void {
    cachePreviewPins(queryClient, countryCode, preview);
    navigation.push('DiscoverMap', { bounds: preview.bounds, countryCode });
  }

  return (
    <MapPreviewButton
      label="Open map"
      caption={preview.countryCode ? getCountryName(preview.countryCode) : 'Around the newest spot'}
      height={height}
      bounds={preview.bounds}
      pins={pins}
      pinDiameter={38}
      onPress={openMap}
    />
  );
}
