import { applyCarChanges } from '@carspotting/domain/catalog/carChanges';
import { getBrandName } from '@carspotting/domain/catalog/catalog';
import { POPULAR_BRAND_IDS } from '@carspotting/domain/catalog/typeAhead';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandLogo } from '../../../components/BrandLogo';
import { ChipRow } from '../../../components/carFields/ChipRow';
import { BrandPicker } from '../../../components/pickers/BrandPicker';
import { useRecentChoices } from '../../../services/useRecentChoices';
import { Chip } from '../../../ui/Chip';
import { ErrorText } from '../../../ui/ErrorText';
import { ValueRow } from '../../../ui/ValueRow';
import { useSpotField, useSpotForm, useSpotFormValue } from '../spotFormStore';

/** Until a brand is chosen, recent and popular brands are one tap away. */
export function BrandRow() {
  const form = useSpotForm();
  const brandId = useSpotField('brandId');
  const error = useSpotFormValue(({ errors }) => errors.brandId);
  const recentBrands = useRecentChoices('brands');
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function setBrand(nextBrandId: string): void {
    form.updateFields(applyCarChanges(form.getValue().draft.fields, { brandId: nextBrandId }));
  }

  return (
    <View>
      <ValueRow
        label="Brand"
        value={brandId && getBrandName(brandId)}
        adornment={brandId && <BrandLogo brandId={brandId} size={24} />}
        onPress={() => setIsPickerVisible(true)}
      />
      {brandId === null && (
        <View style={styles.suggestions}>
          <ErrorText message={error} />
          <ChipRow>
            {[...new Set([...recentBrands.choices, ...POPULAR_BRAND_IDS])].map((id) => (
              <Chip
                key={id}
                label={getBrandName(id)}
                accessibilityLabel={`Set brand to ${getBrandName(id)}`}
                leading={<BrandLogo brandId={id} size={20} />}
                onPress={() => {
                  recentBrands.addChoice(id);
                  setBrand(id);
                }}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <BrandPicker
        isVisible={isPickerVisible}
        brandId={brandId}
        onSelect={setBrand}
        onRequestClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { paddingBottom: 8, gap: 4 } });
