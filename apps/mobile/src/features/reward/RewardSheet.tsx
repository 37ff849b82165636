import { useEffect, useState } from 'react';
import type { RootStackParamList } from '../../navigation/routes';
import { useAdapters } from '../../services/ServicesContext';
import { usePendingRewards } from '../../services/uploadQueue/usePendingRewards';
import { useQueuedSpots } from '../../services/uploadQueue/useQueuedSpots';
import { useIsAnyModalOpen } from '../../ui/openModals';
import { Sheet } from '../../ui/Sheet';
import { RewardActions } from './RewardActions';
import { RewardDetails } from './RewardDetails';
import { summarizeRewards } from './rewardSummary';

/** On any other route, such as a form, the reward waits. */
const INTERRUPTIBLE_ROUTE_NAMES: string[] = [
  'Tabs',
  'SpotDetail',
  'GarageSpots',
] satisfies (keyof RootStackParamList)[];
/** Longer than a screen's or a modal's closing transition, during which iOS presents nothing. */
const PRESENTATION_DELAY_MS = 600;

/** Shows the HP of every spot published since it last closed, once the queue is idle and nothing else is open. */
export function RewardSheet({ routeName = '' }: { routeName?: string }) {
  const { haptics } = useAdapters();
  const { rewards, dismissRewards } = usePendingRewards();
  const isUploading = useQueuedSpots().some(({ status }) => status === 'uploading');
  const isAnyModalOpen = useIsAnyModalOpen();
  const [isVisible, setIsVisible] = useState(false);
  // Outlives the dismissal, so that the closing sheet keeps its content.
  const [displayedRewards, setDisplayedRewards] = useState(rewards);
  if (isVisible && rewards.length > 0 && rewards !== displayedRewards) setDisplayedRewards(rewards);

  const canPresent =
    rewards.length > 0 && !isUploading && !isAnyModalOpen && INTERRUPTIBLE_ROUTE_NAMES.includes(routeName);
  useEffect(() => {
    if (!canPresent) return;
    const timer = setTimeout(() => {
      setIsVisible(true);
      haptics.playFeedback('success');
    }, PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPresent, haptics]);

  function closeSheet(): void {
    setIsVisible(false);
    dismissRewards(displayedRewards.map(({ spot }) => spot.id));
  }

  return (
    <Sheet accessibilityLabel="Reward" isVisible={isVisible} onRequestClose={closeSheet}>
      <RewardDetails summary={summarizeRewards(displayedRewards)} />
      <RewardActions spots={displayedRewards.map(({ spot }) => spot)} onClose={closeSheet} />
    </Sheet>
  );
}
