import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

/** Also reports the end of the sheet's dismissal, as iOS does and Jest's `Modal` does not. */
export async function chooseSheetAction(name: string | RegExp) {
  await screen.findByRole('button', { name });
  const [modal] = screen.UNSAFE_getAllByProps({ visible: true, transparent: true });
  await pressButton(name);
  await waitFor(() => expect(modal.props.visible).toBe(false));
  await fireEventAsync(modal, 'dismiss');
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function selectTab(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}

export function listLabels(pattern: RegExp, container = screen): string[] {
  return container.queryAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

/** Scrolls the list that holds `element`. Under Jest, each row is 100 points high and wide. */
export async function scrollList(element, contentOffset: { x: number; y: number }) {
  let list = element;
  while (list.type !== 'RCTScrollView') list = list.parent;
  const size = { width: 400, height: 900 };
  await fireEventAsync.scroll(list, { nativeEvent: { contentOffset, contentSize: size, layoutMeasurement: size } });
}
