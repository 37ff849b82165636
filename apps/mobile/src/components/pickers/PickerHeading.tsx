import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';

export function PickerHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 16, paddingBottom: 8 } });
