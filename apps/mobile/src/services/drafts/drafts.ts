import type { DurableStore } from '../../storage/durableStore';
import type { SpotDraft } from '../../storage/spotDraft';
import type { PhotoFileCleaner } from './photoFileCleaner';

export interface Drafts {
  getDraft(draftId: string): SpotDraft | undefined;
  /** Resolves once `draft` is on disk, and rejects when it cannot be saved. */
  saveDraft(draft: SpotDraft): Promise<void>;
  /** Also deletes the photo files that nothing else uses. */
  discardDraft(draftId: string): Promise<void>;
}

export function createDrafts(store: DurableStore, photoFileCleaner: PhotoFileCleaner): Drafts {
  return {
    getDraft: store.drafts.getRow,
    saveDraft: (draft) => store.write(() => store.drafts.setRow(draft.id, { ...draft, updatedAt: Date.now() })),
    async discardDraft(draftId) {
      const photos = store.drafts.getRow(draftId)?.photos ?? [];
      await store.write(() => store.drafts.deleteRow(draftId));
      await photoFileCleaner.deleteUnusedFiles(photos);
    },
  };
}
