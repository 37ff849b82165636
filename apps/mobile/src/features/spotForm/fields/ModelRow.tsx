import { applyCarChanges } from '@carspotting/domain/catalog/carChanges';
import { useState } from 'react';
import { View } from 'react-native';
import { BrandPicker } from '../../../components/pickers/BrandPicker';
import { ModelPicker } from '../../../components/pickers/ModelPicker';
import { ValueRow } from '../../../ui/ValueRow';
import { useSpotField, useSpotForm } from '../spotFormStore';

/** Without a brand, it asks for the brand first. */
export function ModelRow() {
  const form = useSpotForm();
  const brandId = useSpotField('brandId');
  const modelName = useSpotField('modelName') || null;
  const [openPicker, setOpenPicker] = useState<'brand' | 'model' | null>(null);
  const closePicker = () => setOpenPicker(null);

  return (
    <View>
      <ValueRow
        label="Model"
        value={modelName}
        placeholder="Optional"
        onPress={() => setOpenPicker(brandId ? 'model' : 'brand')}
      />
      <BrandPicker
        isVisible={openPicker === 'brand'}
        brandId={brandId}
        onSelect={(nextBrandId) => form.updateFields({ brandId: nextBrandId })}
        onRequestClose={closePicker}
        onClosed={() => brandId && setOpenPicker('model')}
      />
      {brandId && (
        <ModelPicker
          isVisible={openPicker === 'model'}
          brandId={brandId}
          modelName={modelName}
          onSelect={(name) =>
            form.updateFields(applyCarChanges(form.getValue().draft.fields, { modelName: name ?? '' }))
          }
          onRequestClose={closePicker}
        />
      )}
    </View>
  );
}
