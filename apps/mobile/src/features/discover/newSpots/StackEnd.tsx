import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/apiError';
import { Icon } from '../../../ui/Icon';
import { Notice } from '../../../ui/Notice';
import { Skeleton, SkeletonBlock } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { createStylesHook, radii } from '../../../ui/theme';
import type { SpotStack } from './useSpotStack';

/** What shows when no card is left: the next cards loading or failed, or the end of the stack. */
export function StackEnd({ stack }: { stack: SpotStack }) {
  const styles = useStyles();
  const undoButton = stack.lastReadSpot && <TextButton label="Undo" icon={Undo2} onPress={stack.undoRead} />;

  if (stack.hasMoreSpots && stack.refillError) {
    return (
      <Notice icon={CloudOff} title="Couldn’t load more spots" message={getErrorMessage(stack.refillError)}>
        <TextButton label="Retry" onPress={stack.refillStack} />
        {undoButton}
      </Notice>
    );
  }
  if (stack.hasMoreSpots) {
    return (
      <Skeleton>
        <SkeletonBlock aspectRatio={1.1} radius={radii.sheet} />
      </Skeleton>
    );
  }
  return (
    <View aria-live="polite" style={styles.panel}>
      <View style={styles.disc}>
        <Icon icon={CheckCheck} size={28} color="accentText" />
      </View>
      <Text variant="heading" align="center">
        You’re all caught up
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        New spots land here as people post them.
      </Text>
      {undoButton}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { padding: 24, alignItems: 'center', gap: 2, borderRadius: radii.sheet, backgroundColor: colors.surface },
  disc: { marginBottom: 8, padding: 14, borderRadius: radii.pill, backgroundColor: colors.accentSurface },
}));
