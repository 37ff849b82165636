import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { getErrorMessage } from '../../api/apiError';
import { Notice } from '../../ui/Notice';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { TextButton } from '../../ui/TextButton';
import { radii } from '../../ui/theme';

const TYPICAL_PANEL_HEIGHT = 100;

export function CardReasonsPlaceholder({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  if (error) {
    return (
      <Notice icon={TrafficCone} title="Couldn’t load the details" message={getErrorMessage(error)}>
        <TextButton label="Retry" icon={RotateCw} onPress={onRetry} />
      </Notice>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={TYPICAL_PANEL_HEIGHT} radius={radii.panel} />
    </Skeleton>
  );
}
