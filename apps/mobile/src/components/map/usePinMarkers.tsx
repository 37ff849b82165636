import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import { useMemo, useState } from 'react';
import type { MapMarker } from '../../adapters/mapView';
import type { MapPin } from '../../services/maps/mapPins';
import { formatSpotCount } from '../../ui/formatting';
import { PhotoPin } from './PhotoPin';

type ContentRenderer = MapMarker['renderContent'];

interface PinMarkerOptions<Pin> {
  diameter: number;
  selectedPinId?: string;
  /** Must be stable. */
  onPress?: (pin: Pin) => void;
}

function buildPinLabel(pin: MapPin): string {
  const { brandName, modelName, localityName } = pin.newestSpot;
  const subject = pin.spotCount > 1 ? formatSpotCount(pin) : `${brandName} ${modelName ?? UNKNOWN_MODEL_LABEL}`;
  return `Pin: ${subject}${localityName ? ` in ${localityName}` : ''}`;
}

/** Keeps the renderer of a pin whose appearance is unchanged, since Android redraws a pin for each new renderer. */
function createRendererCache() {
  let renderersByAppearance = new Map<string, ContentRenderer>();
  return function listRenderers(pins: MapPin[], diameter: number, selectedPinId?: string): ContentRenderer[] {
    const entries = pins.map((pin): [string, ContentRenderer] => {
      const isSelected = pin.id === selectedPinId;
      const appearance = [pin.newestSpot.pinUrl, pin.spotCount, pin.isCountCapped, diameter, isSelected].join();
      const renderContent: ContentRenderer = (onContentChange) => (
        <PhotoPin pin={pin} diameter={diameter} isSelected={isSelected} onDisplay={onContentChange} />
      );
      return [appearance, renderersByAppearance.get(appearance) ?? renderContent];
    });
    renderersByAppearance = new Map(entries);
    return entries.map(([, renderContent]) => renderContent);
  };
}

/** Converts `pins`, newest first, to markers. The order is reversed, so that the newest is drawn on top. */
export function usePinMarkers<Pin extends MapPin>(pins: Pin[], options: PinMarkerOptions<Pin>): MapMarker[] {
  const { diameter, selectedPinId, onPress } = options;
  const [listRenderers] = useState(createRendererCache);
  return useMemo(() => {
    const renderers = listRenderers(pins, diameter, selectedPinId);
    const markers = pins.map((pin, index) => ({
      id: pin.id,
      coordinates: pin.coordinates,
      accessibilityLabel: buildPinLabel(pin),
      renderContent: renderers[index]!,
      onPress: onPress && (() => onPress(pin)),
    }));
    return markers.reverse();
  }, [listRenderers, pins, diameter, selectedPinId, onPress]);
}
