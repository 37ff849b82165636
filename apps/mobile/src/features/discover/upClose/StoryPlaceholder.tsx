import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isNotFoundError } from '../../../api/apiError';
import { BackHeader } from '../../../components/BackHeader';
import { NotAvailableState } from '../../../components/NotAvailableState';
import { PlaceholderScrollView } from '../../../components/PlaceholderScrollView';
import { RetryState } from '../../../components/RetryState';
import { Screen } from '../../../components/Screen';
import { IconButton } from '../../../ui/IconButton';
import { Skeleton, SkeletonBlock } from '../../../ui/Skeleton';
import { spacing } from '../../../ui/theme';

interface StoryPlaceholderProps {
  error: Error | null;
  onRetry: () => unknown;
  /** Undefined for the last story. */
  onSkip: (() => void) | undefined;
}

function StorySkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.photo}>
        <SkeletonBlock aspectRatio={THUMBNAIL_ASPECT_RATIO} radius={0} />
      </View>
      <View style={styles.texts}>
        <SkeletonBlock width="25%" height={10} />
        <SkeletonBlock width="55%" height={26} />
        <SkeletonBlock width="85%" height={14} />
      </View>
    </Skeleton>
  );
}

/** A story that is loading, has failed to load or is no longer available. */
export function StoryPlaceholder({ error, onRetry, onSkip }: StoryPlaceholderProps) {
  function renderContent(): ReactNode {
    if (isNotFoundError(error)) return <NotAvailableState subject="story" />;
    return error ? <RetryState title="Couldn’t load this story" error={error} onRetry={onRetry} /> : <StorySkeleton />;
  }

  return (
    <Screen>
      <BackHeader title="Up close">
        {onSkip && <IconButton icon={SkipForward} label="Next story" onPress={onSkip} />}
      </BackHeader>
      <PlaceholderScrollView>{renderContent()}</PlaceholderScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1 },
  photo: { flex: 1, marginHorizontal: -spacing.screenMargin, justifyContent: 'center' },
  texts: { paddingVertical: 16, gap: 10 },
});
