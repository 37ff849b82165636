import { getCountryName } from '@carspotting/domain/countries';
import { useState } from 'react';
import { ValueRow } from '../ui/ValueRow';
import { CountryFlag } from './CountryFlag';
import { CountryPicker } from './CountryPicker';

interface CountryRowProps {
  countryCode: string | null;
  onChange: (countryCode: string) => void;
}

/** A form row with the chosen country, which opens the country picker. */
export function CountryRow({ countryCode, onChange }: CountryRowProps) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <ValueRow
        label="Country"
        value={countryCode && getCountryName(countryCode)}
        adornment={countryCode && <CountryFlag countryCode={countryCode} height={14} />}
        onPress={() => setIsPickerVisible(true)}
      />
      <CountryPicker
        isVisible={isPickerVisible}
        countryCode={countryCode}
        onSelect={onChange}
        onRequestClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
