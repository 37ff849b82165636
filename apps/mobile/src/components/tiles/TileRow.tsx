import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/theme';

export const TILE_COLUMN_COUNT = 2;
export const TILE_ROW_GAP = 14;

interface TileRowProps {
  /** Gives the first tile the whole row. */
  isWide?: boolean;
  children: ReactNode;
}

/** Lays out one or two tiles at half width each. Cells are positional, so a recycled row keeps its views. */
export function TileRow({ isWide, children }: TileRowProps) {
  const [leftTile, rightTile] = Children.toArray(children);
  return (
    <View style={styles.row}>
      <View style={styles.cell}>{leftTile}</View>
      {!isWide && <View style={styles.cell}>{rightTile}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: TILE_ROW_GAP, flexDirection: 'row', gap: spacing.gridGap },
  cell: { flex: 1 },
});
