import { isDutchPlate } from '@carspotting/domain/dutchPlates/sidecodes';
import { normalizePlate } from '@carspotting/domain/spotFields';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PhotoAccessNotice } from '../../../components/photoSource/PhotoAccessNotice';
import { useApi } from '../../../services/ServicesContext';
import { useConnectionStatus } from '../../../services/useConnectionStatus';
import { useObservable } from '../../../services/useObservable';
import { Button } from '../../../ui/Button';
import { Panel } from '../../../ui/Panel';
import { useSpotField, useSpotForm, useSpotFormValue } from '../spotFormStore';
import { DutchPlateField } from './DutchPlateField';
import { hasLookupValues } from './lookupRules';
import { ConflictStatus, FilledStatus, RequestStatus } from './LookupStatus';
import { createPlateLookupController } from './plateLookupController';
import { ReadPlateButton } from './ReadPlateButton';
import { StatusLine } from '../fields/StatusLine';
import { usePlateReading } from './usePlateReading';

export function PlateLookupPanel() {
  const form = useSpotForm();
  const api = useApi();
  const [lookup] = useState(() => createPlateLookupController(form, api));
  const state = useObservable(lookup);
  const reading = usePlateReading(lookup);
  const plateText = useSpotField('plate');
  const plate = normalizePlate(plateText);
  const isFilled = useSpotFormValue(({ draft }) => hasLookupValues(draft.fields));
  const isOffline = ['offline', 'unreachable'].includes(useConnectionStatus());
  const isFound = state.status === 'found';

  const [lookedUpPlate, setLookedUpPlate] = useState(plate);
  if (isFound && lookedUpPlate !== plate) setLookedUpPlate(plate);
  const needsLookup = isDutchPlate(plate) && !(isFilled && lookedUpPlate === plate);

  useEffect(() => lookup.start(), [lookup]);
  useEffect(() => {
    if (isOffline && needsLookup && state.status === 'idle') lookup.deferLookup();
  }, [isOffline, needsLookup, state.status, lookup]);

  function lookUpPlate(): void {
    Keyboard.dismiss();
    void lookup.lookUpPlate();
  }

  return (
    <>
      <Panel style={styles.panel}>
        <View style={styles.fieldRow}>
          <DutchPlateField
            plate={plateText}
            onChange={(text) => form.updateFields({ plate: text })}
            onSubmit={lookUpPlate}
          />
          <ReadPlateButton reading={reading} isReading={state.status === 'reading'} />
        </View>
        <RequestStatus state={state} isOffline={isOffline} />
        {(isFilled || isFound) && (
          <FilledStatus isPlateChanged={lookedUpPlate !== plate} onClear={lookup.clearLookup} />
        )}
        {isFound && <ConflictStatus result={state.result} onAccept={lookup.acceptResult} />}
        <StatusLine icon={Lock} textColor="textSecondary" text="Only you see this field">
          {!isFound && (
            <Button
              isCompact
              label="Plate Lookup"
              icon={Search}
              variant={needsLookup && !isOffline ? 'primary' : 'secondary'}
              isBusy={state.status === 'lookingUp'}
              onPress={lookUpPlate}
            />
          )}
        </StatusLine>
      </Panel>
      {reading.accessFailure && <PhotoAccessNotice failure={reading.accessFailure} onChoose={reading.readNewPhoto} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: 10 },
  fieldRow: { marginBottom: 6, flexDirection: 'row', gap: 8 },
});
