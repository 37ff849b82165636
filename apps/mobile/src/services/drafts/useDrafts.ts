import { useMemo } from 'react';
import type { SpotDraft } from '../../storage/spotDraft';
import { useAccount } from '../ServicesContext';
import { useObservable } from '../useObservable';

/** Returns the account's drafts, the most recently changed first. */
export function useDrafts(): SpotDraft[] {
  const drafts = useObservable(useAccount().store.drafts);
  return useMemo(() => [...drafts].sort((first, second) => second.updatedAt - first.updatedAt), [drafts]);
}
