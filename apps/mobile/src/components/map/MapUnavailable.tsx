import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { createStylesHook } from '../../ui/theme';

/** A preview has a fixed height. */
const MAX_FONT_SCALE = 1.2;

/** Takes the place of a map that has failed to load. */
export function MapUnavailable({ message, onRetry }: { message?: string; onRetry?: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon icon={MapPinOff} size={28} color="textSecondary" />
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Map unavailable
      </Text>
      {message && (
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {message}
        </Text>
      )}
      {onRetry && <TextButton label="Retry" accessibilityLabel="Reload map" icon={RotateCw} onPress={onRetry} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flex: 1,
    paddingHorizontal: 32,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.surface,
  },
}));
