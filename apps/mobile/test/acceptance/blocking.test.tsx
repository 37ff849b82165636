import { screen, waitFor } from '@testing-library/react-native';
import { chooseSheetAction, pressButton } from '../screenActions';
import { createSpotScenario, postComment, renderSpotDetail } from '../socialSteps';

/** Opens the comments of a spot, and blocks one of its two commenters from their comment. */
async function blockCommenter() {
  const { api, viewer, owner, spot } = await createSpotScenario();
  await postComment(api, owner, spot.id, 'Thanks for looking');
  await postComment(api, await api.createUser({ handle: 'spammer' }), spot.id, 'Buy my rims');
  const app = await renderSpotDetail(api, viewer, spot.id);
  await pressButton('Open 2 comments');
  await screen.findByText('Buy my rims');
  await pressButton('Actions for the comment by @spammer');
  await chooseSheetAction('Block @spammer');
  await screen.findByText(/^@spammer is blocked/);
  return app;
}

test('acceptance check 8: the comments of a blocked user are hidden', async () => {
  await blockCommenter();

  await waitFor(() => expect(screen.queryByText('Buy my rims')).not.toBeOnTheScreen());
  expect(await screen.findByRole('heading', { name: '1 comment' })).toBeOnTheScreen();
  expect(screen.getByText('Thanks for looking')).toBeOnTheScreen();
});

test('the comments of a blocked user are absent from the offline cache', async () => {
  const { network, restartApp } = await blockCommenter();
  network.setOnline(false);

  await restartApp();

  expect(await screen.findByText('Thanks for looking')).toBeOnTheScreen();
  expect(screen.queryByText('Buy my rims')).not.toBeOnTheScreen();
});
