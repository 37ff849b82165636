import { fireEvent, screen } from '@testing-library/react-native';
import { createCommunity, F40, GOLF, renderDiscover } from '../../../../test/discoverSteps';
import { pressButton } from '../../../../test/screenActions';

async function renderStories() {
  const { api, viewer } = await createCommunity([
    { ...F40, photoCount: 4, caption: 'Twin turbos' },
    { ...GOLF, photoCount: 3 },
  ]);
  return renderDiscover(api, viewer);
}

async function pressNextPhoto(pressCount: number) {
  for (let index = 0; index < pressCount; index += 1) fireEvent.press(await screen.findByLabelText('Next photo'));
}

test('continues with the next story after its last photo', async () => {
  await renderStories();
  await pressButton(/^Story: Volkswagen Golf/);

  await pressNextPhoto(3);

  expect(screen.getByLabelText('Photo 1 of 4')).toBeOnTheScreen();
  expect(screen.getByText('Twin turbos')).toBeOnTheScreen();
});

test('closes after the last story', async () => {
  await renderStories();
  await pressButton(/^Story: Ferrari F40/);

  await pressNextPhoto(4);

  expect(screen.queryByLabelText('Close story')).not.toBeOnTheScreen();
});

test('loads a failed photo again on Retry', async () => {
  await renderStories();
  await pressButton(/^Story: Ferrari F40/);
  await screen.findByLabelText('Next photo');
  fireEvent(screen.getByTestId('storyPhoto'), 'error', { nativeEvent: { error: 'Timeout' } });

  fireEvent.press(await screen.findByText('Couldn’t load the full photo. Retry'));

  expect(screen.queryByText(/^Couldn’t load the full photo/)).not.toBeOnTheScreen();
});

test('skips a story that is no longer available', async () => {
  const { network } = await renderStories();
  const restoreRoute = network.respondWith('GET /v1/spots/', 404);
  await pressButton(/^Story: Volkswagen Golf/);
  await screen.findByText('Not available');
  restoreRoute();

  await pressButton('Next story');

  expect(await screen.findByText('Twin turbos')).toBeOnTheScreen();
});

test('opens a story from the cache without a connection', async () => {
  const { network } = await renderStories();
  await screen.findByText('Up close');
  network.setOnline(false);

  await pressButton(/^Story: Ferrari F40/);

  expect(await screen.findByText('Twin turbos')).toBeOnTheScreen();
});
