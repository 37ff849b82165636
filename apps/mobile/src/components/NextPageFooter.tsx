import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { useTheme } from '../ui/theme';

interface NextPageFooterProps {
  isFetching: boolean;
  hasFailed: boolean;
  /** Replaces the progress indicator. */
  skeleton?: ReactNode;
  onRetry: () => void;
}

/** The end of a paged list while its next page loads, or after that has failed. */
export function NextPageFooter({ isFetching, hasFailed, skeleton, onRetry }: NextPageFooterProps) {
  const { colors } = useTheme();
  if (!isFetching && !hasFailed) return null;
  if (isFetching && skeleton) return skeleton;
  return (
    <View aria-live="polite" style={styles.footer}>
      {isFetching && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      <Text variant="caption" color="textSecondary" align="center">
        {isFetching ? 'Loading more…' : 'Couldn’t load more'}
      </Text>
      {!isFetching && <TextButton label="Retry" icon={RotateCw} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 72,
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 12,
  },
});
