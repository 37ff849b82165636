import { fireEvent, screen } from '@testing-library/react-native';
import { createCommunity, F40, findTopCard, GOLF, openDiscoverTab, renderDiscover } from '../../../test/discoverSteps';
import { renderApp } from '../../../test/renderApp';
import { chooseSheetAction, pressButton } from '../../../test/screenActions';
import { addPhotoAndBrandSpot } from '../../../test/spotFormSteps';

test('invites the first spot in an empty community', async () => {
  const { api, viewer } = await createCommunity([]);

  await renderDiscover(api, viewer);

  expect(await screen.findByText('The street is yours')).toBeOnTheScreen();
});

test("keeps the server's order and ignores an unknown section type", async () => {
  const { api, viewer } = await createCommunity([F40]);
  const { network } = await renderApp(api, { user: viewer });
  const { serverTime, sections } = await api.fetchJson(viewer, '/v1/discover');
  network.interceptRequests('GET /v1/discover', async () =>
    Response.json({ serverTime, sections: [{ type: 'events' }, ...sections.reverse()] }),
  );

  await openDiscoverTab();

  const headings = await screen.findAllByText(/^(New spots|Car of the Day|First appearances)$/);
  expect(headings.map(({ props }) => props.children)).toEqual(['First appearances', 'Car of the Day', 'New spots']);
});

test('loads on Retry after a failure', async () => {
  const { api, viewer } = await createCommunity([F40]);
  const { network } = await renderApp(api, { user: viewer });
  const restoreRoute = network.respondWith('GET /v1/discover', 500);
  await openDiscoverTab();
  await screen.findByText('Couldn’t load this');
  restoreRoute();

  await pressButton('Retry');

  expect(await findTopCard('Ferrari F40')).toBeOnTheScreen();
});

test("shows the viewer's spot after it is published", async () => {
  const { api, viewer } = await createCommunity([]);
  await renderDiscover(api, viewer);
  await screen.findByText('The street is yours');
  fireEvent.press(screen.getByRole('tab', { name: 'Garage' }));

  await addPhotoAndBrandSpot();

  expect(await screen.findByText('Your spot', { includeHiddenElements: true })).toBeOnTheScreen();
});

test("drops a blocked user's spots without waiting for a response", async () => {
  const { api, viewer, owners } = await createCommunity([F40, GOLF]);
  const { network } = await renderDiscover(api, viewer);
  fireEvent.press(await findTopCard('Volkswagen Golf'));
  await screen.findByLabelText('Add a comment');
  network.respondWith('GET /v1/discover', 500);

  await pressButton('More actions');
  await chooseSheetAction(`Block @${owners[1].handle}`);

  expect(await findTopCard('Ferrari F40')).toBeOnTheScreen();
  expect(screen.queryByText('Golf')).not.toBeOnTheScreen();
});
