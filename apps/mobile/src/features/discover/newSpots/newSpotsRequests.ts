import { getData } from '../../../api/apiClient';
import type { Schemas } from '../../../api/types';
import type { Account } from '../../../services/session/account';
import { commitSectionUpdate, updateSections } from '../discoverQuery';

/** In the cache, `spots` and `unreadCount` still include the spots that were read after they were fetched. */
export type NewSpots = Schemas['NewSpots'];

/** The API accepts 200. The marks of earlier spots have been sent, which excludes them too. */
const MAX_EXCLUDED_ID_COUNT = 100;

function appendNewSpots(loaded: NewSpots, response: NewSpots, readCount: number): NewSpots {
  const addedSpots = response.spots.filter(({ id }) => !loaded.spots.some((spot) => spot.id === id));
  const spots = [...loaded.spots, ...addedSpots];
  if (addedSpots.length === 0) return { spots, unreadCount: spots.length, isCountCapped: false };
  // The response can already lack a spot that was read during the request.
  const unreadCount = Math.max(loaded.unreadCount, response.unreadCount + readCount, spots.length);
  return { spots, unreadCount, isCountCapped: response.isCountCapped };
}

/** Appends the spots that follow `loaded` to the cached stack, unless that was replaced during the request. */
export async function fetchMoreNewSpots(account: Account, loaded: NewSpots): Promise<void> {
  const { api, queryClient, requestQueue, readMarks } = account;
  await requestQueue.drain();
  const loadedIds = loaded.spots.map(({ id }) => id);
  const readCount = loadedIds.filter((id) => readMarks.getValue().has(id)).length;
  const excludeIds = loadedIds.slice(-MAX_EXCLUDED_ID_COUNT).join(',') || undefined;
  const response = await getData(api.GET('/v1/discover/new-spots', { params: { query: { excludeIds } } }));
  updateSections(queryClient, (section) =>
    section.type === 'newSpots' && section.spots === loaded.spots
      ? { ...section, ...appendNewSpots(loaded, response, readCount) }
      : section,
  );
}

/** Marks the spots published up to `readUntil` (server time), and caches those that remain. */
export async function markAllSpotsRead({ api, queryClient }: Account, readUntil: Date): Promise<void> {
  const body = { readUntil: readUntil.toISOString() };
  const remaining = await getData(api.POST('/v1/discover/new-spots/read', { body }));
  await commitSectionUpdate(queryClient, (section) =>
    section.type === 'newSpots' ? { ...section, ...remaining } : section,
  );
}
