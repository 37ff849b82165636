import type { PhotoFiles } from '../../adapters/photoFiles';
import type { DurableStore } from '../../storage/durableStore';
import type { DraftPhoto } from '../../storage/spotDraft';

/** Deletes the photo files that no draft, queued spot or open form uses. A failed deletion waits for the next sweep. */
export interface PhotoFileCleaner {
  /** Keeps the files of `photos` until the returned function is called. */
  retainFiles(photos: DraftPhoto[]): () => void;
  deleteUnusedFiles(photos: DraftPhoto[]): Promise<void>;
  /** Deletes every unused file of the account. Call it before a form can import one. */
  sweepFiles(): Promise<void>;
}

export function createPhotoFileCleaner(photoFiles: PhotoFiles, store: DurableStore, userId: string): PhotoFileCleaner {
  const retentions = new Set<{ photos: DraftPhoto[] }>();

  async function deleteUnusedByName(fileNames: string[]): Promise<void> {
    if (!store.isLoaded()) return;
    const photoReferences = [
      ...store.drafts.getValue(),
      ...store.queuedSpots.getValue().map(({ draft }) => draft),
      ...retentions,
    ];
    const usedFileNames = new Set(photoReferences.flatMap(({ photos }) => photos.map(({ fileName }) => fileName)));
    const unusedFileNames = fileNames.filter((fileName) => !usedFileNames.has(fileName));
    await Promise.allSettled(unusedFileNames.map((fileName) => photoFiles.deleteFile(fileName)));
  }

  const deleteUnusedFiles = (photos: DraftPhoto[]) => deleteUnusedByName(photos.map(({ fileName }) => fileName));

  return {
    deleteUnusedFiles,
    retainFiles(photos) {
      const retention = { photos };
      retentions.add(retention);
      return () => {
        // This write settles after the pending ones, such as the autosave of a form that is closing.
        store
          .write(() => retentions.delete(retention))
          .then(() => deleteUnusedFiles(photos))
          .catch(() => undefined);
      };
    },
    async sweepFiles() {
      const fileNames = await photoFiles.listFileNames().catch(() => []);
      await deleteUnusedByName(fileNames.filter((fileName) => fileName.startsWith(userId)));
    },
  };
}
