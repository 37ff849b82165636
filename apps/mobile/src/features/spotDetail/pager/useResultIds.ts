import { useState } from 'react';

/** Appends the ids that follow the last known one in `resultIds`. Returns `knownIds` itself when there are none. */
function appendLaterIds(knownIds: string[], resultIds: string[]): string[] {
  const knownIdSet = new Set(knownIds);
  const lastKnownIndex = resultIds.map((id) => knownIdSet.has(id)).lastIndexOf(true);
  const laterIds = lastKnownIndex === -1 ? [] : resultIds.slice(lastKnownIndex + 1);
  return laterIds.length === 0 ? knownIds : [...knownIds, ...laterIds];
}

/** The pager's ids. They only grow at the end, so that a refetch or a removal never moves the shown page. */
export function useResultIds(initialSpotId: string, results: { id: string }[] = []): string[] {
  const resultIds = results.map((spot) => spot.id);
  const [knownIds, setKnownIds] = useState(resultIds.includes(initialSpotId) ? resultIds : [initialSpotId]);
  const spotIds = appendLaterIds(knownIds, resultIds);
  if (spotIds !== knownIds) setKnownIds(spotIds);
  return spotIds;
}
