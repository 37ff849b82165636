import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DEFAULT_MAX_FONT_SCALE } from './Text';
import { textStyles } from './typography';

interface FirstLineAdornmentProps {
  variant: 'body' | 'caption';
  /** The text's `maxFontSizeMultiplier`. */
  maxFontScale?: number;
  children: ReactNode;
}

/** Centres an icon or flag on the first line of the text beside it, however many lines follow. */
export function FirstLineAdornment({
  variant,
  maxFontScale = DEFAULT_MAX_FONT_SCALE,
  children,
}: FirstLineAdornmentProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  return (
    <View style={{ height: textStyles[variant].lineHeight * fontScale, justifyContent: 'center' }}>{children}</View>
  );
}
