import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api/apiError';
import { useConnectionStatus } from '../../../services/useConnectionStatus';
import { Notice } from '../../../ui/Notice';
import { Skeleton, SkeletonBlock } from '../../../ui/Skeleton';
import { TextButton } from '../../../ui/TextButton';
import { radii } from '../../../ui/theme';

export function DetailBlocks() {
  return (
    <View style={styles.blocks}>
      <SkeletonBlock height={92} radius={radii.panel} />
      <View style={styles.owner}>
        <SkeletonBlock width={40} height={40} radius={radii.pill} />
        <SkeletonBlock width={140} height={14} />
      </View>
      <SkeletonBlock height={12} />
      <SkeletonBlock width="60%" height={12} />
    </View>
  );
}

/** Stands in for the fields that a list's summary lacks, while they load or after that has failed. */
export function PendingDetails({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  // Offline, the banner above already gives the reason.
  const isOffline = useConnectionStatus() === 'offline';
  if (error) {
    return (
      <Notice
        icon={TrafficCone}
        title="Couldn’t load the rest of this spot"
        message={isOffline ? undefined : getErrorMessage(error)}
      >
        <TextButton label="Retry" icon={RotateCw} onPress={onRetry} />
      </Notice>
    );
  }
  return (
    <Skeleton>
      <DetailBlocks />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 14 },
  owner: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
