import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radii, sizes, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

/** At twice its size, a short label wraps on a small phone. */
const MAX_FONT_SCALE = 1.5;

const COLORS_BY_VARIANT = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  danger: { fill: 'dangerFill', content: 'onPhoto' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Dimmed text after the label, such as `+15 HP`. */
  detail?: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: keyof typeof COLORS_BY_VARIANT;
  isCompact?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, detail, icon, variant = 'primary', isCompact, isBusy, isDisabled } = props;
  const { colors } = useTheme();
  const { fill, content } = isDisabled
    ? ({ fill: 'surfaceRaised', content: 'textSecondary' } as const)
    : COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => props.onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[fill] }, props.style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} size={isCompact ? 16 : 20} color={content} />
      )}
      <Text
        variant={isCompact ? 'captionStrong' : 'button'}
        color={content}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {detail && (
        <Text variant="button" color={content} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.detail}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 16, gap: 6 },
  label: { flexShrink: 1 },
  detail: { flexShrink: 0, opacity: 0.7 },
});
