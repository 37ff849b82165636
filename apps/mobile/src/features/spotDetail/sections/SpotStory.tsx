import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Chip } from '../../../ui/Chip';
import { Text } from '../../../ui/Text';
import type { DisplayedSpot } from '../displayedSpot';

export function SpotStory({ spot: { caption, tags = [] } }: { spot: DisplayedSpot }) {
  const navigation = useAppNavigation();
  if (!caption && tags.length === 0) return null;
  return (
    <View style={styles.story}>
      {caption && <Text selectable>{caption}</Text>}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Chip key={tag} label={`#${tag}`} onPress={() => navigation.push('Tag', { tag })} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  story: { gap: 6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
