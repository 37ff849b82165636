import { CORRECTION_FIELD_LABELS } from '@carspotting/domain/corrections';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../../ui/TextField';
import { PowerInput, PowerUnitSelector } from '../../carFields/PowerInput';
import { TrimInput } from '../../carFields/TrimInput';
import { CarPickerRows } from './CarPickerRows';
import type { CorrectedSpot, CorrectionForm } from './useCorrectionForm';

/** The spot form's input for the selected field. */
export function ProposedValueInput({ spot, form }: { spot: CorrectedSpot; form: CorrectionForm }) {
  const { field } = form.draft;
  const text = form.draft[field];
  const setText = (nextText: string) => form.updateDraft({ [field]: nextText });
  const inputProps = { label: `Correct ${CORRECTION_FIELD_LABELS[field].toLowerCase()}`, error: form.errors.value };

  switch (field) {
    case 'brandId':
    case 'modelName':
      return <CarPickerRows spot={spot} form={form} />;
    case 'trim':
      return (
        <TrimInput
          {...inputProps}
          brandId={spot.brandId}
          modelName={spot.modelName}
          trim={text}
          onChangeTrim={setText}
        />
      );
    case 'year':
      return <TextField {...inputProps} isOnSurface inputMode="numeric" value={text} onChangeText={setText} />;
    case 'colour':
      return <TextField {...inputProps} isOnSurface value={text} onChangeText={setText} />;
    case 'powerCombustionKw':
    case 'powerElectricKw':
      return (
        <View style={styles.power}>
          <PowerInput {...inputProps} kwText={text} onChangeKwText={setText} />
          <PowerUnitSelector />
        </View>
      );
  }
}

const styles = StyleSheet.create({ power: { gap: 4 } });
