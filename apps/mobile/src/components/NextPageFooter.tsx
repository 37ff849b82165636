import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { useTheme } from '../ui/theme';

interface NextPageFooterProps {
  isFetching: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** The end of a paged list while its next page loads, or after that has failed. */
export function NextPageFooter({ isFetching, hasFailed, onRetry }: NextPageFooterProps) {
  const { colors } = useTheme();
  if (!isFetching && !hasFailed) return null;
  return (
    <View style={styles.footer}>
      {isFetching ? (
        <ActivityIndicator aria-label="Loading more" color={colors.textSecondary} />
      ) : (
        <>
          <Text variant="caption" color="textSecondary">
            Couldn’t load more
          </Text>
          <TextButton label="Retry" icon={RotateCw} onPress={onRetry} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { minHeight: 72, alignItems: 'center', justifyContent: 'center' } });
