import { TextField, type TextFieldProps } from '../../../ui/TextField';
import { useSpotField, useSpotForm, useSpotFormValue } from '../spotFormStore';

interface SpotTextFieldProps extends TextFieldProps {
  name: 'year' | 'colour' | 'plate' | 'caption' | 'tags';
}

/** A text field bound to the draft's field `name`. */
export function SpotTextField({ name, ...props }: SpotTextFieldProps) {
  const form = useSpotForm();
  const value = useSpotField(name);
  const error = useSpotFormValue(({ errors }) => errors[name]);
  return (
    <TextField
      isOnSurface
      value={value}
      error={error}
      onChangeText={(text) => form.updateFields({ [name]: text })}
      {...props}
    />
  );
}
