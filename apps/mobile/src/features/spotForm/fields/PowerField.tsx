import { convertHorsepowerToKw, convertKwToHorsepower, formatPower, parsePower } from '@carspotting/domain/power';
import { useState } from 'react';
import { Text } from '../../../ui/Text';
import { TextField, type TextFieldProps } from '../../../ui/TextField';
import { useSpotField, useSpotForm, useSpotFormValue } from '../spotFormStore';

export type PowerUnit = 'hp' | 'kW';

interface PowerFieldProps extends Pick<TextFieldProps, 'label' | 'style'> {
  name: 'powerCombustionKw' | 'powerElectricKw';
  unit: PowerUnit;
}

/** Text that is not a number is returned unchanged, so that validation reports it. */
function convertPowerText(text: string, unit: PowerUnit, convertPower: (power: number) => number): string {
  const power = parsePower(text);
  return unit === 'kW' || Number.isNaN(power) ? text : String(convertPower(power));
}

/** Shows the power in `unit`. The draft always holds kW. */
export function PowerField({ name, unit, ...props }: PowerFieldProps) {
  const form = useSpotForm();
  const kwText = useSpotField(name);
  const error = useSpotFormValue(({ errors }) => errors[name]);
  // A conversion to kW and back would drop a half-typed decimal.
  const [lastInput, setLastInput] = useState({ text: '', kwText: '', unit });
  const isLastInputCurrent = lastInput.kwText === kwText && lastInput.unit === unit;
  const powerKw = parsePower(kwText);

  function setText(text: string): void {
    const nextKwText = convertPowerText(text, unit, convertHorsepowerToKw);
    setLastInput({ text, kwText: nextKwText, unit });
    form.updateFields({ [name]: nextKwText });
  }

  return (
    <TextField
      {...props}
      isOnSurface
      inputMode="decimal"
      value={isLastInputCurrent ? lastInput.text : convertPowerText(kwText, unit, convertKwToHorsepower)}
      trailing={<Text color="textSecondary">{unit}</Text>}
      hint={powerKw > 0 ? formatPower(powerKw) : undefined}
      error={error}
      onChangeText={setText}
    />
  );
}
