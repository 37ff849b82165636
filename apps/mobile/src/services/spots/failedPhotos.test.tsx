import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { renderSearch } from '../../../test/searchSteps';
import { createSpotScenario } from '../../../test/socialSteps';

/** Compares paths, since the test helpers receive URLs with another origin than the app does. */
function queryImage(url: string) {
  return screen.UNSAFE_queryAllByType(Image).find(({ props }) => props.source?.uri?.endsWith(new URL(url).pathname));
}

/** Opens Search on another user's Porsche 911. */
async function renderSpotTile() {
  const { api, viewer, owner, spot } = await createSpotScenario();
  const { network } = await renderSearch(api, viewer);
  await screen.findByLabelText('Porsche 911');
  return {
    network,
    spot,
    patchSpot: (payload) => api.fetchJson(owner, `/v1/spots/${spot.id}`, { method: 'PATCH', payload }),
    failThumbnail: () => fireEventAsync(queryImage(spot.thumbnailUrl), 'error', { error: 'Request failed' }),
  };
}

describe('a thumbnail that fails to load', () => {
  test('takes its spot out of the list when the spot has been hidden', async () => {
    const { patchSpot, failThumbnail } = await renderSpotTile();
    await patchSpot({ hidden: true });

    await failThumbnail();

    await waitFor(() => expect(screen.queryByLabelText('Porsche 911')).not.toBeOnTheScreen());
  });

  test('is replaced when the photo has been cropped', async () => {
    const { spot, patchSpot, failThumbnail } = await renderSpotTile();
    const crop = { x: 0, y: 0, w: 0.5, h: 0.5, aspect: 'free' };
    const { thumbnailUrl } = await patchSpot({ photos: [{ id: spot.photos[0].id, crop }] });

    await failThumbnail();

    await waitFor(() => expect(queryImage(thumbnailUrl)).toBeDefined());
  });

  test('leaves its spot in the list when the API fails too', async () => {
    const { network, spot, failThumbnail } = await renderSpotTile();
    network.respondWith(`GET /v1/spots/${spot.id}`, 500);

    await failThumbnail();

    await waitFor(() => expect(network.listRequests(`GET /v1/spots/${spot.id}`)).toHaveLength(1));
    expect(screen.getByLabelText('Porsche 911')).toBeOnTheScreen();
  });
});
