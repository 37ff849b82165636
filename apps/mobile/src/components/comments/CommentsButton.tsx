import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCompactNumber, formatCount } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Opens the spot's comments. `commentCount` is undefined while only the spot's summary is known. */
export function CommentsButton({ spotId, commentCount }: { spotId: string; commentCount?: number }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={commentCount ? `Open ${formatCount(commentCount, 'comment')}` : 'Open comments'}
      onPress={() => navigation.navigate('Comments', { spotId })}
      style={styles.button}
    >
      <Icon icon={MessageCircle} size={24} />
      {!!commentCount && (
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {formatCompactNumber(commentCount)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
