import type { Drafts } from '../../services/drafts/drafts';
import { createEmptyDraft } from '../../storage/spotDraft';
import { hasSameContent, type SpotFormStore } from './spotFormStore';

const TYPING_DELAY_MS = 400;

export interface DraftAutosave {
  /** Returns the function that stops autosaving, after a last write of any pending change. */
  start(): () => void;
  /** Writes a pending change now. Resolves to whether the form's content is on disk. */
  flush(): Promise<boolean>;
  /** Call it before the draft is queued or discarded, since a later write would create the draft again. */
  pause(): void;
  resume(): void;
}

/** Saves photo changes at once and typing after a pause. A form without content leaves no draft. */
export function createDraftAutosave(
  form: SpotFormStore,
  drafts: Drafts,
  onResult: (isSaved: boolean) => void,
): DraftAutosave {
  let savedDraft = form.initialDraft;
  let isPaused = form.mode !== 'draft';
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function flushDraft(): Promise<boolean> {
    clearTimeout(timer);
    const { draft } = form.getValue();
    if (isPaused || draft === savedDraft) return true;

    const isEmpty = hasSameContent(draft, createEmptyDraft(draft.id));
    const [result] = await Promise.allSettled([isEmpty ? drafts.discardDraft(draft.id) : drafts.saveDraft(draft)]);
    const isSaved = result.status === 'fulfilled';
    if (isSaved) savedDraft = draft;
    onResult(isSaved);
    return isSaved;
  }

  function startAutosave(): () => void {
    let previousDraft = form.getValue().draft;
    const unsubscribe = form.subscribe(() => {
      const { draft } = form.getValue();
      if (draft === previousDraft) return;
      clearTimeout(timer);
      if (draft.photos === previousDraft.photos) timer = setTimeout(flushDraft, TYPING_DELAY_MS);
      else void flushDraft();
      previousDraft = draft;
    });
    return () => {
      unsubscribe();
      void flushDraft();
    };
  }

  return {
    start: startAutosave,
    flush: flushDraft,
    pause: () => (isPaused = true),
    resume() {
      isPaused = form.mode !== 'draft';
      void flushDraft();
    },
  };
}
