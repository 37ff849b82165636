// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- The one use of FlashList.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

const STALE_INDEX_MESSAGE = 'index out of bounds';

/** FlashList throws when a cell's layout event arrives after the list has shrunk (Shopify/flash-list#2291). */
function ListCell({ onLayout, ...viewProps }: ViewProps & { ref?: Ref<View> }) {
  function handleLayout(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!(error instanceof Error && error.message.startsWith(STALE_INDEX_MESSAGE))) throw error;
    }
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}

/** The app's FlashList. */
export function RecyclerList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return <FlashList CellRendererComponent={ListCell} {...props} />;
}
