import { parseISO } from 'date-fns/parseISO';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { PhotoTile } from '../../components/tiles/PhotoTile';
import type { MapPin, MapSpot } from '../../services/maps/mapPins';
import { Badge } from '../../ui/Badge';
import { formatDate, formatSpotCount } from '../../ui/formatting';

export function formatSpottedDate({ spottedAt }: Pick<MapSpot, 'spottedAt'>): string {
  return formatDate(parseISO(spottedAt));
}

/** Formats the towns of `spots` as `Amsterdam` or `Amsterdam + 3 more`. Returns undefined when none has a town. */
export function formatLocalities(spots: Pick<MapSpot, 'localityName'>[]): string | undefined {
  const [firstName, ...otherNames] = new Set(spots.flatMap((spot) => spot.localityName ?? []));
  return otherNames.length > 0 ? `${firstName} + ${otherNames.length} more` : firstName;
}

interface PinTileProps {
  pin: MapPin;
  /** Set below a heading that names the town. The caption is then the date. */
  isLocalityHidden?: boolean;
  onPress: (pin: MapPin) => void;
}

/** A pin as a list item: its newest spot, and its count when it has several. */
export function PinTile({ pin, isLocalityHidden, onPress }: PinTileProps) {
  const spot = pin.newestSpot;
  const isGroup = pin.spotCount > 1;
  return (
    <PhotoTile
      photo={<RemoteImage url={spot.thumbnailUrl} thumbHash={spot.thumbHash} style={StyleSheet.absoluteFill} />}
      brandName={spot.brandName}
      modelName={spot.modelName}
      rarity={spot.rarity}
      caption={spot.localityName && !isLocalityHidden ? spot.localityName : formatSpottedDate(spot)}
      captionLineCount={1}
      overlay={isGroup && <Badge label={formatSpotCount(pin)} icon={Layers} variant="accent" style={styles.badge} />}
      onPress={() => onPress(pin)}
    />
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', left: 8, bottom: 8, pointerEvents: 'none' } });
