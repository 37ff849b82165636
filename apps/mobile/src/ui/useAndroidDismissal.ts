import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** Calls `onDismiss` when `isPresented` turns false, on Android, whose `Modal` has no `onDismiss` event. */
export function useAndroidDismissal(isPresented: boolean, onDismiss?: () => void): void {
  const wasPresented = useRef(isPresented);
  useEffect(() => {
    if (Platform.OS === 'android' && wasPresented.current && !isPresented) onDismiss?.();
    wasPresented.current = isPresented;
  }, [isPresented, onDismiss]);
}
