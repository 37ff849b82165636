import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DEFAULT_MAX_FONT_SCALE } from './Text';
import { textStyles } from './typography';

/** Centres an icon or flag on the first line of the text beside it, however many lines follow. */
export function FirstLineAdornment({ variant, children }: { variant: 'body' | 'caption'; children: ReactNode }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, DEFAULT_MAX_FONT_SCALE);
  return (
    <View style={{ height: textStyles[variant].lineHeight * fontScale, justifyContent: 'center' }}>{children}</View>
  );
}
