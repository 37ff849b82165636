import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { FirstLineAdornment } from './FirstLineAdornment';
import { Icon } from './Icon';
import { Text } from './Text';

/** An error beside the field or button that caused it. Renders nothing without a `message`. */
export function ErrorText({ message }: { message?: string | null }) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <FirstLineAdornment variant="caption">
        <Icon icon={CircleAlert} size={16} color="dangerText" />
      </FirstLineAdornment>
      <Text variant="caption" color="dangerText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
