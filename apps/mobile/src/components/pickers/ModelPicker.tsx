import { findModel, getBrandName } from '@carspotting/domain/catalog/catalog';
import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ErrorText } from '../../ui/ErrorText';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { RarityDiamonds } from '../RarityDiamonds';
import { SearchablePicker } from '../SearchablePicker';
import { PickerHeading } from './PickerHeading';
import { listModelItems, type ModelItem } from './pickerItems';
import { useRecentChoices } from '../../services/useRecentChoices';

interface ModelPickerProps {
  isVisible: boolean;
  brandId: string;
  modelName: string | null;
  /** The row that selects null. A filter passes "Any model". */
  noModelLabel?: string;
  /** `modelName` is the catalog's spelling, free text or null. */
  onSelect: (modelName: string | null) => void;
  /** Also called after a choice. */
  onRequestClose: () => void;
}

export function ModelPicker(props: ModelPickerProps) {
  const { isVisible, brandId, modelName, noModelLabel = UNKNOWN_MODEL_LABEL, onSelect, onRequestClose } = props;
  const recentModels = useRecentChoices(`models:${brandId}`);

  function selectModel(name: string | null): void {
    if (name !== null) recentModels.addChoice(name);
    onSelect(name);
    onRequestClose();
  }

  function renderOption(name: string | null): ReactElement {
    const tier = findModel(brandId, name ?? '')?.tier;
    return (
      <ListRow
        title={name ?? noModelLabel}
        color={name === modelName ? 'accentText' : 'text'}
        trailing={
          <>
            {name === modelName && <Icon icon={Check} color="accentText" />}
            {tier && <RarityDiamonds rarity={tier} />}
          </>
        }
        onPress={() => selectModel(name)}
      />
    );
  }

  function renderItem(item: ModelItem): ReactElement {
    switch (item.type) {
      case 'heading':
        return <PickerHeading title={item.title} />;
      case 'none':
        return renderOption(null);
      case 'model':
        return renderOption(item.name);
      case 'freeText':
        return (
          <ListRow
            title={`Use “${item.name}”`}
            subtitle="A model that isn’t listed"
            icon={Plus}
            trailing={null}
            onPress={() => selectModel(item.name)}
          />
        );
      case 'error':
        return <ErrorText message={item.message} />;
    }
  }

  return (
    <FullScreenModal accessibilityLabel="Model picker" isVisible={isVisible} onRequestClose={onRequestClose}>
      <SearchablePicker
        title={getBrandName(brandId)}
        searchLabel="Search or type a model"
        searchItems={(query) => listModelItems(brandId, query, recentModels.choices)}
        getItemKey={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        onCancel={onRequestClose}
      />
    </FullScreenModal>
  );
}
