import type { LucideIcon } from 'lucide-react-native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/apiError';
import { Icon } from '../../../ui/Icon';
import { Skeleton } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { createStylesHook, radii } from '../../../ui/theme';
import { StackCardBlocks } from './StackCardBlocks';
import type { SpotStack } from './useSpotStack';

interface StackMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** `TextButton`s. */
  children: ReactNode;
}

function StackMessage({ icon, title, message, children }: StackMessageProps) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.panel}>
      <View style={styles.disc}>
        <Icon icon={icon} size={28} color="accentText" />
      </View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** What shows when no card is left: the next cards loading or failed, or the end of the stack. */
export function StackEnd({ stack }: { stack: SpotStack }) {
  const undoButton = stack.lastReadSpot && <TextButton label="Undo" icon={Undo2} onPress={stack.undoRead} />;

  if (stack.hasMoreSpots && stack.refillError) {
    return (
      <StackMessage icon={CloudOff} title="Couldn’t load more spots" message={getErrorMessage(stack.refillError)}>
        <TextButton label="Retry" icon={RotateCw} onPress={stack.refillStack} />
        {undoButton}
      </StackMessage>
    );
  }
  if (stack.hasMoreSpots) {
    return (
      <Skeleton>
        <StackCardBlocks />
      </Skeleton>
    );
  }
  return (
    <StackMessage icon={CheckCheck} title="You’re all caught up" message="New spots land here as people post.">
      {undoButton}
    </StackMessage>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { padding: 24, alignItems: 'center', gap: 2, borderRadius: radii.sheet, backgroundColor: colors.surface },
  disc: { marginBottom: 8, padding: 14, borderRadius: radii.pill, backgroundColor: colors.accentSurface },
  actions: { flexDirection: 'row', gap: 24 },
}));
