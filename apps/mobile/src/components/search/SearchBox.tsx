import { LIMITS } from '@carspotting/domain/limits';
import { useEffect, useState, type ComponentProps } from 'react';
import { SearchField } from '../../ui/SearchField';
import { useDebouncedValue } from '../../ui/useDebouncedValue';

interface SearchBoxProps extends Pick<ComponentProps<typeof SearchField>, 'label' | 'autoFocus' | 'style'> {
  /** Called with the trimmed text after each pause in typing. Must be stable. */
  onSearch: (query: string) => void;
}

/** Holds the typed text itself, so that a keystroke renders only this field. */
export function SearchBox({ onSearch, ...fieldProps }: SearchBoxProps) {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  useEffect(() => onSearch(query), [onSearch, query]);
  return <SearchField {...fieldProps} value={text} maxLength={LIMITS.searchQueryLength} onChangeText={setText} />;
}
