import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { sizes, spacing } from './theme';

/** In a narrower window, equal sides cannot hold a `TextButton` with enlarged text. */
const MIN_EQUAL_SIDES_WIDTH = 360;

interface HeaderBarProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A centred title between two controls. */
export function HeaderBar({ title, subtitle, leading, trailing }: HeaderBarProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasEqualSides = width >= MIN_EQUAL_SIDES_WIDTH || fontScale <= 1;
  const sideStyle = [styles.side, hasEqualSides && styles.equalSide];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>{leading}</View>
      <View style={styles.titles}>
        <Text
          align="center"
          role="heading"
          variant="navigationTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[sideStyle, styles.trailingSide]}>{trailing}</View>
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
  side: { flexGrow: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  equalSide: { flexBasis: 0 },
  trailingSide: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1 },
});
