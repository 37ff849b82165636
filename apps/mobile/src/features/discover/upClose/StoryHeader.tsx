import { parseISO } from 'date-fns/parseISO';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import type { Spot } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { HandleText } from '../../../components/HandleText';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatRelativeTime, joinDetails } from '../../../ui/formatting';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { sizes } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface StoryHeaderProps {
  spot: Spot;
  isPlaying: boolean;
  onPlayingChange: (isPlaying: boolean) => void;
}

export function StoryHeader({ spot, isPlaying, onPlayingChange }: StoryHeaderProps) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <Touchable onPress={() => navigation.navigate('UserProfile', { userId: spot.ownerId })} style={styles.owner}>
        <Avatar user={spot.owner} size={34} />
        <View style={styles.texts}>
          <HandleText handle={spot.ownerHandle} variant="captionStrong" color="onPhoto" maxFontSizeMultiplier={1.4} />
          <Text variant="caption" color="onPhoto" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {joinDetails([formatRelativeTime(parseISO(spot.createdAt)), spot.localityName])}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="onPhoto"
        onPress={() => onPlayingChange(!isPlaying)}
      />
      <IconButton icon={X} label="Close story" variant="onPhoto" onPress={() => navigation.goBack()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  owner: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});
