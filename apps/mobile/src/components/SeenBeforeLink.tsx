import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useEarlierSpots } from '../services/plates/useEarlierSpots';
import { formatDate, joinDetails } from '../ui/formatting';
import { ListRow } from '../ui/ListRow';
import { RowPanel } from '../ui/Panel';
import { useDebouncedValue } from '../ui/useDebouncedValue';
import { useHasLargeText } from '../ui/useTextScaledWidth';
import { RemoteImage } from './RemoteImage';

/** Links to the viewer's latest spot before `spotId` that has `plate`. Renders nothing without one. */
export function SeenBeforeLink({ spotId, plate }: { spotId: string; plate: string }) {
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const earlierSpots = useEarlierSpots(spotId, useDebouncedValue(plate));
  const latestSpot = earlierSpots?.items[0];
  if (!latestSpot) return null;

  const { id, localityName, spottedAt, thumbnailUrl, thumbHash } = latestSpot;
  const spotCount = earlierSpots.items.length;
  return (
    <RowPanel>
      <ListRow
        title={spotCount === 1 ? 'Seen before' : `Seen ${spotCount}${earlierSpots.nextCursor ? '+' : ''} times before`}
        subtitle={joinDetails([formatDate(parseISO(spottedAt)), localityName])}
        leading={!hasLargeText && <RemoteImage url={thumbnailUrl} thumbHash={thumbHash} style={styles.thumbnail} />}
        onPress={() => navigation.push('SpotDetail', { spotId: id })}
      />
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 66, marginVertical: 4, aspectRatio: THUMBNAIL_ASPECT_RATIO, borderRadius: 10 },
});
