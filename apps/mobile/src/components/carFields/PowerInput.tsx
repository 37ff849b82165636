import { convertHorsepowerToKw, convertKwToHorsepower, formatPower, parsePower } from '@carspotting/domain/power';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecentChoices } from '../../services/useRecentChoices';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { TextField, type TextFieldProps } from '../../ui/TextField';

const POWER_UNITS = ['hp', 'kW'] as const;
type PowerUnit = (typeof POWER_UNITS)[number];

interface PowerInputProps extends Pick<TextFieldProps, 'label' | 'error' | 'style'> {
  kwText: string;
  onChangeKwText: (kwText: string) => void;
}

function usePowerUnit(): { unit: PowerUnit; setUnit: (unit: PowerUnit) => void } {
  const recentUnits = useRecentChoices('powerUnits');
  return { unit: recentUnits.choices[0] === 'kW' ? 'kW' : 'hp', setUnit: recentUnits.addChoice };
}

/** Text that is not a number is returned unchanged, so that validation reports it. */
function convertPowerText(text: string, unit: PowerUnit, convertPower: (power: number) => number): string {
  const power = parsePower(text);
  return unit === 'kW' || Number.isNaN(power) ? text : String(convertPower(power));
}

/** Shows the power in the unit chosen with `PowerUnitSelector`. Its value is always in kW. */
export function PowerInput({ kwText, onChangeKwText, ...props }: PowerInputProps) {
  const { unit } = usePowerUnit();
  // A conversion to kW and back would drop a half-typed decimal.
  const [lastInput, setLastInput] = useState({ text: '', kwText: '', unit });
  const isLastInputCurrent = lastInput.kwText === kwText && lastInput.unit === unit;
  const powerKw = parsePower(kwText);

  function setText(text: string): void {
    const nextKwText = convertPowerText(text, unit, convertHorsepowerToKw);
    setLastInput({ text, kwText: nextKwText, unit });
    onChangeKwText(nextKwText);
  }

  return (
    <TextField
      {...props}
      isOnSurface
      inputMode="decimal"
      value={isLastInputCurrent ? lastInput.text : convertPowerText(kwText, unit, convertKwToHorsepower)}
      trailing={<Text color="textSecondary">{unit}</Text>}
      hint={powerKw > 0 ? formatPower(powerKw) : undefined}
      onChangeText={setText}
    />
  );
}

export function PowerUnitSelector() {
  const { unit, setUnit } = usePowerUnit();
  return (
    <View style={styles.units}>
      <Text variant="caption" color="textSecondary">
        Enter power in
      </Text>
      <View style={styles.options}>
        {POWER_UNITS.map((option) => (
          <Chip
            key={option}
            label={option}
            accessibilityLabel={`Enter power in ${option}`}
            isSelected={option === unit}
            onPress={() => setUnit(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  units: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  options: { flexDirection: 'row', gap: 8 },
});
