import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { ParkingBayIllustration } from './ParkingBayIllustration';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface EmptyStateAction {
  label: string;
  icon?: LucideIcon;
  isBusy?: boolean;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

/** Fills the content area when it is empty, has failed to load or is not available. */
export function EmptyState({ icon, title, message, action, secondaryAction }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <ParkingBayIllustration icon={icon} />
      <Text role="heading" variant="figure" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: 16,
    paddingVertical: 32,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  title: { marginTop: 20 },
  message: { maxWidth: 290 },
  action: { marginTop: 14, width: '100%', maxWidth: 326 },
});
