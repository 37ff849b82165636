import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isNotFoundError } from '../../api/apiError';
import type { Spot } from '../../api/types';
import { useMe } from '../../services/session/sessionHooks';
import { useSpot } from '../../services/spots/useSpot';
import { useQueuedSpot, type QueuedSpot } from '../../services/uploadQueue/useQueuedSpots';
import { convertPublishedSpot, convertQueuedDraft, type DisplayedSpot } from './displayedSpot';
import { findSpotPreview } from './spotPreview';

export interface SpotDetail {
  /** The queued spot, else the published one, else its summary from a cached list. */
  spot: DisplayedSpot | undefined;
  queuedSpot: QueuedSpot | undefined;
  publishedSpot: Spot | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function useSpotDetail(spotId: string): SpotDetail {
  const queryClient = useQueryClient();
  const me = useMe().data;
  const queuedSpot = useQueuedSpot(spotId);
  const query = useSpot(spotId);
  const draft = queuedSpot?.draft;
  const isMissing = isNotFoundError(query.error);
  const publishedSpot = draft || isMissing ? undefined : query.data;

  const spot = useMemo(() => {
    if (draft) return convertQueuedDraft(draft, me && { ...me, handle: me.handle ?? '' });
    if (publishedSpot) return convertPublishedSpot(publishedSpot);
    return isMissing ? undefined : findSpotPreview(queryClient, spotId);
  }, [draft, me, publishedSpot, isMissing, queryClient, spotId]);

  return { spot, queuedSpot, publishedSpot, error: query.error, refetch: query.refetch };
}
