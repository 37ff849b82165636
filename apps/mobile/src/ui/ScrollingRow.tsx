import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from './theme';

interface ScrollingRowProps {
  /** The horizontal padding of the parent. Defaults to the screen margin. */
  parentPadding?: number;
  children: ReactNode;
}

/** A horizontal row that starts inside the padding of its parent and scrolls to the parent's edges. */
export function ScrollingRow({ parentPadding = spacing.screenMargin, children }: ScrollingRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: parentPadding }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 0 }, content: { gap: 8 } });
