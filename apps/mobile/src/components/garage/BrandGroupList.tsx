import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { GarageList, type GarageListProps } from './GarageList';
import { GarageListRow } from './GarageListRow';
import { buildGarageRows, type BrandSection, type GarageRow } from './garageRows';

interface BrandGroupListProps extends Omit<GarageListProps<GarageRow>, 'listRef' | 'rows' | 'renderRow'> {
  /** The garage's owner. */
  userId: string;
  sections: BrandSection[];
}

/** A garage's brand and model groups as one virtualised list. */
export function BrandGroupList({ userId, sections, ...listProps }: BrandGroupListProps) {
  const rows = useMemo(() => buildGarageRows(sections), [sections]);
  const listRef = useRef<FlashListRef<GarageRow>>(null);
  return (
    <GarageList
      {...listProps}
      listRef={listRef}
      rows={rows}
      renderRow={(row) => <GarageListRow userId={userId} row={row} />}
    />
  );
}
