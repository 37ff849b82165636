import { randomUUID } from 'node:crypto';
import type { Account } from '../src/services/session/account';
import {
  buildPhotoFileName,
  createEmptyDraft,
  type DraftPhoto,
  type SpotDraft,
  type SpotDraftFields,
} from '../src/storage/spotDraft';
import type { FakeAdapters } from './fakes/fakeAdapters';
import { TEST_PHOTO_SIZE } from './fakes/fakePhotos';

/** Puts a JPEG into the account's photo directory, as the form does. */
export async function createDraftPhoto(account: Account, bytes?: Uint8Array): Promise<DraftPhoto> {
  const photoFiles = account.photoFiles as FakeAdapters['photoFiles'];
  const id = randomUUID();
  const fileName = buildPhotoFileName(account.userId, id);
  await photoFiles.importFile(photoFiles.createTemporaryFile(bytes), fileName);
  const edits = { crop: null, focusBox: null, plateMasks: [] };
  return { id, fileName, ...TEST_PHOTO_SIZE, ...edits, coordinates: null, capturedAt: null };
}

export function changeFields(draft: SpotDraft, fields: Partial<SpotDraftFields>): SpotDraft {
  return { ...draft, fields: { ...draft.fields, ...fields } };
}

/** Builds an unsaved draft of a Porsche of unknown model, with `photoCount` photo files. */
export async function createDraft(
  account: Account,
  { photoCount = 1, ...fields }: Partial<SpotDraftFields> & { photoCount?: number } = {},
): Promise<SpotDraft> {
  const photos = await Promise.all(Array.from({ length: photoCount }, () => createDraftPhoto(account)));
  return changeFields({ ...createEmptyDraft(randomUUID()), photos }, { brandId: 'porsche', ...fields });
}
