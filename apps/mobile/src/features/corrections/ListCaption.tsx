import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';

/** The sentence above a list that says what to do with it. */
export function ListCaption({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" style={styles.caption}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ caption: { paddingBottom: 12 } });
