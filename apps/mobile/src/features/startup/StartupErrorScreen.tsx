import HardDrive from 'lucide-react-native/icons/hard-drive';
import { View } from 'react-native';
import type { Device } from '../../adapters/device';
import { EmptyState } from '../../ui/EmptyState';
import { useTheme } from '../../ui/theme';

/** Shown when the phone's storage cannot be read. Nothing is written until it can. */
export function StartupErrorScreen({ device, onRetry }: { device: Device; onRetry: () => void }) {
  const { colors } = useTheme();
  return (
    <View onLayout={() => device.hideSplashScreen()} style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon={HardDrive}
        title="Can’t open your garage"
        message="This phone’s storage didn’t answer. Check that it has free space, then try again."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </View>
  );
}
