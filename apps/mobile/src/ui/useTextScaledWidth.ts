import { useWindowDimensions } from 'react-native';

/** Returns the window's width divided by the system's text scale: 390 points at 200% text fit as much as 195 at 100%. */
export function useTextScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
