import { applyCarChanges } from '@carspotting/domain/catalog/carChanges';
import { getBrandName } from '@carspotting/domain/catalog/catalog';
import { useState } from 'react';
import { View } from 'react-native';
import { ErrorText } from '../../../ui/ErrorText';
import { Divider } from '../../../ui/Panel';
import { createStylesHook, radii } from '../../../ui/theme';
import { ValueRow } from '../../../ui/ValueRow';
import { BrandLogo } from '../../BrandLogo';
import { BrandPicker } from '../../pickers/BrandPicker';
import { ModelPicker } from '../../pickers/ModelPicker';
import type { CorrectedSpot, CorrectionForm } from './useCorrectionForm';

/** The pickers of a brand or model correction. A new brand comes with a model of its own. */
export function CarPickerRows({ spot, form }: { spot: CorrectedSpot; form: CorrectionForm }) {
  const { draft, errors, updateDraft } = form;
  const styles = useStyles();
  const [openPicker, setOpenPicker] = useState<'brand' | 'model' | null>(null);
  const closePicker = () => setOpenPicker(null);
  const isBrandCorrection = draft.field === 'brandId';
  const brandId = (isBrandCorrection ? draft.brandId : spot.brandId) || null;
  const modelKey = isBrandCorrection ? 'newModelName' : 'modelName';

  function selectBrand(nextBrandId: string): void {
    if (nextBrandId === brandId) return;
    const currentCar = { brandId: spot.brandId, modelName: spot.modelName ?? '', trim: '' };
    updateDraft({
      brandId: nextBrandId,
      newModelName: applyCarChanges(currentCar, { brandId: nextBrandId }).modelName,
    });
  }

  return (
    <View style={styles.field}>
      <View style={[styles.rows, errors.value !== undefined && styles.invalidRows]}>
        {isBrandCorrection && (
          <ValueRow
            label="Correct brand"
            value={brandId && getBrandName(brandId)}
            adornment={brandId && <BrandLogo brandId={brandId} size={24} />}
            onPress={() => setOpenPicker('brand')}
          />
        )}
        {isBrandCorrection && brandId && <Divider />}
        {brandId && (
          <ValueRow
            label="Correct model"
            value={draft[modelKey] || null}
            placeholder={isBrandCorrection ? 'Optional' : 'Choose'}
            onPress={() => setOpenPicker('model')}
          />
        )}
      </View>
      <ErrorText message={errors.value} />
      <BrandPicker
        isVisible={openPicker === 'brand'}
        brandId={brandId}
        onSelect={selectBrand}
        onRequestClose={closePicker}
      />
      {brandId && (
        <ModelPicker
          isVisible={openPicker === 'model'}
          brandId={brandId}
          modelName={draft[modelKey] || null}
          onSelect={(modelName) => updateDraft({ [modelKey]: modelName ?? '' })}
          onRequestClose={closePicker}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  rows: {
    paddingHorizontal: 14,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  invalidRows: { borderColor: colors.dangerText },
}));
