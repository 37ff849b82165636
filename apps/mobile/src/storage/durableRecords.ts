import type { Spot, SpotReward } from '../api/types';
import type { SpotDraft } from './spotDraft';

/** Raise it, and migrate older content in `durableStore.ts`, when a record here or `SpotDraft` changes shape. */
export const DURABLE_FORMAT_VERSION = 1;

export interface QueuedSpotRecord {
  draft: SpotDraft;
  revision: number;
  /** True for an edit of a spot that the queue has already published. */
  isPublished?: boolean;
  uploadedPhotoIds: string[];
  /** Failed attempts since the last Save or Retry. */
  failureCount: number;
  /** A failed spot waits for the user. */
  isFailed: boolean;
  errorMessage: string | null;
}

/** An idempotent request without a body. */
export interface QueuedRequest {
  /** Names the state that the request sets, such as `like:<spotId>`. A later request with this key replaces it. */
  key: string;
  method: 'PUT' | 'DELETE';
  path: string;
}

export interface RewardRecord {
  spot: Spot;
  reward: SpotReward;
}
