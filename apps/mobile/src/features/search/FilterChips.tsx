import { getBrandName } from '@carspotting/domain/catalog/catalog';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { BrandPicker } from '../../components/pickers/BrandPicker';
import { ModelPicker } from '../../components/pickers/ModelPicker';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { SearchFilters } from '../../services/search/useSpotSearch';
import { Chip } from '../../ui/Chip';
import { ScrollingRow } from '../../ui/ScrollingRow';

export type CarFilter = Pick<SearchFilters, 'brandId' | 'modelName'>;

/** The brand and model filters, and the links to the categories. */
export function FilterChips({ filter, onChange }: { filter: CarFilter; onChange: (filter: CarFilter) => void }) {
  const { brandId, modelName } = filter;
  const navigation = useAppNavigation();
  const [openPicker, setOpenPicker] = useState<'brand' | 'model' | null>(null);
  const [isModelPickerNext, setIsModelPickerNext] = useState(false);
  const brandName = brandId && getBrandName(brandId);

  /** A model belongs to a brand, so the brand is asked first. */
  function chooseModel(): void {
    setIsModelPickerNext(!brandId);
    setOpenPicker(brandId ? 'model' : 'brand');
  }

  function continueAfterBrandPicker(): void {
    if (isModelPickerNext && brandId) setOpenPicker('model');
    setIsModelPickerNext(false);
  }

  return (
    <>
      <ScrollingRow>
        <Chip
          label={brandName ?? 'Brand'}
          accessibilityLabel={`Brand filter, ${brandName ?? 'any'}`}
          trailingIcon={ChevronDown}
          isSelected={brandId !== undefined}
          onPress={() => setOpenPicker('brand')}
        />
        <Chip
          label={modelName ?? 'Model'}
          accessibilityLabel={`Model filter, ${modelName ?? 'any'}`}
          trailingIcon={ChevronDown}
          isSelected={modelName !== undefined}
          onPress={chooseModel}
        />
        {brandId && <Chip label="Clear" accessibilityLabel="Clear filters" icon={X} onPress={() => onChange({})} />}
        <Chip label="Countries" icon={Globe} onPress={() => navigation.navigate('Countries')} />
        <Chip label="Brands A–Z" onPress={() => navigation.navigate('Brands')} />
      </ScrollingRow>
      <BrandPicker
        isVisible={openPicker === 'brand'}
        brandId={brandId ?? null}
        onSelect={(selectedBrandId) => selectedBrandId !== brandId && onChange({ brandId: selectedBrandId })}
        onClear={() => onChange({})}
        onRequestClose={() => setOpenPicker(null)}
        onClosed={continueAfterBrandPicker}
      />
      {brandId && (
        <ModelPicker
          isVisible={openPicker === 'model'}
          brandId={brandId}
          modelName={modelName ?? null}
          noModelLabel="Any model"
          onSelect={(selectedModelName) => onChange({ brandId, modelName: selectedModelName ?? undefined })}
          onRequestClose={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
