import type { Spot } from '../api/types';
import { useAdapters } from '../services/ServicesContext';
import { useViewerId } from '../services/session/sessionHooks';

type SharedSpot = Pick<Spot, 'ownerId' | 'ownerHandle' | 'isPublic' | 'hidden' | 'isRemoved'>;

function describeAudience(spot: SharedSpot, isOwner: boolean): string {
  if (spot.hidden || spot.isRemoved) return 'Only you can open this link';
  return `Only ${isOwner ? 'your followers' : `followers of @${spot.ownerHandle}`} can open this link`;
}

/** Returns the function that says who can open the link of a non-public spot, and resolves to whether to share it. */
export function useShareConfirmation(): (spot: SharedSpot) => Promise<boolean> {
  const { dialogs } = useAdapters();
  const viewerId = useViewerId();

  return async function confirmShare(spot) {
    if (spot.isPublic) return true;
    return dialogs.requestConfirmation({
      title: describeAudience(spot, spot.ownerId === viewerId),
      message: 'This spot isn’t public. Everyone else sees “Not available”.',
      confirmLabel: 'Share anyway',
    });
  };
}
