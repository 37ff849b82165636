import { parseISO } from 'date-fns/parseISO';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet } from 'react-native';
import type { SpotSummary } from '../../api/types';
import { RemoteImage } from '../../components/RemoteImage';
import { PhotoTile } from '../../components/tiles/PhotoTile';
import type { MapPin, MapSpot } from '../../services/maps/mapPins';
import { Badge } from '../../ui/Badge';
import { formatDate, formatSpotCount, joinDetails } from '../../ui/formatting';

export function buildTileCaption({ localityName, spottedAt }: MapSpot | SpotSummary): string {
  return joinDetails([localityName, formatDate(parseISO(spottedAt))]);
}

/** A pin as a list item: its newest spot, and its count when it has several. */
export function PinTile({ pin, onPress }: { pin: MapPin; onPress: (pin: MapPin) => void }) {
  const spot = pin.newestSpot;
  const isGroup = pin.spotCount > 1;
  return (
    <PhotoTile
      photo={<RemoteImage url={spot.thumbnailUrl} thumbHash={spot.thumbHash} style={StyleSheet.absoluteFill} />}
      brandName={spot.brandName}
      modelName={spot.modelName}
      rarity={spot.rarity}
      caption={buildTileCaption(spot)}
      captionLineCount={1}
      overlay={isGroup && <Badge label={formatSpotCount(pin)} icon={Layers} variant="accent" style={styles.badge} />}
      onPress={() => onPress(pin)}
    />
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', left: 8, bottom: 8, pointerEvents: 'none' } });
