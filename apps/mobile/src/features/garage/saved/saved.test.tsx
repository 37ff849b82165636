import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { renderRoute } from '../../../../test/renderRoute';
import { pressButton } from '../../../../test/screenActions';
import { createSpotScenario } from '../../../../test/socialSteps';

test('a spot liked from Search shows as liked there and in the Saved view that was loaded earlier', async () => {
  const { api, viewer, spot } = await createSpotScenario();
  await api.fetchJson(viewer, `/v1/spots/${spot.id}/save`, { method: 'PUT' });
  await renderRoute(api, viewer, 'Tabs');
  fireEvent.press(await screen.findByText('Saved'));
  await screen.findByLabelText('Porsche 911');
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Search' }));
  await pressButton(/^Porsche 911/);

  await pressButton('Like, 0 likes');
  await pressButton('Back');

  expect(await screen.findByLabelText('1 like, liked by you')).toBeOnTheScreen();
  await fireEventAsync.press(screen.getByRole('tab', { name: 'Garage' }));
  expect(await screen.findByText('1 saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 like, liked by you')).toBeOnTheScreen();
});

/** Saves the scenario's Porsche 911 and a spot for each of `otherBrandIds`. */
async function renderSavedView(otherBrandIds: string[] = []) {
  const { api, viewer, owner, spot } = await createSpotScenario();
  const otherSpots = await Promise.all(otherBrandIds.map((brandId) => api.createSpot(owner, { brandId })));
  for (const { id } of [spot, ...otherSpots]) await api.fetchJson(viewer, `/v1/spots/${id}/save`, { method: 'PUT' });
  await renderRoute(api, viewer, 'Tabs');
  fireEvent.press(await screen.findByText('Saved'));
  await screen.findByLabelText('Porsche 911');
}

test('drops a spot that is no longer saved', async () => {
  await renderSavedView();
  await pressButton('Porsche 911');

  await pressButton('Saved, remove from your garage');
  await pressButton('Back');

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

test('steps a screen reader to the next letter that has a brand', async () => {
  await renderSavedView(['bmw']);
  const index = screen.getByLabelText('A to Z index');
  expect(index).toHaveAccessibilityValue({ text: 'B' });

  await fireEventAsync(index, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(index).toHaveAccessibilityValue({ text: 'P' });
});
