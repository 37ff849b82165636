import { screen } from '@testing-library/react-native';
import { renderRoute } from '../../../test/renderRoute';
import { pressButton } from '../../../test/screenActions';
import { createSpotScenario } from '../../../test/socialSteps';

test('shows a like that was given on Spot Detail', async () => {
  const { api, viewer, owner } = await createSpotScenario();
  await api.followUser({ follower: viewer, followee: owner });
  await renderRoute(api, viewer, 'FollowingFeed');
  await pressButton('Porsche 911');

  await pressButton('Like, 0 likes');
  await pressButton('Back');

  expect(await screen.findByLabelText('Photo of Porsche 911')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unlike, 1 like')).toBeOnTheScreen();
});

test('leads to Find people when it is empty', async () => {
  const { api, viewer } = await createSpotScenario();
  await renderRoute(api, viewer, 'FollowingFeed');
  await screen.findByText('See what friends spot');

  await pressButton('Find people');

  expect(await screen.findByRole('heading', { name: 'Find people' })).toBeOnTheScreen();
});
