import {
  correctionProposalSchema,
  formatUnchangedMessage,
  isUnchangedValue,
  type CorrectableValues,
  type CorrectionField,
  type CorrectionProposal,
} from '@carspotting/domain/corrections';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { getData } from '../../../api/apiClient';
import { getErrorMessage, isPermanentRefusal } from '../../../api/apiError';
import type { SpotSummary } from '../../../api/types';
import { refetchCorrections } from '../../../services/corrections/correctionQueries';
import { useAdapters, useApi } from '../../../services/ServicesContext';

export type CorrectedSpot = SpotSummary & CorrectableValues;

/** What the user has entered. Each field keeps its own text, so that switching fields loses nothing. */
export interface CorrectionDraft extends Record<CorrectionField, string> {
  field: CorrectionField;
  /** The model that goes with `brandId`. */
  newModelName: string;
  reason: string;
}

interface DraftErrors {
  value?: string;
  reason?: string;
}

export interface CorrectionForm {
  draft: CorrectionDraft;
  errors: DraftErrors & { request?: string };
  isSending: boolean;
  isSent: boolean;
  updateDraft: (changes: Partial<CorrectionDraft>) => void;
  submitDraft: () => void;
  resetForm: () => void;
}

const EMPTY_DRAFT: CorrectionDraft = {
  field: 'modelName',
  brandId: '',
  newModelName: '',
  modelName: '',
  trim: '',
  year: '',
  colour: '',
  powerCombustionKw: '',
  powerElectricKw: '',
  reason: '',
};

function parseDraft(
  spot: CorrectedSpot,
  draft: CorrectionDraft,
): { proposal?: CorrectionProposal; errors: DraftErrors } {
  const { field, newModelName, reason } = draft;
  const { data, error } = correctionProposalSchema.safeParse({ field, newValue: draft[field], newModelName, reason });
  if (error) {
    const value = error.issues.find(({ path }) => path[0] !== 'reason')?.message;
    return { errors: { value, reason: error.issues.find(({ path }) => path[0] === 'reason')?.message } };
  }
  return isUnchangedValue(spot, data)
    ? { errors: { value: formatUnchangedMessage(field) } }
    : { proposal: data, errors: {} };
}

export function useCorrectionForm(spot: CorrectedSpot, onSent: () => void): CorrectionForm {
  const api = useApi();
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  /** The field of the last attempt to send. Errors show only after one. */
  const [submittedField, setSubmittedField] = useState<CorrectionField | null>(null);
  const { proposal, errors } = parseDraft(spot, draft);
  const request = useMutation({
    mutationFn: (body: CorrectionProposal) =>
      getData(api.POST('/v1/spots/{spotId}/corrections', { params: { path: { spotId: spot.id } }, body })),
    onSuccess() {
      haptics.playFeedback('success');
      refetchCorrections(queryClient);
      onSent();
    },
    onError(error) {
      if (isPermanentRefusal(error)) refetchCorrections(queryClient);
    },
  });
  const requestError = request.error ? getErrorMessage(request.error) : undefined;

  return {
    draft,
    errors: submittedField === draft.field ? { ...errors, request: requestError } : {},
    isSending: request.isPending,
    isSent: request.isSuccess,
    updateDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes })),
    submitDraft() {
      if (request.isPending || request.isSuccess) return;
      setSubmittedField(draft.field);
      if (proposal) request.mutate(proposal);
      else request.reset();
    },
    resetForm() {
      request.reset();
      setDraft(EMPTY_DRAFT);
      setSubmittedField(null);
    },
  };
}
