import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { sizes, spacing } from '../../ui/theme';
import { useToastClearance } from '../../ui/Toast';

/** The bottom padding with which a list's last row scrolls clear of the button. */
export const ADD_SPOT_BUTTON_CLEARANCE = sizes.button + 2 * spacing.screenMargin;

export function AddSpotButton({ onPress }: { onPress: () => void }) {
  useToastClearance(useIsFocused() ? sizes.button + spacing.gridGap : 0);
  return <Button label="Add spot" icon={Plus} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.screenMargin,
    bottom: spacing.screenMargin,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.3)',
  },
});
