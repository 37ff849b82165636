import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isNotFoundError } from '../../api/apiError';
import { BackHeader } from '../../components/BackHeader';
import { NotAvailableState } from '../../components/NotAvailableState';
import { PlaceholderScrollView } from '../../components/PlaceholderScrollView';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii } from '../../ui/theme';
import { PageRoleContext } from './pager/pageRole';
import { DetailBlocks } from './sections/PendingDetails';

/** The screen while no data of the spot is cached: loading, failed or not available. */
export function SpotDetailPlaceholder({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const isStandalone = use(PageRoleContext) === 'standalone';

  function renderState(): ReactNode {
    if (isNotFoundError(error)) return <NotAvailableState />;
    if (error) return <RetryState title="Couldn’t load this spot" error={error} onRetry={onRetry} />;
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock aspectRatio={THUMBNAIL_ASPECT_RATIO} radius={radii.panel} />
        <SkeletonBlock width={100} height={12} />
        <SkeletonBlock width="65%" height={32} />
        <DetailBlocks />
      </Skeleton>
    );
  }

  return (
    <Screen>
      <BackHeader title={isStandalone ? 'Spot' : ''} />
      <PlaceholderScrollView>{renderState()}</PlaceholderScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: 14 } });
