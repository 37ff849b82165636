import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import type { Spot } from '../../../api/types';
import { formatCarName } from '../../../components/formatCarName';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Badge } from '../../../ui/Badge';
import { formatCount } from '../../../ui/formatting';
import { radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { CarTitle } from '../CarTitle';
import { PhotoFooter, Thumbnail } from '../Thumbnail';

/** A story's first two photos. A tap plays the stories of `playlist`, starting at `spot`. */
export function StoryCard({ spot, playlist }: { spot: Spot; playlist: Spot[] }) {
  const navigation = useAppNavigation();
  const openStory = () =>
    navigation.navigate('UpCloseStory', { spotIds: playlist.map(({ id }) => id), initialSpotId: spot.id });
  return (
    <Touchable
      aria-label={`Story: ${formatCarName(spot)}, ${formatCount(spot.photoCount, 'photo')}`}
      onPress={openStory}
      style={styles.card}
    >
      {spot.photos.slice(0, 2).map((photo, index) => (
        <Thumbnail key={index} source={photo} />
      ))}
      <Badge label={String(spot.photoCount)} icon={Play} style={styles.badge} />
      <PhotoFooter>
        <CarTitle spot={spot} variant="tileTitle" isOnPhoto />
      </PhotoFooter>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', gap: 2, borderRadius: radii.panel },
  badge: { position: 'absolute', top: 8, right: 8 },
});
