import { useEffect, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const openModalIds = new Set<symbol>();
const listeners = new Set<() => void>();

function notifyListeners(): void {
  listeners.forEach((listener) => listener());
}

function subscribeToModals(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts a modal as open until the returned function is called. A second call of that function has no effect. */
export function registerModal(): () => void {
  const modalId = Symbol();
  openModalIds.add(modalId);
  notifyListeners();
  return () => {
    openModalIds.delete(modalId);
    notifyListeners();
  };
}

/** Counts the caller's `Modal` as open while `isOpen` is true, and closes the keyboard of the screen below it. */
export function useModalRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return registerModal();
  }, [isOpen]);
}

/** A sheet that opens without a user action waits for false: iOS shows one modal at a time. */
export function useIsAnyModalOpen(): boolean {
  return useSyncExternalStore(subscribeToModals, () => openModalIds.size > 0);
}
