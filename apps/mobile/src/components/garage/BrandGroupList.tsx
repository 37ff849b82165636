import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RefreshControl } from '../../ui/RefreshControl';
import { spacing } from '../../ui/theme';
import { TileRow } from '../tiles/TileRow';
import { BrandHeader } from './BrandHeader';
import { buildGarageRows, type BrandSection, type GarageRow, type GarageTile } from './garageRows';
import { searchBrandSections } from './garageSearch';
import { ModelTile } from './ModelTile';
import { QueuedSpotTile } from './QueuedSpotTile';

function renderTile(userId: string, { brandId, brandName }: BrandSection, tile?: GarageTile): ReactNode {
  if (!tile) return null;
  if (tile.type === 'queued') return <QueuedSpotTile queuedSpot={tile.queuedSpot} />;
  return <ModelTile userId={userId} brandId={brandId} brandName={brandName} modelGroup={tile.modelGroup} />;
}

function renderRow(userId: string, row: GarageRow): ReactElement {
  if (row.type === 'brand') return <BrandHeader userId={userId} brandGroup={row.section} />;
  return (
    <TileRow>
      {renderTile(userId, row.section, row.tiles[0])}
      {renderTile(userId, row.section, row.tiles[1])}
    </TileRow>
  );
}

interface BrandGroupListProps {
  /** The garage's owner. */
  userId: string;
  sections: BrandSection[];
  searchText?: string;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when there is no section, or none matches `searchText`. */
  emptyState: ReactNode;
  /** Space below the last row, for a floating button or the home indicator. */
  bottomPadding: number;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** A garage's brand and model groups as one virtualised list. */
export function BrandGroupList(props: BrandGroupListProps) {
  const { userId, sections, searchText = '' } = props;
  const rows = useMemo(() => buildGarageRows(searchBrandSections(sections, searchText)), [sections, searchText]);
  const listRef = useRef<FlashListRef<GarageRow>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText]);

  return (
    <FlashList
      ref={listRef}
      testID="brandGroupList"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(userId, item)}
      ListHeaderComponent={<View>{props.header}</View>}
      ListEmptyComponent={<View>{props.emptyState}</View>}
      ListFooterComponent={<View>{props.footer}</View>}
      refreshControl={<RefreshControl refreshing={props.isRefreshing} onRefresh={props.onRefresh} />}
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.screenMargin, paddingBottom: props.bottomPadding }}
    />
  );
}
