import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

const PANEL_PADDING = 14;

/** A row of `Chip`s that scrolls to the edges of its panel. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -PANEL_PADDING },
  content: { paddingHorizontal: PANEL_PADDING, gap: 8 },
});
