import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { FirstLineAdornment } from './FirstLineAdornment';
import { Icon } from './Icon';
import { Text } from './Text';

/** A larger error in a footer above the keyboard would leave no room for the form. */
const MAX_FONT_SCALE = 1.5;

/** An error beside the field or button that caused it. Renders nothing without a `message`. */
export function ErrorText({ message }: { message?: string | null }) {
  // `aria-live` has no effect on iOS.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <FirstLineAdornment variant="caption" maxFontScale={MAX_FONT_SCALE}>
        <Icon icon={CircleAlert} size={16} color="dangerText" />
      </FirstLineAdornment>
      <Text variant="caption" color="dangerText" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
