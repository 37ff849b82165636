import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isNotFoundError } from '../../api/apiError';
import { BackHeader } from '../../components/BackHeader';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { NotAvailableState } from '../../components/NotAvailableState';
import { PlaceholderScrollView } from '../../components/PlaceholderScrollView';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { createStylesHook, darkTheme, spacing } from '../../ui/theme';
import { SpotTopBar } from './hero/SpotTopBar';
import { useHeroSize } from './hero/useHeroSize';
import { PageRoleContext } from './pager/pageRole';
import { DetailBlocks } from './sections/PendingDetails';

function SpotDetailSkeleton() {
  const styles = useStyles();
  const heroHeight = useHeroSize([]).height + useSafeAreaInsets().top;
  return (
    <View style={styles.screen}>
      <View style={[styles.hero, { height: heroHeight }]} />
      <View style={styles.banner}>
        <ConnectionBanner />
      </View>
      <Skeleton style={styles.sections}>
        <SkeletonBlock width={100} height={12} />
        <SkeletonBlock width="65%" height={32} />
        <DetailBlocks />
      </Skeleton>
      <SpotTopBar title="" isOverPhoto />
    </View>
  );
}

/** The screen while no data of the spot is cached: loading, failed or not available. */
export function SpotDetailPlaceholder({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const isStandalone = use(PageRoleContext) === 'standalone';
  if (!error) return <SpotDetailSkeleton />;
  return (
    <Screen>
      <BackHeader title={isStandalone ? 'Spot' : ''} />
      <PlaceholderScrollView>
        {isNotFoundError(error) ? (
          <NotAvailableState />
        ) : (
          <RetryState title="Couldn’t load this spot" error={error} onRetry={onRetry} />
        )}
      </PlaceholderScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  // Dark in both themes, as the status bar over a photo is light.
  hero: { backgroundColor: darkTheme.colors.surfaceRaised },
  banner: { paddingVertical: 9 },
  sections: { paddingHorizontal: spacing.screenMargin, gap: 14 },
}));
