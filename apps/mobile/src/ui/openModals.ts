import { useEffect, useSyncExternalStore } from 'react';

let openModalCount = 0;
const listeners = new Set<() => void>();

function changeOpenModalCount(change: 1 | -1): void {
  openModalCount += change;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts the caller's `Modal` as open while `isOpen` is true. */
export function useModalRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    changeOpenModalCount(1);
    return () => changeOpenModalCount(-1);
  }, [isOpen]);
}

/** A sheet that opens without a user action waits for false: iOS shows one modal at a time. */
export function useIsAnyModalOpen(): boolean {
  return useSyncExternalStore(subscribe, () => openModalCount > 0);
}
