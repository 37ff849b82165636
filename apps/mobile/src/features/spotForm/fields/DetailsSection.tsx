import { convertKwToHorsepower, parsePower } from '@carspotting/domain/power';
import Lock from 'lucide-react-native/icons/lock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PowerInput, PowerUnitSelector } from '../../../components/carFields/PowerInput';
import { TrimInput } from '../../../components/carFields/TrimInput';
import type { SpotDraftFields } from '../../../storage/spotDraft';
import { attachPowerUnits, joinDetails } from '../../../ui/formatting';
import { useHasLargeText } from '../../../ui/useTextScaledWidth';
import { useSpotField, useSpotForm, useSpotFormValue } from '../spotFormStore';
import { CollapsibleSection } from './CollapsibleSection';
import { SpotTextField } from './SpotTextField';

const FIELD_NAMES = ['year', 'trim', 'colour', 'powerCombustionKw', 'powerElectricKw', 'plate'] as const;

function summarizeDetails({ year, trim, colour, plate, powerCombustionKw, powerElectricKw }: SpotDraftFields): string {
  const [combustionHp, electricHp] = [powerCombustionKw, powerElectricKw].map(parsePower).map(convertKwToHorsepower);
  const powers = [combustionHp && `${combustionHp} hp`, electricHp && `${electricHp} hp electric`];
  const texts = [year, trim, colour].map((text) => text.trim());
  return attachPowerUnits(joinDetails([...texts, ...powers])) || plate.trim() || 'Year, colour, power';
}

export function DetailsSection() {
  const summary = useSpotFormValue(({ draft }) => summarizeDetails(draft.fields));
  const hasError = useSpotFormValue(({ errors }) => FIELD_NAMES.some((name) => errors[name]));
  return (
    <CollapsibleSection title="Details" icon={SlidersHorizontal} summary={summary} hasError={hasError}>
      <FieldPair>
        <SpotTextField name="year" label="Year" inputMode="numeric" />
        <SpotTextField name="colour" label="Colour" />
      </FieldPair>
      <TrimField />
      <PowerFields />
      <SpotTextField
        name="plate"
        label="Plate"
        placeholder="From any country"
        icon={Lock}
        hint="Only you can see the plate"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </CollapsibleSection>
  );
}

/** Two fields side by side, or one above the other with large text. */
function FieldPair({ children: [firstField, secondField] }: { children: [ReactElement, ReactElement] }) {
  const isStacked = useHasLargeText();
  const fieldStyle = !isStacked && styles.column;
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <View style={fieldStyle}>{firstField}</View>
      <View style={fieldStyle}>{secondField}</View>
    </View>
  );
}

function TrimField() {
  const form = useSpotForm();
  return (
    <TrimInput
      label="Trim"
      brandId={useSpotField('brandId')}
      modelName={useSpotField('modelName')}
      trim={useSpotField('trim')}
      error={useSpotFormValue(({ errors }) => errors.trim)}
      onChangeTrim={(trim) => form.updateFields({ trim })}
    />
  );
}

function PowerField({ name, label }: { name: 'powerCombustionKw' | 'powerElectricKw'; label: string }) {
  const form = useSpotForm();
  return (
    <PowerInput
      label={label}
      kwText={useSpotField(name)}
      error={useSpotFormValue(({ errors }) => errors[name])}
      onChangeKwText={(kwText) => form.updateFields({ [name]: kwText })}
    />
  );
}

function PowerFields() {
  return (
    <View style={styles.group}>
      <FieldPair>
        <PowerField name="powerCombustionKw" label="Engine power" />
        <PowerField name="powerElectricKw" label="Electric power" />
      </FieldPair>
      <PowerUnitSelector />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  stack: { gap: 14 },
  column: { flex: 1 },
  group: { gap: 4 },
});
