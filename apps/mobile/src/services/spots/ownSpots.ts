import { getData } from '../../api/apiClient';
import { ApiRequestError, isNotFoundError } from '../../api/apiError';
import { buildAuthHeaders } from '../../api/apiTransport';
import type { Photo, Spot, SpotEditBody } from '../../api/types';
import { buildPhotoFileName, type SpotDraft } from '../../storage/spotDraft';
import { removeSpotsFromCache } from '../cache/cacheRemoval';
import { buildSpotChanges } from '../drafts/draftChanges';
import type { Account } from '../session/account';
import { sendSpotWithPhotos } from './photoUpload';
import { cacheSpot, refreshAfterOwnSpotChange } from './spotCache';

/** The write has succeeded, and a failed refresh is repeated on reconnection. */
function startRefresh(account: Account): void {
  refreshAfterOwnSpotChange(account).catch(() => undefined);
}

/** Changes fields of a published spot, such as `hidden`. Needs a connection. */
export async function patchSpot(account: Account, spotId: string, body: SpotEditBody): Promise<Spot> {
  const spot = await getData(account.api.PATCH('/v1/spots/{spotId}', { params: { path: { spotId } }, body }));
  await cacheSpot(account.queryClient, spot);
  startRefresh(account);
  return spot;
}

/** Uploads the photos that `edited` adds, then sends what differs from `original`. Needs a connection. */
export async function editPublishedSpot(
  account: Account,
  original: SpotDraft,
  edited: SpotDraft,
  onProgress?: (fraction: number) => void,
): Promise<Spot> {
  const { api, photoFiles } = account;
  const changes = buildSpotChanges(original, edited);
  const uploadedPhotoIds = original.photos.map(({ id }) => id);
  const sendChanges = () => patchSpot(account, edited.id, changes);
  const spot = await sendSpotWithPhotos(edited, sendChanges, { api, photoFiles, uploadedPhotoIds, onProgress });
  await account.photoFileCleaner.deleteUnusedFiles([...original.photos, ...edited.photos]);
  return spot;
}

/** Deletes a published spot. Needs a connection. */
export async function deleteSpot(account: Account, spotId: string): Promise<void> {
  try {
    await account.api.DELETE('/v1/spots/{spotId}', { params: { path: { spotId } } });
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
  }
  removeSpotsFromCache(account.queryClient, [spotId]);
  startRefresh(account);
  if (account.drafts.getDraft(spotId)) await account.drafts.discardDraft(spotId);
}

/** Makes the file that `convertSpotToDraft` names for `photo` exist. */
export async function downloadOriginal(account: Account, photo: Photo): Promise<void> {
  if (!photo.original) throw new Error(`photoId=${photo.id} has no original: the viewer is not its owner`);
  const fileName = buildPhotoFileName(account.userId, photo.id);
  if (await account.photoFiles.hasFile(fileName)) return;
  await account.photoFiles
    .downloadFile(photo.original.url, buildAuthHeaders(account.getToken()), fileName)
    .catch(() => {
      throw new ApiRequestError('unreachable');
    });
}
