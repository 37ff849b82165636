import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

/** The placeholder is the only visible label, and it cannot wrap. */
const MAX_FONT_SCALE = 1.4;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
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
      icon={Search}
      placeholder={props.label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value === '' ? null : clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -10 } });
