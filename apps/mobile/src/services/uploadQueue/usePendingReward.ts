import { useState } from 'react';
import type { RewardRecord } from '../../storage/durableRecords';
import { useAccount } from '../ServicesContext';
import { useObservable } from '../useObservable';
import { PENDING_REWARD_ROW_ID } from './spotPublisher';

export interface PendingReward extends RewardRecord {
  dismiss: () => void;
}

/** Returns the reward of the most recently published spot until it is dismissed, also after a restart. */
export function usePendingReward(): PendingReward | null {
  const { store } = useAccount();
  const [record] = useObservable(store.rewards);
  // Hides the reward at once, also when the dismissal cannot be saved.
  const [dismissedSpotId, setDismissedSpotId] = useState<string | null>(null);
  if (!record || record.spot.id === dismissedSpotId) return null;

  const dismiss = () => {
    setDismissedSpotId(record.spot.id);
    store
      .write(() => {
        if (store.rewards.getRow(PENDING_REWARD_ROW_ID) === record) store.rewards.deleteRow(PENDING_REWARD_ROW_ID);
      })
      .catch(() => undefined);
  };
  return { ...record, dismiss };
}
