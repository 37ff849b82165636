import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The result of `forwardRef`, with which react-native-web defines `Text` and `TextInput`. */
export interface ForwardRefComponent {
  render(props: TextProps, ref: Ref<HTMLElement>): ReactNode;
}

function scaleTextProps(props: TextProps, textScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const multiplier = Math.min(textScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Simulates the system's text size, which react-native-web fixes at 1. Call it before the first render. */
export function applyTextScale(textScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, textScale), ref);
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale: textScale });
}
