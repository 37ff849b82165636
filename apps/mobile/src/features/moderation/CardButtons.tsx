import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../ui/Button';
import { sizes } from '../../ui/theme';

const MIN_BUTTON_WIDTH = 110;

/** Holds `CardButton`s side by side, or stacked with large text. */
export function CardButtonRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export function CardButton(props: Omit<ComponentProps<typeof Button>, 'style'>) {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  return <Button {...props} style={[styles.button, { flexBasis }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minHeight: sizes.touchTarget, paddingHorizontal: 8 },
});
