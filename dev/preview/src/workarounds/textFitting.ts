import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ForwardRefComponent } from './textScale';

/** React Native's limit on both platforms. */
const MIN_FONT_SIZE = 4;
const FONT_SIZE_STEP = 0.5;

function fitText(element: HTMLElement, { style }: TextProps): void {
  const maxFontSize = StyleSheet.flatten(style)?.fontSize;
  if (!maxFontSize) return;
  for (let fontSize = maxFontSize; fontSize >= MIN_FONT_SIZE; fontSize -= FONT_SIZE_STEP) {
    element.style.fontSize = `${fontSize}px`;
    if (element.scrollWidth <= element.clientWidth) return;
  }
}

/**
 * Simulates `adjustsFontSizeToFit` for one line, which react-native-web ignores. It replaces the `ref` of such a `Text`.
 * Call it before `applyTextScale`.
 */
export function enableTextFitting(): void {
  const component = Text as unknown as ForwardRefComponent;
  const { render } = component;
  component.render = (props, ref) => {
    if (!props.adjustsFontSizeToFit) return render(props, ref);
    return render(props, (element: HTMLElement | null) => {
      if (element) fitText(element, props);
    });
  };
}
