import { calculateExtraPhotoHp, HP_PER_SPOT } from '@carspotting/domain/hp';
import type { DraftErrors } from '../../services/drafts/draftConversion';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { useSpotForm, useSpotFormValue } from './spotFormStore';
import type { SpotSave } from './useSpotSave';

const FIELD_LABELS: Record<keyof DraftErrors, string> = {
  photos: 'photos',
  brandId: 'brand',
  modelName: 'model',
  trim: 'trim',
  year: 'year',
  colour: 'colour',
  plate: 'plate',
  powerCombustionKw: 'engine power',
  powerElectricKw: 'electric power',
  caption: 'caption',
  tags: 'tags',
};

const AUTOSAVE_FAILURE_MESSAGE = 'Your draft couldn’t be saved on this phone. Is its storage full?';

/** Names the invalid fields, which can be scrolled out of view. */
function describeErrors(errors: DraftErrors): string | null {
  const labels = Object.keys(errors).map((name) => FIELD_LABELS[name as keyof DraftErrors]);
  const lastLabel = labels.pop();
  if (!lastLabel) return null;
  return `Check the ${labels.length > 0 ? `${labels.join(', ')} and ` : ''}${lastLabel} first.`;
}

export function SaveFooter({ save, hasAutosaveFailed }: { save: SpotSave; hasAutosaveFailed: boolean }) {
  const isNewSpot = useSpotForm().mode === 'draft';
  const photoCount = useSpotFormValue(({ draft }) => draft.photos.length);
  const isImporting = useSpotFormValue(({ pendingPhotoCount }) => pendingPhotoCount > 0);
  const errorSummary = useSpotFormValue(({ errors }) => describeErrors(errors));
  const progressText = save.uploadProgress === null ? undefined : `${Math.round(save.uploadProgress * 100)}%`;
  return (
    <>
      <ErrorText message={errorSummary ?? save.errorMessage ?? (hasAutosaveFailed ? AUTOSAVE_FAILURE_MESSAGE : null)} />
      <Button
        label={isNewSpot ? 'Save spot' : 'Save changes'}
        detail={isNewSpot ? `+${HP_PER_SPOT + calculateExtraPhotoHp(photoCount)} HP` : progressText}
        isBusy={save.isSaving || isImporting}
        onPress={save.saveSpot}
      />
    </>
  );
}
