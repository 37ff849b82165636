import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme, type ColorName } from './theme';
import { textStyles, type TextVariant } from './typography';

/** Large type grows less with the system's text size, as the platform's own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  figure: 1.4,
  heading: 1.5,
  navigationTitle: 1.4,
  badge: 1.3,
};
export const DEFAULT_MAX_FONT_SCALE = 2;

const IsNestedContext = createContext(false);
/** Android applies a nested text's line height to the whole line, which clips the larger text around it. */
const INHERITED_LINE_HEIGHT = { lineHeight: undefined };

/** The line height of Inter and Barlow Condensed, as a multiple of the font size. */
const NATURAL_LINE_HEIGHT = 1.21;

/**
 * Replaces the variant's line height with padding. iOS fits text by its font size alone, so a frame that is rounded to
 * just under a fixed line height would shrink the font to 4 points.
 */
function buildFittedStyle(variant: TextVariant): TextStyle {
  const { fontSize, lineHeight } = textStyles[variant];
  return { lineHeight: undefined, paddingVertical: (lineHeight - fontSize * NATURAL_LINE_HEIGHT) / 2 };
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const isNested = use(IsNestedContext);
  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
        style={[
          textStyles[variant],
          isNested && INHERITED_LINE_HEIGHT,
          props.adjustsFontSizeToFit && buildFittedStyle(variant),
          { color: colors[color], textAlign: align },
          style,
        ]}
        {...props}
      />
    </IsNestedContext>
  );
}
