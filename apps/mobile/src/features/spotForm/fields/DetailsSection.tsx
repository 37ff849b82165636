import { listTrims } from '@carspotting/domain/catalog/typeAhead';
import { convertKwToHorsepower, parsePower } from '@carspotting/domain/power';
import { buildMatchKey } from '@carspotting/domain/text';
import Lock from 'lucide-react-native/icons/lock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { useRecentChoices } from '../../../services/useRecentChoices';
import type { SpotDraftFields } from '../../../storage/spotDraft';
import { Chip } from '../../../ui/Chip';
import { joinDetails } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import { useSpotField, useSpotForm, useSpotFormValue } from '../spotFormStore';
import { ChipRow } from './ChipRow';
import { CollapsibleSection } from './CollapsibleSection';
import { PowerField, type PowerUnit } from './PowerField';
import { SpotTextField } from './SpotTextField';

const FIELD_NAMES = ['year', 'trim', 'colour', 'powerCombustionKw', 'powerElectricKw', 'plate'] as const;
const POWER_UNITS: PowerUnit[] = ['hp', 'kW'];

function summarizeDetails({ year, trim, colour, plate, powerCombustionKw, powerElectricKw }: SpotDraftFields): string {
  const [combustionHp, electricHp] = [powerCombustionKw, powerElectricKw].map(parsePower).map(convertKwToHorsepower);
  const powers = [combustionHp && `${combustionHp} hp`, electricHp && `${electricHp} hp electric`];
  const texts = [year, trim, colour].map((text) => text.trim());
  return joinDetails([...texts, ...powers]) || plate.trim() || 'Year, colour, power';
}

export function DetailsSection() {
  const summary = useSpotFormValue(({ draft }) => summarizeDetails(draft.fields));
  const hasError = useSpotFormValue(({ errors }) => FIELD_NAMES.some((name) => errors[name]));
  return (
    <CollapsibleSection title="Details" icon={SlidersHorizontal} summary={summary} hasError={hasError}>
      <View style={styles.row}>
        <SpotTextField name="year" label="Year" inputMode="numeric" style={styles.column} />
        <SpotTextField name="colour" label="Colour" style={styles.column} />
      </View>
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

function TrimField() {
  const form = useSpotForm();
  const trim = useSpotField('trim');
  const catalogTrims = listTrims(useSpotField('brandId') ?? '', useSpotField('modelName'));
  const suggestions = catalogTrims.filter(({ name }) => buildMatchKey(name).includes(buildMatchKey(trim)));
  return (
    <View style={styles.group}>
      <SpotTextField
        name="trim"
        label="Trim"
        placeholder="Version or edition"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === trim}
              onPress={() => form.updateFields({ trim: name })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

function PowerFields() {
  const recentUnits = useRecentChoices('powerUnits');
  const unit = recentUnits.choices[0] === 'kW' ? 'kW' : 'hp';
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <PowerField name="powerCombustionKw" label="Engine power" unit={unit} style={styles.column} />
        <PowerField name="powerElectricKw" label="Electric power" unit={unit} style={styles.column} />
      </View>
      <View style={styles.units}>
        <Text variant="caption" color="textSecondary">
          Enter power in
        </Text>
        {POWER_UNITS.map((option) => (
          <Chip
            key={option}
            label={option}
            accessibilityLabel={`Enter power in ${option}`}
            isSelected={option === unit}
            onPress={() => recentUnits.addChoice(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
  group: { gap: 4 },
  units: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
