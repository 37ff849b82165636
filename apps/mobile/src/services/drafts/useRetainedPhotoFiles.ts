import { useEffect } from 'react';
import type { DraftPhoto } from '../../storage/spotDraft';
import { useAccount } from '../ServicesContext';

/** Keeps the files of `photos` while the component shows them, also when their spot is published meanwhile. */
export function useRetainedPhotoFiles(photos: DraftPhoto[]): void {
  const { photoFileCleaner } = useAccount();
  useEffect(() => photoFileCleaner.retainFiles(photos), [photoFileCleaner, photos]);
}
