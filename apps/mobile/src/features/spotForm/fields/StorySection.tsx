import { LIMITS } from '@carspotting/domain/limits';
import { parseTags } from '@carspotting/domain/tags';
import { countCharacters } from '@carspotting/domain/text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatNumber, joinDetails } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import { useSpotField, useSpotFormValue } from '../spotFormStore';
import { CollapsibleSection } from './CollapsibleSection';
import { SpotTextField } from './SpotTextField';

export function StorySection() {
  const caption = useSpotField('caption').trim();
  const tags = parseTags(useSpotField('tags'));
  const hasError = useSpotFormValue(({ errors }) => Boolean(errors.caption ?? errors.tags));
  const characterCount = countCharacters(caption);
  const summary = joinDetails([tags.length > 0 && formatCount(tags.length, 'tag'), caption]) || 'Caption and tags';

  return (
    <CollapsibleSection title="Story" icon={NotebookPen} summary={summary} hasError={hasError}>
      <View>
        <SpotTextField multiline name="caption" label="Caption" placeholder="What made you look twice?" />
        <Text
          variant="caption"
          color={characterCount > LIMITS.captionLength ? 'dangerText' : 'textSecondary'}
          maxFontSizeMultiplier={1.4}
          style={styles.counter}
        >
          {formatNumber(characterCount)} / {formatNumber(LIMITS.captionLength)}
        </Text>
      </View>
      <SpotTextField
        name="tags"
        label="Tags"
        placeholder="v8, classic, trackday"
        hint={tags.map((tag) => `#${tag}`).join('  ') || 'Separate tags with a space or a comma'}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </CollapsibleSection>
  );
}

const styles = StyleSheet.create({ counter: { position: 'absolute', top: -1, right: 0 } });
