import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { DEFAULT_MAX_FONT_SCALE, Text } from './Text';
import { createStylesHook, radii, sizes, useTheme } from './theme';
import { fontFamilies } from './typography';

/** A single line cannot wrap, so a larger placeholder or value would be cut off. */
const SINGLE_LINE_MAX_FONT_SCALE = 1.5;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** Set inside a panel or sheet, whose fill is the field's default fill. */
  isOnSurface?: boolean;
  /** Starts a `multiline` field one line high. It grows with its text. */
  isCompact?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    isLabelHidden,
    isOnSurface,
    isCompact,
    icon,
    trailing,
    hint,
    error,
    style,
    onFocus,
    onBlur,
    ...inputProps
  } = props;
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isOnSurface && styles.raisedBox,
          isFocused && styles.focusedBox,
          !!error && styles.invalidBox,
        ]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={inputProps.multiline ? DEFAULT_MAX_FONT_SCALE : SINGLE_LINE_MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          style={[styles.input, inputProps.multiline && !isCompact && styles.multilineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
      {hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.button,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  raisedBox: { backgroundColor: colors.surfaceRaised },
  focusedBox: { borderColor: colors.accentText },
  invalidBox: { borderColor: colors.dangerText },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 13,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
}));
