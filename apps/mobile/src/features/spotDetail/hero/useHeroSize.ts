import { THUMBNAIL_ASPECT_RATIO, type Size } from '@carspotting/domain/photoEdits';
import { useWindowDimensions } from 'react-native';
import type { DisplayedPhoto } from '../displayedSpot';

const MAX_SINGLE_PHOTO_ASPECT_RATIO = 3.6;
/** Lower, because the other photos have to fit the cover's height. */
const MAX_CAROUSEL_ASPECT_RATIO = 2.2;
const MAX_WINDOW_HEIGHT_FRACTION = 0.58;
/** Moves the photo below most of the top bar, whose buttons would otherwise cover the car's roof. */
export const PHOTO_TOP_MARGIN = 32;

/** Returns the area for photos below the status bar. It follows the cover's shape, short of a panorama's or a tall one's. */
export function useHeroSize(photos: DisplayedPhoto[]): Size {
  const { width, height } = useWindowDimensions();
  const coverAspectRatio = photos[0]?.aspectRatio ?? THUMBNAIL_ASPECT_RATIO;
  const maxAspectRatio = photos.length > 1 ? MAX_CAROUSEL_ASPECT_RATIO : MAX_SINGLE_PHOTO_ASPECT_RATIO;
  const coverHeight = width / Math.min(coverAspectRatio, maxAspectRatio);
  return { width, height: Math.min(coverHeight + PHOTO_TOP_MARGIN, height * MAX_WINDOW_HEIGHT_FRACTION) };
}
