import { fireEventAsync, screen, within } from '@testing-library/react-native';
import type { TestApi, TestUser } from './createTestApi';
import { COPY_NUMBERED_SPOTS_SQL } from '../../api/test/numberedSpots';
import { renderApp } from './renderApp';

export const AMSTERDAM = { lat: 52.37, lng: 4.89, locationSource: 'manual', localityName: 'Amsterdam' };

/** Creates the Porsches `Result 1` (the newest) to `Result <spotCount>`. */
export async function createNumberedSpots(api: TestApi, owner: TestUser, spotCount: number, fields = {}) {
  const spot = await api.createSpot(owner, { modelName: 'Result 1', ...fields });
  await api.queryRows(COPY_NUMBERED_SPOTS_SQL, [spot.id, spotCount]);
}

export async function selectTab(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}

export async function renderSearch(api: TestApi, user: TestUser) {
  const app = await renderApp(api, { user });
  await selectTab('Search');
  return app;
}

export async function typeSearchText(text: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Cars, tags and spotters'), text);
}

export function listLabels(pattern: RegExp, container = screen): string[] {
  return container.queryAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export function queryMapPanel() {
  return within(screen.getByTestId('mapPanel')) as typeof screen;
}

/** Scrolls the list that holds `element`. Under Jest, each row is 100 points high and wide. */
export async function scrollList(element, contentOffset: { x: number; y: number }) {
  let list = element;
  while (list.type !== 'RCTScrollView') list = list.parent;
  const size = { width: 400, height: 900 };
  await fireEventAsync.scroll(list, { nativeEvent: { contentOffset, contentSize: size, layoutMeasurement: size } });
}
