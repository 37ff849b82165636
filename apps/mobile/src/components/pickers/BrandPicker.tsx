import { OTHER_BRAND_ID } from '@carspotting/domain/catalog/catalog';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { BrandLogo } from '../BrandLogo';
import { SearchablePicker } from '../SearchablePicker';
import { BrandGrid } from './BrandGrid';
import { PickerHeading } from './PickerHeading';
import { listBrandItems, type BrandItem } from './pickerItems';
import { useRecentChoices } from '../../services/useRecentChoices';

interface BrandPickerProps {
  isVisible: boolean;
  brandId: string | null;
  onSelect: (brandId: string) => void;
  /** Adds an "Any brand" row, for a filter. */
  onClear?: () => void;
  /** Also called after a choice. */
  onRequestClose: () => void;
  onClosed?: () => void;
}

export function BrandPicker({ isVisible, brandId, onSelect, onClear, onRequestClose, onClosed }: BrandPickerProps) {
  const recentBrands = useRecentChoices('brands');
  const checkMark = <Icon icon={Check} color="accentText" />;

  function selectBrand(selectedBrandId: string): void {
    recentBrands.addChoice(selectedBrandId);
    onSelect(selectedBrandId);
    onRequestClose();
  }

  function clearBrand(): void {
    onClear?.();
    onRequestClose();
  }

  function renderItem(item: BrandItem): ReactElement {
    switch (item.type) {
      case 'heading':
        return <PickerHeading title={item.title} />;
      case 'any':
        return <ListRow title="Any brand" trailing={brandId === null ? checkMark : null} onPress={clearBrand} />;
      case 'grid':
        return <BrandGrid brands={item.brands} selectedBrandId={brandId} onSelect={selectBrand} />;
      case 'brand':
        return (
          <ListRow
            title={item.brand.name}
            subtitle={item.brand.id === OTHER_BRAND_ID ? 'For a brand that isn’t listed' : undefined}
            leading={<BrandLogo brandId={item.brand.id} size={30} />}
            trailing={item.brand.id === brandId ? checkMark : null}
            onPress={() => selectBrand(item.brand.id)}
          />
        );
    }
  }

  return (
    <FullScreenModal
      accessibilityLabel="Brand picker"
      isVisible={isVisible}
      onRequestClose={onRequestClose}
      onClosed={onClosed}
    >
      <SearchablePicker
        title="Brand"
        searchLabel="Search brands"
        searchItems={(query) => listBrandItems(query, recentBrands.choices, onClear !== undefined)}
        getItemKey={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        onCancel={onRequestClose}
      />
    </FullScreenModal>
  );
}
