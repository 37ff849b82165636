import type { Box } from '@carspotting/domain/photoEdits';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { getErrorMessage, UserFacingError } from '../../api/apiError';
import { buildAuthHeaders } from '../../api/apiTransport';
import { sendPhotoFile } from '../../api/fileUpload';
import { queryKeys } from '../../services/cache/sharedQueries';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import { buildPhotoFileName } from '../../storage/spotDraft';
import type { EditablePhoto } from '../photoEditor/editablePhoto';
import { pickPhotos, type PhotoAccessFailure, type PhotoSource } from './photoSources';

const MAX_EDGE_PIXELS = 2048;

interface AvatarPhoto extends EditablePhoto {
  fileName: string;
}

export interface AvatarChange {
  /** The chosen photo, until its upload has succeeded. */
  photo: AvatarPhoto | null;
  /** Null until the user has cropped `photo`. */
  crop: Box | null;
  isBusy: boolean;
  /** From 0 to 1. */
  progress: number;
  errorMessage: string | null;
  accessFailure: PhotoAccessFailure | null;
  choosePhoto: (source: PhotoSource) => void;
  uploadAvatar: (crop: Box) => void;
  discardPhoto: () => void;
  removeAvatar: () => void;
}

export function useAvatarChange(): AvatarChange {
  const { apiUrl, device, photoConverter, photoFiles, photoPicker } = useAdapters();
  const { api, queryClient, userId, getToken } = useAccount();
  const [photo, setPhoto] = useState<AvatarPhoto | null>(null);
  const [crop, setCrop] = useState<Box | null>(null);
  const [progress, setProgress] = useState(0);
  const [accessFailure, setAccessFailure] = useState<PhotoAccessFailure | null>(null);
  const step = useMutation({ mutationFn: (runStep: () => Promise<void>) => runStep() });
  const lastUpload = useRef<Promise<unknown>>(null);

  useEffect(() => {
    if (!photo) return;
    const deleteFile = () => photoFiles.deleteFile(photo.fileName);
    // An upload continues after the screen closes. A failed deletion is repeated by the sweep at the next start.
    return () =>
      void Promise.allSettled([lastUpload.current])
        .then(deleteFile)
        .catch(() => undefined);
  }, [photo, photoFiles]);

  function replacePhoto(nextPhoto: AvatarPhoto | null): void {
    setPhoto(nextPhoto);
    setCrop(null);
  }

  async function importPhoto(source: PhotoSource): Promise<void> {
    setAccessFailure(null);
    const result = await pickPhotos(photoPicker, source, 1);
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') return setAccessFailure({ source, status: result.status });

    const { uri, width, height } = await photoConverter
      .convertToJpeg(result.uris[0] ?? '', MAX_EDGE_PIXELS)
      .catch((cause: unknown) => {
        const userMessage = 'That file isn’t a photo we can read. Choose another one.';
        throw new UserFacingError('The picked avatar is not a decodable image', userMessage, { cause });
      });
    const fileName = buildPhotoFileName(userId, device.createUuid());
    await photoFiles.importFile(uri, fileName);
    replacePhoto({ fileName, uri: photoFiles.getFileUri(fileName), width, height });
  }

  /** Any cached profile, spot or comment can hold the previous `avatarUrl`. */
  async function refreshAvatar(): Promise<void> {
    await queryClient.invalidateQueries({ queryKey: queryKeys.me });
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== queryKeys.me[0] });
    replacePhoto(null);
  }

  async function sendPhoto(box: Box): Promise<void> {
    if (!photo) return;
    lastUpload.current = sendPhotoFile(photoFiles, photo.fileName, {
      url: `${apiUrl}/v1/me/avatar?x=${box.x}&y=${box.y}&w=${box.w}&h=${box.h}`,
      headers: buildAuthHeaders(getToken()),
      onProgress: setProgress,
    });
    await lastUpload.current;
    await refreshAvatar();
  }

  async function deleteAvatar(): Promise<void> {
    replacePhoto(null);
    await api.DELETE('/v1/me/avatar');
    await refreshAvatar();
  }

  return {
    photo,
    crop,
    progress,
    accessFailure,
    isBusy: step.isPending,
    errorMessage: step.error && getErrorMessage(step.error),
    choosePhoto: (source) => step.mutate(() => importPhoto(source)),
    uploadAvatar(box) {
      setCrop(box);
      setProgress(0);
      step.mutate(() => sendPhoto(box));
    },
    discardPhoto: () => replacePhoto(null),
    removeAvatar: () => step.mutate(deleteAvatar),
  };
}
