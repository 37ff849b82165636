import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getErrorMessage } from '../../../api/apiError';
import type { EditorMode } from '../../../components/photoEditor/PhotoEditor';
import { useAccount } from '../../../services/ServicesContext';
import type { DraftPhoto } from '../../../storage/spotDraft';
import { useIsAnyModalOpen } from '../../../ui/openModals';
import { useSpotForm } from '../spotFormStore';
import { loadOriginal } from './loadOriginal';

export interface PhotoEditing {
  /** Stays set while the editor closes. */
  photo: DraftPhoto | null;
  initialMode: EditorMode;
  isEditorVisible: boolean;
  downloadingPhotoId: string | null;
  errorMessage: string | null;
  /** Downloads the original of a published photo first. */
  openEditor: (photo: DraftPhoto, mode: EditorMode) => void;
  closeEditor: () => void;
}

export function usePhotoEditing(): PhotoEditing {
  const form = useSpotForm();
  const account = useAccount();
  const [photo, setPhoto] = useState<DraftPhoto | null>(null);
  const [initialMode, setInitialMode] = useState<EditorMode>('crop');
  const [isEditorVisible, setIsEditorVisible] = useState(false);

  const download = useMutation({ mutationFn: (nextPhoto: DraftPhoto) => loadOriginal(form, account, nextPhoto) });
  const { reset: cancelOpening } = download;
  const isAnyModalOpen = useIsAnyModalOpen();

  // iOS does not present the editor beside a modal that the user has opened during the download.
  useEffect(() => {
    if (isAnyModalOpen) cancelOpening();
  }, [isAnyModalOpen, cancelOpening]);

  function showEditor(nextPhoto: DraftPhoto, mode: EditorMode): void {
    setPhoto(nextPhoto);
    setInitialMode(mode);
    setIsEditorVisible(true);
  }

  return {
    photo,
    initialMode,
    isEditorVisible,
    downloadingPhotoId: download.isPending ? download.variables.id : null,
    errorMessage: download.error && `The photo couldn’t be loaded for editing. ${getErrorMessage(download.error)}`,
    openEditor: (nextPhoto, mode) => download.mutate(nextPhoto, { onSuccess: () => showEditor(nextPhoto, mode) }),
    closeEditor: () => setIsEditorVisible(false),
  };
}
