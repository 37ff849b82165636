import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { SpotSummary } from '../../../api/types';
import { useReadSpotIds, useSetRead } from '../../../services/reactions/useReadMarks';
import { useAccount, useAdapters } from '../../../services/ServicesContext';
import { fetchMoreNewSpots, type NewSpots } from './newSpotsRequests';

const REFILL_THRESHOLD = 5;

export interface SpotStack {
  /** The top card first. */
  unreadSpots: SpotSummary[];
  /** The spot that `undoRead` restores. */
  lastReadSpot: SpotSummary | undefined;
  /** Includes the spots that are not loaded yet. */
  unreadCount: number;
  /** Whether the server has spots that are not loaded yet. */
  hasMoreSpots: boolean;
  refillError: Error | null;
  refillStack: () => void;
  markRead: (spotId: string) => void;
  undoRead: () => void;
}

/**
 * Keeps the top card on top when a refetch changes the order. The returned function moves a spot to the top as soon as
 * it is in `spots`, which an undone spot is only after the queue's earlier writes have been saved.
 */
function useStableOrder(spots: SpotSummary[]): [SpotSummary[], (spotId: string) => void] {
  const [topSpotId, setTopSpotId] = useState<string>();
  const [requestedSpotId, setRequestedSpotId] = useState<string>();
  const requestedSpot = spots.find(({ id }) => id === requestedSpotId);
  const topSpot = requestedSpot ?? spots.find(({ id }) => id === topSpotId) ?? spots[0];
  if (requestedSpot) setRequestedSpotId(undefined);
  if (topSpot?.id !== topSpotId) setTopSpotId(topSpot?.id);
  return [topSpot ? [topSpot, ...spots.filter((spot) => spot !== topSpot)] : [], setRequestedSpotId];
}

export function useSpotStack(newSpots: NewSpots): SpotStack {
  const account = useAccount();
  const { haptics } = useAdapters();
  const readSpotIds = useReadSpotIds();
  const setRead = useSetRead();
  const [undoSpotIds, setUndoSpotIds] = useState<string[]>([]);
  const [unreadSpots, moveToTop] = useStableOrder(newSpots.spots.filter(({ id }) => !readSpotIds.has(id)));
  const lastReadSpot = newSpots.spots.find(({ id }) => id === undoSpotIds.at(-1) && readSpotIds.has(id));

  const loadedUnreadCount = unreadSpots.length;
  const unloadedCount = Math.max(newSpots.unreadCount - newSpots.spots.length, 0);
  const hasMoreSpots = unloadedCount > 0 || newSpots.isCountCapped;
  const refill = useMutation({ mutationFn: (loaded: NewSpots) => fetchMoreNewSpots(account, loaded) });
  const isRefillStarted = refill.isPending && refill.variables === newSpots;
  const startRefill = useEffectEvent(() => isRefillStarted || refill.mutate(newSpots));

  // Runs after each card, which also retries a failed refill.
  useEffect(() => {
    if (hasMoreSpots && loadedUnreadCount <= REFILL_THRESHOLD) startRefill();
  }, [hasMoreSpots, loadedUnreadCount, newSpots]);

  return {
    unreadSpots,
    lastReadSpot,
    unreadCount: loadedUnreadCount + unloadedCount,
    hasMoreSpots,
    refillError: refill.error,
    refillStack: () => refill.mutate(newSpots),
    markRead(spotId) {
      haptics.playFeedback('impact');
      setRead(spotId, true);
      setUndoSpotIds((spotIds) => [...spotIds.filter((id) => id !== spotId), spotId]);
    },
    undoRead() {
      if (!lastReadSpot) return;
      haptics.playFeedback('selection');
      setRead(lastReadSpot.id, false);
      moveToTop(lastReadSpot.id);
      setUndoSpotIds((spotIds) => spotIds.filter((id) => id !== lastReadSpot.id));
    },
  };
}
