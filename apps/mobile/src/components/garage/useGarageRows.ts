import { useEffect, useMemo, type RefObject } from 'react';
import { buildGarageRows, type BrandSection, type GarageRow } from './garageRows';
import { searchBrandSections } from './garageSearch';

/** Returns the rows of the `sections` that match `searchText`, and scrolls the list to the top when that changes. */
export function useGarageRows(
  sections: BrandSection[],
  searchText: string,
  listRef: RefObject<{ scrollToTop: () => void } | null>,
): GarageRow[] {
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText, listRef]);
  return useMemo(() => buildGarageRows(searchBrandSections(sections, searchText)), [sections, searchText]);
}
