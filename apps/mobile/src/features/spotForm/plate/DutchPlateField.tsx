import {
  DUTCH_PLATE_LENGTH,
  formatDutchPlate,
  normalizeDutchPlateInput,
} from '@carspotting/domain/dutchPlates/sidecodes';
import { normalizePlate } from '@carspotting/domain/spotFields';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { fixedColors, useTheme } from '../../../ui/theme';
import { fontFamilies } from '../../../ui/typography';

export const PLATE_HEIGHT = 54;

interface DutchPlateFieldProps {
  plate: string;
  onChange: (plate: string) => void;
  onSubmit: () => void;
}

/** A text field drawn as a Dutch plate. A longer plate, entered under Details, is shown and edited unformatted. */
export function DutchPlateField({ plate, onChange, onSubmit }: DutchPlateFieldProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isTooLong = normalizePlate(plate).length > DUTCH_PLATE_LENGTH;
  return (
    <View style={[styles.plate, isFocused && { borderColor: colors.text }]}>
      <View aria-hidden style={styles.countryBand}>
        <Text variant="badge" color="onPhoto">
          NL
        </Text>
      </View>
      <TextInput
        aria-label="Dutch plate"
        value={isTooLong ? plate : formatDutchPlate(plate)}
        placeholder={isFocused ? undefined : 'XX-999-X'}
        placeholderTextColor={fixedColors.platePlaceholder}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        keyboardAppearance={colorScheme}
        enterKeyHint="search"
        maxFontSizeMultiplier={1}
        selectionColor={fixedColors.plateBand}
        style={[styles.input, isTooLong && styles.longInput]}
        onChangeText={(text) => onChange(isTooLong ? text : formatDutchPlate(normalizeDutchPlateInput(text)))}
        onSubmitEditing={() => onSubmit()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flex: 1,
    height: PLATE_HEIGHT,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 9,
    borderWidth: 1.5,
    borderColor: fixedColors.plateBorder,
    backgroundColor: fixedColors.accent,
  },
  countryBand: {
    width: 30,
    paddingBottom: 5,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: fixedColors.plateBand,
  },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    textAlign: 'center',
    includeFontPadding: false,
    color: fixedColors.onAccent,
    fontFamily: fontFamilies.condensed,
    fontSize: 36,
    letterSpacing: 2,
  },
  longInput: { fontSize: 26, letterSpacing: 1 },
});
