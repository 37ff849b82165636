import { useMemo, useState } from 'react';
import type { MapMarker } from '../../adapters/mapView';
import type { MapPin } from '../../services/maps/mapPins';
import { formatSpotCount } from '../../ui/formatting';
import { formatCarName } from '../formatCarName';
import { PhotoPin } from './PhotoPin';

type ContentRenderer = MapMarker['renderContent'];

interface PinMarkerOptions<Pin> {
  diameter: number;
  selectedPinId?: string;
  /** Must be stable. */
  onPress?: (pin: Pin) => void;
}

function buildPinLabel(pin: MapPin): string {
  const { localityName } = pin.newestSpot;
  const subject = pin.spotCount > 1 ? formatSpotCount(pin) : formatCarName(pin.newestSpot);
  return `Pin: ${subject}${localityName ? ` in ${localityName}` : ''}`;
}

/** The builder reuses the renderer of an unchanged pin, since Android redraws a pin for each new renderer. */
function createMarkerBuilder() {
  let renderersByAppearance = new Map<string, ContentRenderer>();
  return function buildMarkers<Pin extends MapPin>(pins: Pin[], options: PinMarkerOptions<Pin>): MapMarker[] {
    const { diameter, selectedPinId, onPress } = options;
    const previousRenderers = renderersByAppearance;
    renderersByAppearance = new Map();
    return pins.map((pin) => {
      const isSelected = pin.id === selectedPinId;
      const appearance = [pin.newestSpot.pinUrl, pin.spotCount, pin.isCountCapped, diameter, isSelected].join();
      const renderPin: ContentRenderer = (onContentChange) => (
        <PhotoPin pin={pin} diameter={diameter} isSelected={isSelected} onDisplay={onContentChange} />
      );
      const renderContent = previousRenderers.get(appearance) ?? renderPin;
      renderersByAppearance.set(appearance, renderContent);
      return {
        id: pin.id,
        coordinates: pin.coordinates,
        accessibilityLabel: buildPinLabel(pin),
        renderContent,
        onPress: onPress && (() => onPress(pin)),
      };
    });
  };
}

/** Converts `pins`, newest first, to markers. The order is reversed, so that the newest is drawn on top. */
export function usePinMarkers<Pin extends MapPin>(pins: Pin[], options: PinMarkerOptions<Pin>): MapMarker[] {
  const { diameter, selectedPinId, onPress } = options;
  const [buildMarkers] = useState(createMarkerBuilder);
  return useMemo(
    () => buildMarkers(pins, { diameter, selectedPinId, onPress }).reverse(),
    [buildMarkers, pins, diameter, selectedPinId, onPress],
  );
}
