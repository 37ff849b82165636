import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/theme';

export const TILE_COLUMN_COUNT = 2;
export const TILE_ROW_GAP = 14;

/** Lays out one or two tiles at half width each. Cells are positional, so a recycled row keeps its views. */
export function TileRow({ children }: { children: ReactNode }) {
  const [leftTile, rightTile] = Children.toArray(children);
  return (
    <View style={styles.row}>
      <View style={styles.cell}>{leftTile}</View>
      <View style={styles.cell}>{rightTile}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: TILE_ROW_GAP, flexDirection: 'row', gap: spacing.gridGap },
  cell: { flex: 1 },
});
