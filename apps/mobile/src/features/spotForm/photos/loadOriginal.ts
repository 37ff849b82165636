import type { Account } from '../../../services/session/account';
import { downloadOriginal } from '../../../services/spots/ownSpots';
import type { DraftPhoto } from '../../../storage/spotDraft';
import type { SpotFormStore } from '../spotFormStore';

/** Downloads the file of `photo` when it is a published one that is not on the phone yet. */
export async function loadOriginal(form: SpotFormStore, account: Account, photo: DraftPhoto): Promise<void> {
  const remotePhoto = form.getValue().remotePhotos.find(({ id }) => id === photo.id);
  if (!remotePhoto) return;
  await downloadOriginal(account, remotePhoto);
  form.updateState({ remotePhotos: form.getValue().remotePhotos.filter(({ id }) => id !== photo.id) });
  // The form may have closed, or dropped the photo, during the download.
  await account.photoFileCleaner.deleteUnusedFiles([photo]);
}
