import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../ui/theme';

/** A narrow item grows with the system's text size, up to this fraction. */
const MAX_GROWN_FRACTION = 0.66;

interface CarouselProps<Item> {
  items: Item[];
  /** An item's share of the width between the screen margins. */
  widthFraction: number;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
}

/** A row that scrolls past the screen margins and snaps to its items. */
export function Carousel<Item>({ items, widthFraction, getKey, renderItem }: CarouselProps<Item>) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scaledFraction = Math.max(widthFraction, Math.min(widthFraction * fontScale, MAX_GROWN_FRACTION));
  const width = Math.round((windowWidth - 2 * spacing.screenMargin) * scaledFraction);
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={[styles.item, { width }]}>{renderItem(item, index)}</View>}
      initialNumToRender={3}
      windowSize={3}
      snapToInterval={width + spacing.gridGap}
      decelerationRate="fast"
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.screenMargin, flexGrow: 0 },
  // Every item is as high as the highest.
  item: { flexGrow: 1 },
  content: { paddingHorizontal: spacing.screenMargin, gap: spacing.gridGap },
});
