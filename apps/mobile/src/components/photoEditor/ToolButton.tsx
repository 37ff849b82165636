import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface ToolButtonProps {
  label: string;
  icon: LucideIcon;
  color?: ColorName;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One of a row of tools below the photo. */
export function ToolButton({ label, icon, color = 'text', isBusy, isDisabled, onPress }: ToolButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View style={styles.iconArea}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon icon={icon} size={24} color={color} />
        )}
      </View>
      <Text variant="captionStrong" color={color} align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 6, paddingVertical: 8, alignItems: 'center', gap: 4 },
  iconArea: { height: 28, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
