import { useCallback, useMemo, useState } from 'react';
import type { RewardRecord } from '../../storage/durableRecords';
import { useAccount } from '../ServicesContext';
import { useObservable } from '../useObservable';

export interface PendingRewards {
  /** In the order of publication. */
  rewards: RewardRecord[];
  dismissRewards: (spotIds: string[]) => void;
}

/** Returns the reward of each published spot until it is dismissed, also after a restart. */
export function usePendingRewards(): PendingRewards {
  const { store } = useAccount();
  const records = useObservable(store.rewards);
  // Hides a reward at once, also when its dismissal cannot be saved.
  const [dismissedSpotIds, setDismissedSpotIds] = useState<string[]>([]);
  const rewards = useMemo(
    () => records.filter(({ spot }) => !dismissedSpotIds.includes(spot.id)),
    [records, dismissedSpotIds],
  );

  const dismissRewards = useCallback(
    (spotIds: string[]) => {
      setDismissedSpotIds((earlierSpotIds) => [...earlierSpotIds, ...spotIds]);
      store.write(() => spotIds.forEach((spotId) => store.rewards.deleteRow(spotId))).catch(() => undefined);
    },
    [store],
  );
  return { rewards, dismissRewards };
}
