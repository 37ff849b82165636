import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import { editPublishedSpot } from '../../services/spots/ownSpots';
import type { SpotDraft } from '../../storage/spotDraft';
import type { DraftAutosave } from './draftAutosave';
import { describeUncheckedPhotos } from './photos/automaticPlateCover';
import { hasSameContent, useSpotForm } from './spotFormStore';

export interface SpotSave {
  saveSpot: () => Promise<void>;
  isSaving: boolean;
  /** From 0 to 1 while an edit's new photos upload, else null. */
  uploadProgress: number | null;
  errorMessage: string | null;
}

export function useSpotSave(autosave: DraftAutosave, onSaved: () => void): SpotSave {
  const form = useSpotForm();
  const account = useAccount();
  const { dialogs } = useAdapters();
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);
  // Several taps can arrive before the render that disables the button.
  const isSubmitted = useRef(false);

  async function submitDraft(draft: SpotDraft): Promise<void> {
    if (form.mode !== 'published') return account.uploadQueue.enqueueSpot(draft);
    if (hasSameContent(draft, form.initialDraft)) return;
    await editPublishedSpot(account, form.initialDraft, draft, setUploadProgress);
  }

  const mutation = useMutation({
    mutationFn: submitDraft,
    onError() {
      isSubmitted.current = false;
      setUploadProgress(null);
      autosave.resume();
    },
  });

  function confirmUncheckedPhotos(description: string): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: 'A plate may be visible',
      message: `${description} Others could read a plate that isn’t covered.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Go back',
      isDestructive: true,
    });
  }

  async function saveSpot(): Promise<void> {
    if (isSubmitted.current || form.getValue().pendingPhotoCount > 0) return;
    Keyboard.dismiss();
    form.updateState({ hasTriedToSave: true });
    const { draft, errors } = form.getValue();
    if (Object.keys(errors).length > 0) return mutation.reset();

    isSubmitted.current = true;
    const uncheckedDescription = describeUncheckedPhotos(draft.photos);
    if (uncheckedDescription && !(await confirmUncheckedPhotos(uncheckedDescription))) {
      isSubmitted.current = false;
      return;
    }
    autosave.pause();
    mutation.mutate(draft, { onSuccess: onSaved });
  }

  return {
    saveSpot,
    uploadProgress,
    isSaving: mutation.isPending || mutation.isSuccess,
    errorMessage: mutation.error && getErrorMessage(mutation.error),
  };
}
