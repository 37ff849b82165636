import { listTrims } from '@carspotting/domain/catalog/typeAhead';
import { buildMatchKey } from '@carspotting/domain/text';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { ChipRow } from './ChipRow';

interface TrimInputProps extends Pick<TextFieldProps, 'label' | 'error'> {
  brandId: string | null;
  modelName: string | null;
  trim: string;
  onChangeTrim: (trim: string) => void;
}

/** A text field above the model's catalog trims that match it. */
export function TrimInput({ brandId, modelName, trim, onChangeTrim, ...props }: TrimInputProps) {
  const catalogTrims = listTrims(brandId ?? '', modelName ?? '');
  const suggestions = catalogTrims.filter(({ name }) => buildMatchKey(name).includes(buildMatchKey(trim)));
  return (
    <View style={styles.group}>
      <TextField
        {...props}
        isOnSurface
        placeholder="Version or edition"
        autoCapitalize="words"
        autoCorrect={false}
        value={trim}
        onChangeText={onChangeTrim}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(({ name }) => (
            <Chip key={name} label={name} isSelected={name === trim} onPress={() => onChangeTrim(name)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 4 } });
