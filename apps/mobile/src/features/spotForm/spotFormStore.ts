import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Photo } from '../../api/types';
import { validateDraft, type DraftErrors } from '../../services/drafts/draftConversion';
import { createObservable, type Observable } from '../../storage/observable';
import type { DraftPhoto, SpotDraft, SpotDraftFields } from '../../storage/spotDraft';
import { applyUserChanges } from './plate/lookupRules';

/** What the form opened on. Only a `draft` is autosaved. */
export type SpotFormMode = 'draft' | 'queued' | 'published';

export interface SpotFormState {
  draft: SpotDraft;
  /** Empty until the first Save, then recomputed on each change. */
  errors: DraftErrors;
  hasTriedToSave: boolean;
  /** Picked photos that are still being converted or checked for plates. */
  pendingPhotoCount: number;
  /** Published photos whose original is not on the phone. */
  remotePhotos: Photo[];
  /** The outcome of the latest request for the current position. */
  positionStatus: 'idle' | 'locating' | 'denied' | 'unavailable';
}

export interface SpotFormStore extends Observable<SpotFormState> {
  mode: SpotFormMode;
  initialDraft: SpotDraft;
  updateState(changes: Partial<SpotFormState>): void;
  /** For the user's own changes, which take a field over from the plate lookup. */
  updateFields(changes: Partial<SpotDraftFields>): void;
  replaceFields(fields: SpotDraftFields): void;
  updatePhotos(updater: (photos: DraftPhoto[]) => DraftPhoto[]): void;
}

export function createSpotFormStore(mode: SpotFormMode, initialDraft: SpotDraft, remotePhotos: Photo[]): SpotFormStore {
  const { getValue, setValue, subscribe } = createObservable<SpotFormState>({
    draft: initialDraft,
    errors: {},
    hasTriedToSave: false,
    pendingPhotoCount: 0,
    remotePhotos,
    positionStatus: 'idle',
  });

  function updateState(changes: Partial<SpotFormState>): void {
    const state = { ...getValue(), ...changes };
    setValue({ ...state, errors: state.hasTriedToSave ? validateDraft(state.draft) : {} });
  }

  function replaceFields(fields: SpotDraftFields): void {
    updateState({ draft: { ...getValue().draft, fields } });
  }

  return {
    mode,
    initialDraft,
    getValue,
    subscribe,
    updateState,
    replaceFields,
    updateFields: (changes) => replaceFields(applyUserChanges(getValue().draft.fields, changes)),
    updatePhotos(updater) {
      const { draft } = getValue();
      updateState({ draft: { ...draft, photos: updater(draft.photos) } });
    },
  };
}

export function hasSameContent(first: SpotDraft, second: SpotDraft): boolean {
  return JSON.stringify([first.fields, first.photos]) === JSON.stringify([second.fields, second.photos]);
}

export const SpotFormContext = createContext<SpotFormStore | null>(null);

export function useSpotForm(): SpotFormStore {
  const form = useContext(SpotFormContext);
  if (!form) throw new Error('useSpotForm requires a SpotFormContext');
  return form;
}

/** Renders again only when the selected value changes, so `selectValue` must not create an object. */
export function useSpotFormValue<Value>(selectValue: (state: SpotFormState) => Value): Value {
  const form = useSpotForm();
  return useSyncExternalStore(form.subscribe, () => selectValue(form.getValue()));
}

export function useSpotField<Name extends keyof SpotDraftFields>(name: Name): SpotDraftFields[Name] {
  return useSpotFormValue(({ draft }) => draft.fields[name]);
}
