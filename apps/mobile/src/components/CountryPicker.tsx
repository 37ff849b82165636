import { listCountries, type Country } from '@carspotting/domain/countries';
import { buildMatchKey } from '@carspotting/domain/text';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import { FullScreenModal } from '../ui/FullScreenModal';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { CountryFlag } from './CountryFlag';
import { SearchablePicker } from './SearchablePicker';

interface CountryPickerProps {
  isVisible: boolean;
  countryCode: string | null;
  onSelect: (countryCode: string) => void;
  onRequestClose: () => void;
}

function searchCountries(query: string): Country[] {
  const queryKey = buildMatchKey(query);
  return listCountries().filter(
    ({ code, name }) => buildMatchKey(name).includes(queryKey) || code.toLowerCase() === queryKey,
  );
}

export function CountryPicker({ isVisible, countryCode, onSelect, onRequestClose }: CountryPickerProps) {
  return (
    <FullScreenModal accessibilityLabel="Country picker" isVisible={isVisible} onRequestClose={onRequestClose}>
      <SearchablePicker
        title="Country"
        searchLabel="Search countries"
        searchItems={searchCountries}
        getItemKey={(country) => country.code}
        emptyState={<EmptyState icon={Globe} title="No such country" message="Try its English name." />}
        onCancel={onRequestClose}
        renderItem={({ code, name }) => (
          <ListRow
            title={name}
            leading={<CountryFlag countryCode={code} height={18} />}
            trailing={code === countryCode ? <Icon icon={Check} color="accentText" /> : null}
            onPress={() => {
              onSelect(code);
              onRequestClose();
            }}
          />
        )}
      />
    </FullScreenModal>
  );
}
