import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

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
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value === '' ? null : clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -10 } });
