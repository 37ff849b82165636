import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { View } from 'react-native';
import { RecyclerList } from '../../ui/RecyclerList';
import { RefreshControl } from '../../ui/RefreshControl';
import { spacing } from '../../ui/theme';

export interface GarageListProps<Row> {
  listRef: RefObject<FlashListRef<Row> | null>;
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when there is no row. */
  emptyState: ReactNode;
  /** Space below the last row, for a floating button or the home indicator. */
  bottomPadding: number;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** A virtualised list of brand headings and tile rows. */
export function GarageList<Row extends { key: string; type: string }>(props: GarageListProps<Row>) {
  const { listRef, rows, renderRow } = props;
  useScrollToTop(listRef);
  return (
    <RecyclerList
      ref={listRef}
      testID="brandGroupList"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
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
