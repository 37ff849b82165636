import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';
import type { TextVariant } from './typography';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  color?: ColorName;
  variant?: TextVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function TextButton(props: TextButtonProps) {
  const { label, icon, variant = 'bodyStrong', isBusy, isDisabled } = props;
  const { colors } = useTheme();
  const color = isDisabled ? 'textSecondary' : (props.color ?? 'accentText');
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => props.onPress()}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={16} color={color} />
      )}
      <Text variant={variant} color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
