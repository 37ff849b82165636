import { LIMITS } from '@carspotting/domain/limits';
import { countCharacters } from '@carspotting/domain/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorText } from '../../ui/ErrorText';
import { formatCount } from '../../ui/formatting';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createStylesHook, radii, sizes, spacing, useTheme } from '../../ui/theme';
import { fontFamilies } from '../../ui/typography';
import { useCommentComposer } from './useCommentComposer';

/** The counter appears when at most this many characters remain. */
const COUNTER_THRESHOLD = 60;

interface CommentComposerProps {
  spotId: string;
  shouldFocus: boolean;
  onPosted: () => void;
}

export function CommentComposer({ spotId, shouldFocus, onPosted }: CommentComposerProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { text, setText, errorMessage, canPost, isPosting, submitComment } = useCommentComposer(spotId, onPosted);
  const remainingCount = LIMITS.commentLength - countCharacters(text.trim());

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + 8 }]}>
      <ErrorText message={errorMessage} />
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label="Comment"
          placeholder="Add a comment…"
          autoFocus={shouldFocus}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={1.5}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <View style={styles.controls}>
          {remainingCount <= COUNTER_THRESHOLD && (
            <Text
              variant="badge"
              color={remainingCount < 0 ? 'dangerText' : 'textSecondary'}
              aria-label={`${formatCount(Math.abs(remainingCount), 'character')} ${remainingCount < 0 ? 'too many' : 'left'}`}
            >
              {remainingCount}
            </Text>
          )}
          {isPosting ? (
            <View style={styles.progress}>
              <ActivityIndicator aria-label="Posting" color={colors.onAccent} />
            </View>
          ) : (
            <IconButton
              icon={ArrowUp}
              label="Post comment"
              variant={canPost ? 'accent' : 'raised'}
              diameter={sizes.touchTarget}
              isDisabled={!canPost}
              onPress={submitComment}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: 8,
    gap: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 124,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  controls: { alignItems: 'center', gap: 6 },
  progress: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
