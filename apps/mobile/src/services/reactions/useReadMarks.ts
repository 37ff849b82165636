import { useCallback } from 'react';
import { getErrorMessage } from '../../api/apiError';
import { useToast } from '../../ui/Toast';
import { useAccount } from '../ServicesContext';
import { useObservable } from '../useObservable';

/** Returns the ids of the spots marked read on this phone, whether the mark is still queued or has been sent. */
export function useReadSpotIds(): ReadonlySet<string> {
  return useObservable(useAccount().readMarks);
}

/** Returns the function that queues a read mark or its removal. It shows a toast when the queue cannot be saved. */
export function useSetRead(): (spotId: string, isRead: boolean) => void {
  const { readMarks } = useAccount();
  const showToast = useToast();
  return useCallback(
    (spotId, isRead) => {
      readMarks.setRead(spotId, isRead).catch((error) => showToast(getErrorMessage(error)));
    },
    [readMarks, showToast],
  );
}
