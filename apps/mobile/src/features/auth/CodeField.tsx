import { SIGN_IN_CODE_LENGTH } from '@carspotting/domain/account';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStylesHook, radii, useTheme } from '../../ui/theme';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  /** Receives digits only, so a pasted `123 456` arrives as `123456`. */
  onChangeCode: (code: string) => void;
}

/** One box per digit, under a single transparent input that takes typing, pasting and autofill. */
export function CodeField({ code, isInvalid, onChangeCode }: CodeFieldProps) {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === code.length && styles.activeBox, isInvalid && styles.invalidBox]}
          >
            <Text variant="figure">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label="Sign-in code"
        value={code}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={colorScheme}
        selectionColor="transparent"
        onChangeText={(text) => onChangeCode(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.accentText },
  invalidBox: { borderColor: colors.dangerText },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));
