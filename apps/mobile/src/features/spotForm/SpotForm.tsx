import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../api/types';
import { isSpotBelow } from '../../navigation/isSpotBelow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsPlateLookupAvailable } from '../../services/plates/useIsPlateLookupAvailable';
import { useAdapters } from '../../services/ServicesContext';
import type { SpotDraft } from '../../storage/spotDraft';
import { FormLayout } from '../../ui/FormLayout';
import { RowPanel } from '../../ui/Panel';
import { BrandRow } from './fields/BrandRow';
import { DetailsSection } from './fields/DetailsSection';
import { ModelRow } from './fields/ModelRow';
import { StorySection } from './fields/StorySection';
import { VisibilityRow } from './fields/VisibilityRow';
import { LeaveGuard } from './LeaveGuard';
import { createLocationChooser } from './location/locationChooser';
import { LocationRow } from './location/LocationRow';
import { PhotoSection } from './photos/PhotoSection';
import { PlateLookupPanel } from './plate/PlateLookupPanel';
import { SeenBeforeRow } from './plate/SeenBeforeRow';
import { SaveFooter } from './SaveFooter';
import { createSpotFormStore, SpotFormContext, useSpotForm, type SpotFormMode } from './spotFormStore';
import { useDraftAutosave } from './useDraftAutosave';
import { useSpotSave } from './useSpotSave';

interface SpotFormProps {
  mode: SpotFormMode;
  initialDraft: SpotDraft;
  remotePhotos?: Photo[];
}

/** Reads its props once: later changes to the spot do not replace the user's input. */
export function SpotForm({ mode, initialDraft, remotePhotos = [] }: SpotFormProps) {
  const [form] = useState(() => createSpotFormStore(mode, initialDraft, remotePhotos));
  return (
    <SpotFormContext value={form}>
      <SpotFormContent />
    </SpotFormContext>
  );
}

/** Each section subscribes to its own values, so typing renders neither this component nor the photos. */
function SpotFormContent() {
  const form = useSpotForm();
  const navigation = useAppNavigation();
  const { location } = useAdapters();
  const [locationChooser] = useState(() => createLocationChooser(form, location));
  const { autosave, hasAutosaveFailed } = useDraftAutosave();
  const isPlateLookupAvailable = useIsPlateLookupAvailable();
  const isSavedRef = useRef(false);
  const save = useSpotSave(autosave, () => {
    isSavedRef.current = true;
    const params = { spotId: form.initialDraft.id };
    if (form.mode === 'draft') navigation.replace('SpotDetail', params);
    else if (isSpotBelow(navigation.getState(), params.spotId)) navigation.goBack();
    else navigation.popTo('SpotDetail', params);
  });

  return (
    <>
      <FormLayout footer={<SaveFooter save={save} hasAutosaveFailed={hasAutosaveFailed} />}>
        <View style={[styles.sections, save.isSaving && styles.locked]}>
          <PhotoSection locationChooser={locationChooser} />
          {isPlateLookupAvailable && <PlateLookupPanel />}
          {isPlateLookupAvailable && <SeenBeforeRow />}
          <RowPanel>
            <BrandRow />
            <ModelRow />
            <LocationRow chooser={locationChooser} />
            <VisibilityRow />
          </RowPanel>
          <DetailsSection />
          {!isPlateLookupAvailable && <SeenBeforeRow />}
          <StorySection />
        </View>
      </FormLayout>
      <LeaveGuard autosave={autosave} isSaving={save.isSaving} isSavedRef={isSavedRef} />
    </>
  );
}

const styles = StyleSheet.create({ sections: { gap: 10 }, locked: { pointerEvents: 'none' } });
