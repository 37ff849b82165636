import { useWindowDimensions } from 'react-native';

/** Returns the window's width divided by the system's text scale: 390 points at 200% text fit as much as 195 at 100%. */
export function useTextScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

const MIN_INLINE_WIDTH = 240;

/** Returns true when the text is so large for the window that a row has no room for a control beside its sentence. */
export function useHasLargeText(): boolean {
  return useTextScaledWidth() < MIN_INLINE_WIDTH;
}
