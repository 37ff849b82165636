import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { useIsNarrowWindow } from './useIsNarrowWindow';
import { useHasLargeText } from './useTextScaledWidth';

/** The placeholder is the only visible label, and it cannot wrap. */
const MAX_FONT_SCALE = 1.4;
const NARROW_MAX_FONT_SCALE = 1.25;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const clearButton = (
    <IconButton
      icon={X}
      label="Clear search"
      variant="raised"
      diameter={24}
      style={styles.clearButton}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      icon={hasLargeText ? undefined : Search}
      placeholder={props.label}
      maxFontSizeMultiplier={isNarrow ? NARROW_MAX_FONT_SCALE : MAX_FONT_SCALE}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value === '' ? null : clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -10 } });
