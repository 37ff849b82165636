import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../services/ServicesContext';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';

const MESSAGES = {
  denied: 'Location access is off. Allow it in Settings to use where you are now.',
  unavailable: 'We couldn’t find where you are. Is location turned on?',
};

interface PositionNoticeProps {
  status: keyof typeof MESSAGES;
  onRetry: () => void;
  onOpenMap: () => void;
}

/** Explains below the Location row why there is no current position. */
export function PositionNotice({ status, onRetry, onOpenMap }: PositionNoticeProps) {
  const { device } = useAdapters();
  return (
    <View aria-live="polite">
      <Text variant="caption">{MESSAGES[status]}</Text>
      <View style={styles.actions}>
        {status === 'denied' ? (
          <TextButton label="Open Settings" onPress={() => void device.openSettings()} />
        ) : (
          <TextButton label="Try again" onPress={onRetry} />
        )}
        <TextButton label="Drop a pin" onPress={onOpenMap} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 } });
