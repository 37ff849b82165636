import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '../ServicesContext';
import type { ReactionState } from './reactionRows';
import type { ReactionSpot } from './spotReactions';

/** Returns the current like and save state of `spot`, however old its page is. Other spots cause no render. */
export function useSpotReactions(spot: ReactionSpot): ReactionState {
  const { reactions } = useAccount();
  const subscribe = useCallback(
    (listener: () => void) => reactions.subscribeToSpot(spot.id, listener),
    [reactions, spot.id],
  );
  return {
    isLiked: useSyncExternalStore(subscribe, () => reactions.getState(spot).isLiked),
    likeCount: useSyncExternalStore(subscribe, () => reactions.getState(spot).likeCount),
    isSaved: useSyncExternalStore(subscribe, () => reactions.getState(spot).isSaved),
  };
}
