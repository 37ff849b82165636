import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { GarageList, type GarageListProps } from './GarageList';
import { GarageListRow } from './GarageListRow';
import type { BrandSection, GarageRow } from './garageRows';
import { useGarageRows } from './useGarageRows';

interface BrandGroupListProps extends Omit<GarageListProps<GarageRow>, 'listRef' | 'rows' | 'renderRow'> {
  /** The garage's owner. */
  userId: string;
  sections: BrandSection[];
  searchText?: string;
}

/** A garage's brand and model groups as one virtualised list. */
export function BrandGroupList({ userId, sections, searchText = '', ...listProps }: BrandGroupListProps) {
  const listRef = useRef<FlashListRef<GarageRow>>(null);
  const rows = useGarageRows(sections, searchText, listRef);
  return (
    <GarageList
      {...listProps}
      listRef={listRef}
      rows={rows}
      renderRow={(row) => <GarageListRow userId={userId} row={row} />}
    />
  );
}
