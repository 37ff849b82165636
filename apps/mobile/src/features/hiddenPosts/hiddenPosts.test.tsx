import { screen } from '@testing-library/react-native';
import { renderRoute } from '../../../test/renderRoute';
import { pressButton } from '../../../test/screenActions';
import { createSpotScenario } from '../../../test/socialSteps';

test('drops a spot that is unhidden', async () => {
  const { api, owner, spot } = await createSpotScenario();
  await api.fetchJson(owner, `/v1/spots/${spot.id}`, { method: 'PATCH', payload: { hidden: true } });
  await renderRoute(api, owner, 'HiddenPosts');

  await pressButton('Unhide Porsche 911');

  expect(await screen.findByText('Nothing hidden')).toBeOnTheScreen();
  expect(await api.queryRows('select hidden from spot')).toEqual([{ hidden: false }]);
});
