import type { SpotSummary } from '../../api/types';
import type { JsonObject } from '../cache/cachedObjects';
import { updateCachedObjects } from '../cache/cacheUpdates';
import type { Account } from '../session/account';

function applyVote(object: JsonObject, votedSpot: SpotSummary | null): JsonObject {
  if ('votedSpot' in object) return { ...object, votedSpot };
  if (object.carOfDayVote !== 'available' && object.carOfDayVote !== 'cast') return object;
  return { ...object, carOfDayVote: object.id === votedSpot?.id ? 'cast' : 'available' };
}

/** Casts or moves today's vote, or withdraws it when `spot` is null, and updates every cached ballot and spot. */
export async function setCarOfDayVote({ api, queryClient }: Account, spot: SpotSummary | null): Promise<void> {
  if (spot) await api.PUT('/v1/car-of-day/vote', { body: { spotId: spot.id } });
  else await api.DELETE('/v1/car-of-day/vote');

  updateCachedObjects(queryClient, (object) => applyVote(object, spot));
  // A response that was requested before the vote would restore the previous one.
  void queryClient.refetchQueries({ fetchStatus: 'fetching' });
}
