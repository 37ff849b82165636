import { LIMITS } from '@carspotting/domain/limits';
import { useEffect, useRef, useState } from 'react';
import { pickPhotos, type PhotoAccessFailure, type PhotoSource } from '../../../components/photoSource/photoSources';
import { useAccount, useAdapters } from '../../../services/ServicesContext';
import { useMe } from '../../../services/session/sessionHooks';
import { formatCount } from '../../../ui/formatting';
import { useSpotForm } from '../spotFormStore';
import { coverPlates } from './automaticPlateCover';
import { importPhoto, type ImportResult } from './importPhoto';

export interface PhotoImport {
  addPhotos: (source: PhotoSource) => Promise<void>;
  accessFailure: PhotoAccessFailure | null;
  errorMessage: string | null;
}

function describeFailures(statuses: ImportResult['status'][]): string | null {
  if (statuses.includes('notStored')) return 'A photo couldn’t be stored on this phone. Is its storage full?';
  const undecodableCount = statuses.filter((status) => status === 'undecodable').length;
  if (undecodableCount === 0) return null;
  return `${formatCount(undecodableCount, 'file')} couldn’t be opened as a photo, so we left ${undecodableCount === 1 ? 'it' : 'them'} out.`;
}

/** Adds picked photos to the form one at a time, which bounds the memory that decoding takes. */
export function usePhotoImport(onPhotoAdded: (source: PhotoSource) => void): PhotoImport {
  const form = useSpotForm();
  const adapters = useAdapters();
  const { userId, photoFileCleaner } = useAccount();
  const isPlateCoverEnabled = useMe().data?.isPlateCoverEnabled;
  const [accessFailure, setAccessFailure] = useState<PhotoAccessFailure | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRunning = useRef(false);
  const isFormOpen = useRef(false);
  useEffect(() => {
    isFormOpen.current = true;
    return () => void (isFormOpen.current = false);
  }, []);

  async function importPhotos(uris: string[], source: PhotoSource): Promise<void> {
    const statuses: ImportResult['status'][] = [];
    form.updateState({ pendingPhotoCount: uris.length });
    for (const uri of uris) {
      if (!isFormOpen.current) return;
      const result = await importPhoto(adapters, userId, uri);
      statuses.push(result.status);
      if (result.status === 'imported') {
        // The photo enters the draft with its masks, so neither Save nor an autosave can take it without them.
        const photo = isPlateCoverEnabled ? await coverPlates(adapters, result.photo) : result.photo;
        if (!isFormOpen.current) return photoFileCleaner.deleteUnusedFiles([photo]);
        form.updatePhotos((photos) => [...photos, photo]);
        onPhotoAdded(source);
      }
      form.updateState({ pendingPhotoCount: uris.length - statuses.length });
    }
    setErrorMessage(describeFailures(statuses));
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    const maxCount = LIMITS.photosPerSpot - form.getValue().draft.photos.length;
    if (isRunning.current || maxCount === 0) return;
    isRunning.current = true;
    setAccessFailure(null);
    setErrorMessage(null);
    try {
      const result = await pickPhotos(adapters.photoPicker, source, maxCount);
      if (result.status === 'picked') await importPhotos(result.uris.slice(0, maxCount), source);
      else if (result.status !== 'cancelled') setAccessFailure({ source, status: result.status });
    } finally {
      isRunning.current = false;
    }
  }

  return { addPhotos, accessFailure, errorMessage };
}
