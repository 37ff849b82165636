import { isDutchPlate } from '@carspotting/domain/dutchPlates/sidecodes';
import { normalizePlate } from '@carspotting/domain/spotFields';
import { getData, type ApiClient } from '../../../api/apiClient';
import { ApiRequestError, getErrorMessage, hasStatus } from '../../../api/apiError';
import { createObservable, type Observable } from '../../../storage/observable';
import type { SpotFormStore } from '../spotFormStore';
import { applyLookup, clearLookup, overwriteWithLookup, type PlateLookupResult } from './lookupRules';

/** Each state is about the plate that is in the form. `deferred` is a lookup that waits for a connection. */
export type PlateLookupState =
  | { status: 'idle' | 'reading' | 'lookingUp' | 'deferred' }
  | { status: 'found'; result: PlateLookupResult }
  | { status: 'failed'; message: string; hint?: string };

export interface PlateLookupController extends Observable<PlateLookupState> {
  /** Resets the state whenever the plate changes, until the returned function is called. */
  start(): () => void;
  lookUpPlate(): Promise<void>;
  /** Enters the plate to which `recognizePlate` resolves, and looks it up. */
  readPlate(recognizePlate: () => Promise<string | null>): Promise<void>;
  deferLookup(): void;
  /** Replaces the user's values that differ from the result. */
  acceptResult(): void;
  clearLookup(): void;
}

function describeFailure(error: unknown): PlateLookupState {
  if (error instanceof ApiRequestError && error.kind === 'unreachable') return { status: 'deferred' };
  if (hasStatus(error, 404)) {
    return { status: 'failed', message: 'No vehicle found', hint: 'Check the plate, or enter the details yourself.' };
  }
  const isRefused = hasStatus(error, 403) || hasStatus(error, 429);
  return { status: 'failed', message: isRefused ? getErrorMessage(error) : 'Lookup unavailable, enter manually' };
}

/** An answer applies only while the state that requested it is current, so a late one is ignored. */
export function createPlateLookupController(form: SpotFormStore, api: ApiClient): PlateLookupController {
  const { getValue, setValue, subscribe } = createObservable<PlateLookupState>({ status: 'idle' });
  const getFields = () => form.getValue().draft.fields;
  const getPlate = () => normalizePlate(getFields().plate);

  /** Returns the function that tells whether the new state is still current. */
  function startRequest(status: 'reading' | 'lookingUp'): () => boolean {
    const state = { status };
    setValue(state);
    return () => getValue() === state;
  }

  async function lookUpPlate(): Promise<void> {
    const plate = getPlate();
    if (!isDutchPlate(plate)) return setValue({ status: 'failed', message: 'Enter a Dutch plate, like 12-ABC-3' });

    const isCurrent = startRequest('lookingUp');
    try {
      const result = await getData(api.GET('/v1/plates/{plate}', { params: { path: { plate } } }));
      if (!isCurrent()) return;
      form.replaceFields(applyLookup(getFields(), result));
      setValue({ status: 'found', result });
    } catch (error) {
      if (isCurrent()) setValue(describeFailure(error));
    }
  }

  async function readPlate(recognizePlate: () => Promise<string | null>): Promise<void> {
    const isCurrent = startRequest('reading');
    try {
      const plate = await recognizePlate();
      if (!isCurrent()) return;
      if (!plate)
        return setValue({ status: 'failed', message: 'No plate found', hint: 'Try a closer photo, or type it.' });
      form.updateFields({ plate });
      await lookUpPlate();
    } catch (error) {
      const hint = error instanceof ApiRequestError ? getErrorMessage(error) : 'Try another photo, or type the plate.';
      if (isCurrent()) setValue({ status: 'failed', message: 'The photo couldn’t be read', hint });
    }
  }

  function subscribeToPlate(): () => void {
    let previousPlate = getPlate();
    return form.subscribe(() => {
      if (getPlate() === previousPlate) return;
      previousPlate = getPlate();
      setValue({ status: 'idle' });
    });
  }

  return {
    getValue,
    subscribe,
    start: subscribeToPlate,
    lookUpPlate,
    readPlate,
    deferLookup: () => setValue({ status: 'deferred' }),
    acceptResult() {
      const state = getValue();
      if (state.status === 'found') form.replaceFields(overwriteWithLookup(getFields(), state.result));
    },
    clearLookup() {
      form.replaceFields(clearLookup(getFields()));
      setValue({ status: 'idle' });
    },
  };
}
