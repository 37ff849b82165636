import { LIMITS } from '@carspotting/domain/limits';
import { useEffect, useState } from 'react';
import { SearchField } from '../../ui/SearchField';
import { useDebouncedValue } from '../../ui/useDebouncedValue';

/** Holds the typed text itself, so that a keystroke renders only this field. `onSearch` must be stable. */
export function SearchBox({ onSearch }: { onSearch: (query: string) => void }) {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  useEffect(() => onSearch(query), [onSearch, query]);
  return (
    <SearchField
      label="Cars, tags and spotters"
      value={text}
      maxLength={LIMITS.searchQueryLength}
      onChangeText={setText}
    />
  );
}
