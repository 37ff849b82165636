import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { formatCarName } from '../../components/formatCarName';
import { SaveButton } from '../../components/likes/SaveButton';
import { SeenBeforeLink } from '../../components/SeenBeforeLink';
import { useViewerId } from '../../services/session/sessionHooks';
import { useRefresh } from '../../services/useRefresh';
import { RefreshControl } from '../../ui/RefreshControl';
import { createStylesHook, spacing } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useTextScaledWidth';
import { CardButton } from './CardButton';
import { DeletionOverlay } from './DeletionOverlay';
import { hasReactionState, type DisplayedSpot } from './displayedSpot';
import { SpotHero } from './hero/SpotHero';
import { SpotTopBar, TOP_BAR_HEIGHT } from './hero/SpotTopBar';
import { useHeroSize } from './hero/useHeroSize';
import { CarOfDayVote } from './sections/CarOfDayVote';
import { CommentsPreview } from './sections/CommentsPreview';
import { CorrectionCredits } from './sections/CorrectionCredits';
import { HiddenLocationNotice } from './sections/HiddenLocationNotice';
import { OpenCorrections } from './sections/OpenCorrections';
import { OwnerRow } from './sections/OwnerRow';
import { PendingDetails } from './sections/PendingDetails';
import { SpotBadges, useCanFitBadgesOnPhoto } from './sections/SpotBadges';
import { SpotCardRow } from './sections/SpotCardRow';
import { SpotFacts } from './sections/SpotFacts';
import { SpotHeadline } from './sections/SpotHeadline';
import { SpotSpecs } from './sections/SpotSpecs';
import { SpotStory } from './sections/SpotStory';
import { SuggestCorrectionButton } from './sections/SuggestCorrectionButton';
import { UploadNotice } from './sections/UploadNotice';
import { VisibilityNotice } from './sections/VisibilityNotice';
import { ShareSpotButton } from './ShareSpotButton';
import { SpotActionBar } from './SpotActionBar';
import { SpotMenu } from './SpotMenu';
import type { SpotDetail } from './useSpotDetail';

const MAX_TOP_BAR_TITLE_LENGTH = 18;

/** Leaves out the brand when it would push the model out of the top bar. */
function formatTopBarTitle(spot: DisplayedSpot, hasLargeText: boolean): string {
  const carName = formatCarName(spot);
  return hasLargeText || carName.length > MAX_TOP_BAR_TITLE_LENGTH ? (spot.modelName ?? spot.brandName) : carName;
}

interface SpotDetailContentProps extends SpotDetail {
  spot: DisplayedSpot;
  isDeleting: boolean;
  onDelete: () => void;
}

/** Draws queued, summarised and published spots with one tree, so that a change between them remounts nothing. */
export function SpotDetailContent(props: SpotDetailContentProps) {
  const { spot, queuedSpot, publishedSpot, error, refetch, isDeleting, onDelete } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const heroSize = useHeroSize(spot.photos);
  const canFitBadgesOnPhoto = useCanFitBadgesOnPhoto(spot);
  const hasLargeText = useHasLargeText();
  const { refresh, isRefreshing } = useRefresh(async () => (queuedSpot ? undefined : refetch()));
  const [isOverPhoto, setIsOverPhoto] = useState(true);
  const isOwner = useViewerId() === spot.ownerId;
  const reactionSpot = hasReactionState(spot) ? spot : undefined;

  return (
    <View style={styles.screen}>
      <ScrollView
        // Also applies to the sheets inside: without it, the first tap on Send only closes the keyboard.
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={(event) => setIsOverPhoto(event.nativeEvent.contentOffset.y < heroSize.height - TOP_BAR_HEIGHT)}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} progressViewOffset={insets.top} onRefresh={refresh} />
        }
        contentContainerStyle={{ paddingBottom: (reactionSpot ? 0 : insets.bottom) + spacing.screenMargin }}
      >
        <SpotHero photos={spot.photos} reactionSpot={reactionSpot}>
          {canFitBadgesOnPhoto && <SpotBadges spot={spot} />}
        </SpotHero>
        <View style={styles.banner}>
          <ConnectionBanner />
        </View>
        <View style={styles.sections}>
          <SpotHeadline spot={spot} />
          {!canFitBadgesOnPhoto && <SpotBadges spot={spot} />}
          {queuedSpot && <UploadNotice queuedSpot={queuedSpot} />}
          <VisibilityNotice spot={spot} />
          {publishedSpot && !queuedSpot && <HiddenLocationNotice spot={publishedSpot} />}
          {queuedSpot || publishedSpot ? <SpotSpecs spot={spot} /> : <PendingDetails error={error} onRetry={refetch} />}
          {publishedSpot && <CorrectionCredits credits={publishedSpot.correctionCredits} />}
          {spot.owner && <OwnerRow owner={spot.owner} followStatus={publishedSpot?.ownerFollowStatus} />}
          <SpotStory spot={spot} />
          {publishedSpot && <SpotCardRow spot={publishedSpot} isOwner={isOwner} />}
          {publishedSpot && <CarOfDayVote spot={publishedSpot} />}
          <SpotFacts spot={spot} isOwner={isOwner} />
          {spot.plate && <SeenBeforeLink spotId={spot.id} plate={spot.plate} />}
          {publishedSpot?.isPublic && <OpenCorrections spotId={spot.id} />}
          {publishedSpot && (
            <CommentsPreview spot={publishedSpot}>
              {publishedSpot.isPublic && !isOwner && <SuggestCorrectionButton spot={publishedSpot} />}
            </CommentsPreview>
          )}
        </View>
      </ScrollView>
      {reactionSpot && (
        <SpotActionBar spot={reactionSpot} commentCount={spot.commentCount}>
          {!isOwner && <SaveButton spot={reactionSpot} />}
          {isOwner && publishedSpot && <CardButton spot={publishedSpot} />}
        </SpotActionBar>
      )}
      <SpotTopBar title={formatTopBarTitle(spot, hasLargeText)} isOverPhoto={isOverPhoto}>
        {publishedSpot && <ShareSpotButton spot={publishedSpot} isOverPhoto={isOverPhoto} />}
        <SpotMenu
          spot={spot}
          isOwner={isOwner}
          isQueued={queuedSpot !== undefined}
          isPublished={queuedSpot?.isPublished ?? true}
          isOverPhoto={isOverPhoto}
          onDelete={onDelete}
        />
      </SpotTopBar>
      {isDeleting && <DeletionOverlay />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { paddingVertical: 7 },
  sections: { paddingHorizontal: spacing.screenMargin, gap: 14 },
}));
