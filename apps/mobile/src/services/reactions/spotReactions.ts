import type { DurableStore } from '../../storage/durableStore';
import type { RequestQueue } from '../requestQueue';
import type { ReactionRows, ReactionState } from './reactionRows';

const LIKE_KEY_PREFIX = 'like:';

/** A spot from any response. Its own state is used only while the spot has no row. */
export type ReactionSpot = ReactionState & { id: string };

export interface SpotReactions {
  /** Returns the confirmed state with the queued like applied, so a like that the API refuses reverts by itself. */
  getState(spot: ReactionSpot): ReactionState;
  subscribeToSpot(spotId: string, listener: () => void): () => void;
  /** Queues the like or its removal. Rejects when that cannot be saved. */
  setLiked(spot: ReactionSpot, isLiked: boolean): Promise<void>;
  /** Call it once the API has accepted the save or its removal. */
  confirmSaved(spot: ReactionSpot, isSaved: boolean): void;
}

interface ReactionResources {
  store: DurableStore;
  requestQueue: RequestQueue;
}

function applyLike(state: ReactionState, isLiked: boolean): ReactionState {
  return { isLiked, likeCount: state.likeCount + Number(isLiked) - Number(state.isLiked), isSaved: state.isSaved };
}

export function createSpotReactions(rows: ReactionRows, resources: ReactionResources): SpotReactions {
  const { store, requestQueue } = resources;
  const getConfirmedState = (spot: ReactionSpot) => rows.getRow(spot.id) ?? spot;

  requestQueue.subscribeToSettlements(({ key, method }, isAccepted) => {
    if (!key.startsWith(LIKE_KEY_PREFIX)) return;
    const spotId = key.slice(LIKE_KEY_PREFIX.length);
    const row = rows.getRow(spotId);
    if (isAccepted && row) rows.setRow(spotId, applyLike(row, method === 'PUT'));
  });

  return {
    getState(spot) {
      const state = getConfirmedState(spot);
      const queuedLike = store.queuedRequests.getRow(`${LIKE_KEY_PREFIX}${spot.id}`);
      return applyLike(state, queuedLike ? queuedLike.method === 'PUT' : state.isLiked);
    },
    subscribeToSpot(spotId, listener) {
      const unsubscribeFunctions = [rows.subscribeToRow(spotId, listener), store.queuedRequests.subscribe(listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    setLiked(spot, isLiked) {
      if (!rows.getRow(spot.id)) rows.setRow(spot.id, spot);
      return requestQueue.enqueueRequest({
        key: `${LIKE_KEY_PREFIX}${spot.id}`,
        method: isLiked ? 'PUT' : 'DELETE',
        path: `/v1/spots/${spot.id}/like`,
      });
    },
    confirmSaved: (spot, isSaved) => rows.setRow(spot.id, { ...getConfirmedState(spot), isSaved }),
  };
}
