import { THUMBNAIL_ASPECT_RATIO, type Size } from '@carspotting/domain/photoEdits';
import { useWindowDimensions } from 'react-native';

const MAX_ASPECT_RATIO = 2.2;
const MAX_WINDOW_HEIGHT_FRACTION = 0.58;

/** Returns the area for photos below the status bar. It follows the cover's shape, short of a panorama's or a tall one's. */
export function useHeroSize(coverAspectRatio = THUMBNAIL_ASPECT_RATIO): Size {
  const { width, height } = useWindowDimensions();
  const coverHeight = width / Math.min(coverAspectRatio, MAX_ASPECT_RATIO);
  return { width, height: Math.min(coverHeight, height * MAX_WINDOW_HEIGHT_FRACTION) };
}
