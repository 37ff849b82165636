import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { sizes, spacing } from './theme';

interface HeaderBarProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A centred title between two controls. */
export function HeaderBar({ title, leading, trailing }: HeaderBarProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <Text role="heading" variant="navigationTitle" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailingSide]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    marginBottom: 4,
    paddingHorizontal: spacing.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
