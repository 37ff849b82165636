import { applyCarChanges } from '@carspotting/domain/catalog/carChanges';
import { calculateExtraPhotoHp, HP_PER_SPOT } from '@carspotting/domain/hp';
import { useRef, useState } from 'react';
import { BrandPicker } from '../../components/pickers/BrandPicker';
import { validateDraft, type DraftErrors } from '../../services/drafts/draftConversion';
import { useMe } from '../../services/session/sessionHooks';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { useTextScaledWidth } from '../../ui/useTextScaledWidth';
import { useSpotField, useSpotForm, useSpotFormValue } from './spotFormStore';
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
/** Below this text-scaled width, `Pick brand and save` wraps beside the HP. */
const MIN_LONG_LABEL_WITH_DETAIL_WIDTH = 310;

/** Names the invalid fields, which can be scrolled out of view. */
function describeErrors(errors: DraftErrors): string | null {
  const labels = Object.keys(errors).map((name) => FIELD_LABELS[name as keyof DraftErrors]);
  const lastLabel = labels.pop();
  if (!lastLabel) return null;
  return `Check the ${labels.length > 0 ? `${labels.join(', ')} and ` : ''}${lastLabel} first.`;
}

/** Without a brand, the button asks for one and then saves, so that any brand costs one tap. */
export function SaveFooter({ save, hasAutosaveFailed }: { save: SpotSave; hasAutosaveFailed: boolean }) {
  const form = useSpotForm();
  const isNewSpot = form.mode === 'draft';
  const isPlateCoverEnabled = useMe().data?.isPlateCoverEnabled;
  const brandId = useSpotField('brandId');
  const photoCount = useSpotFormValue(({ draft }) => draft.photos.length);
  const isImporting = useSpotFormValue(({ pendingPhotoCount }) => pendingPhotoCount > 0);
  const errorSummary = useSpotFormValue(({ errors }) => describeErrors(errors));
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isSavePending = useRef(false);
  const progressText = save.uploadProgress === null ? undefined : `${Math.round(save.uploadProgress * 100)}%`;
  const detail = isNewSpot ? `+${HP_PER_SPOT + calculateExtraPhotoHp(photoCount)} HP` : progressText;
  const needsBrand = photoCount > 0 && brandId === null;
  const hasRoomForDetail = useTextScaledWidth() >= MIN_LONG_LABEL_WITH_DETAIL_WIDTH || !needsBrand;

  function getLabel(): string {
    if (isImporting) return isPlateCoverEnabled ? 'Covering plates…' : 'Adding photos…';
    if (needsBrand) return 'Pick brand and save';
    return isNewSpot ? 'Save spot' : 'Save changes';
  }

  function requestSave(): void {
    const isOnlyBrandMissing = Object.keys(validateDraft(form.getValue().draft)).join() === 'brandId';
    if (isOnlyBrandMissing) setIsPickerVisible(true);
    else void save.saveSpot();
  }

  function selectBrand(selectedBrandId: string): void {
    form.updateFields(applyCarChanges(form.getValue().draft.fields, { brandId: selectedBrandId }));
    isSavePending.current = true;
  }

  /** iOS cannot replace the screen, or show a dialog, until the picker is gone. */
  function runPendingSave(): void {
    if (isSavePending.current) void save.saveSpot();
    isSavePending.current = false;
  }

  return (
    <>
      <ErrorText message={errorSummary ?? save.errorMessage ?? (hasAutosaveFailed ? AUTOSAVE_FAILURE_MESSAGE : null)} />
      <Button
        label={getLabel()}
        detail={hasRoomForDetail && !isImporting ? detail : undefined}
        isBusy={save.isSaving || isImporting}
        onPress={requestSave}
      />
      <BrandPicker
        isVisible={isPickerVisible}
        brandId={brandId}
        onSelect={selectBrand}
        onRequestClose={() => setIsPickerVisible(false)}
        onClosed={runPendingSave}
      />
    </>
  );
}
