import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import type { Spot } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { formatCarName } from '../../../components/formatCarName';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatCount } from '../../../ui/formatting';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { fixedColors, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { CarTitle } from '../CarTitle';
import { Thumbnail } from '../Thumbnail';
import { StoryBackdrop } from './StoryBackdrop';

const DETAIL_PHOTO_COUNT = 2;

/** A story in miniature: its cover above the next two photos. A tap plays the stories of `playlist`, from `spot` on. */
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
      <StoryBackdrop thumbHash={spot.thumbHash} />
      <View style={styles.header}>
        <View style={styles.ring}>
          <Avatar user={spot.owner} size={22} />
        </View>
        <Text variant="badge" color="onPhoto" align="right" style={styles.flexible}>
          {spot.photoCount}
        </Text>
        <Icon icon={Play} size={12} color="onPhoto" isFilled />
      </View>
      <Thumbnail source={spot} />
      <View style={styles.details}>
        {spot.photos.slice(1, 1 + DETAIL_PHOTO_COUNT).map((photo) => (
          <Thumbnail key={photo.id} source={photo} style={styles.flexible} />
        ))}
      </View>
      <View style={styles.footer}>
        <CarTitle spot={spot} variant="tileTitle" isOnPhoto />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: fixedColors.black },
  header: { padding: 8, paddingRight: 12, flexDirection: 'row', alignItems: 'center', gap: 4 },
  ring: { padding: 1.5, borderWidth: 1.5, borderRadius: radii.pill, borderColor: fixedColors.accent },
  details: { marginTop: 2, flexDirection: 'row', gap: 2 },
  footer: { paddingHorizontal: 12, paddingVertical: 10 },
  flexible: { flex: 1 },
});
