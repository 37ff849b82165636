import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage } from '../../../api/apiError';
import { useAccount } from '../../../services/ServicesContext';
import { downloadOriginal } from '../../../services/spots/ownSpots';
import type { DraftPhoto } from '../../../storage/spotDraft';
import { useSpotForm } from '../spotFormStore';

export interface PhotoEditing {
  /** Stays set while the editor closes. */
  photo: DraftPhoto | null;
  isEditorVisible: boolean;
  downloadingPhotoId: string | null;
  errorMessage: string | null;
  /** Downloads the original of a published photo first. */
  openEditor: (photo: DraftPhoto) => void;
  closeEditor: () => void;
}

export function usePhotoEditing(): PhotoEditing {
  const form = useSpotForm();
  const account = useAccount();
  const [photo, setPhoto] = useState<DraftPhoto | null>(null);
  const [isEditorVisible, setIsEditorVisible] = useState(false);

  const download = useMutation({
    async mutationFn(photoId: string) {
      const remotePhoto = form.getValue().remotePhotos.find(({ id }) => id === photoId);
      if (!remotePhoto) return;
      await downloadOriginal(account, remotePhoto);
      form.updateState({ remotePhotos: form.getValue().remotePhotos.filter(({ id }) => id !== photoId) });
    },
  });

  function showEditor(nextPhoto: DraftPhoto): void {
    setPhoto(nextPhoto);
    setIsEditorVisible(true);
  }

  return {
    photo,
    isEditorVisible,
    downloadingPhotoId: download.isPending ? download.variables : null,
    errorMessage: download.error && `The photo couldn’t be loaded for editing. ${getErrorMessage(download.error)}`,
    openEditor: (nextPhoto) => download.mutate(nextPhoto.id, { onSuccess: () => showEditor(nextPhoto) }),
    closeEditor: () => setIsEditorVisible(false),
  };
}
