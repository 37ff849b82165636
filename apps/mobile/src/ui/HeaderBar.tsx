import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { sizes, spacing } from './theme';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/** A longer title is truncated: React Native ignores `minimumFontScale`, and would shrink it until it is unreadable. */
const MAX_FITTED_TITLE_LENGTH = 30;

interface HeaderBarProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A centred title between two controls. */
export function HeaderBar({ title, subtitle, leading, trailing }: HeaderBarProps) {
  const { fontScale } = useWindowDimensions();
  // In a narrow window, equal sides cannot hold a `TextButton` with enlarged text.
  const hasEqualSides = !useIsNarrowWindow() || fontScale <= 1;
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
          adjustsFontSizeToFit={title.length <= MAX_FITTED_TITLE_LENGTH}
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
