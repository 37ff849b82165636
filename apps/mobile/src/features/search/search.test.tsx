import { fireEvent, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { listLabels, pressButton, selectTab } from '../../../test/screenActions';
import {
  renderSearch,
  renderThreeResults,
  SEARCH_ROUTE,
  TILE_PATTERN,
  typeSearchText,
  waitForTiles,
} from '../../../test/searchSteps';
import { createSpotScenario, renderSpotDetail } from '../../../test/socialSteps';
import { ModelPicker } from '../../components/pickers/ModelPicker';

test('sends one request for a burst of keystrokes', async () => {
  const { network } = await renderThreeResults();

  const field = screen.getByLabelText('Cars, tags and spotters');
  for (const text of ['f', 'fe', 'fer']) fireEvent.changeText(field, text);

  await waitForTiles(['Ferrari F40']);
  expect(network.listRequests(SEARCH_ROUTE)).toHaveLength(2);
});

test('keeps the earlier results until the new ones arrive', async () => {
  const { network } = await renderThreeResults();
  const request = network.holdRequest(SEARCH_ROUTE);

  await typeSearchText('taycan');
  await waitFor(() => expect(network.listRequests(SEARCH_ROUTE)).toHaveLength(2));

  expect(listLabels(TILE_PATTERN)).toHaveLength(3);
  request.release();
  await waitForTiles(['Porsche Taycan']);
});

test('finds spotters for text that starts with @', async () => {
  await renderThreeResults();

  await typeSearchText('@apex');

  expect(await screen.findByText('@apex_hunter')).toBeOnTheScreen();
});

test('filters by model', async () => {
  await renderThreeResults();
  await pressButton('Filter by Porsche');

  await pressButton('Model filter, any');
  await fireEventAsync.changeText(screen.getByLabelText('Search or type a model'), 'Taycan');
  await fireEventAsync.press(within(screen.UNSAFE_getByType(ModelPicker)).getByText('Taycan'));

  await waitForTiles(['Porsche Taycan']);
});

test('requests no second page for a single result, in the grid or the pager', async () => {
  const { api, viewer } = await createSpotScenario();
  const { network } = await renderSearch(api, viewer);

  await pressButton('Porsche 911');
  await screen.findByLabelText('Add a comment');

  expect(network.listRequests(SEARCH_ROUTE)).toHaveLength(1);
});

test('searches a tag that is tapped on Spot Detail', async () => {
  const { api, viewer, owner } = await createSpotScenario();
  const spot = await api.createSpot(owner, { modelName: 'Taycan', tags: ['electric'] });
  await renderSpotDetail(api, viewer, spot.id);

  await pressButton('#electric');

  await waitForTiles(['Porsche Taycan']);
});

test('shows a like from Search in the grid and in another cached list', async () => {
  const { api, viewer } = await createSpotScenario();
  await renderSearch(api, viewer);
  await pressButton('Brands A–Z');
  await pressButton('Porsche, 1 spot');
  await screen.findByLabelText('Porsche 911');
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Porsche 911');
  await pressButton('Like, 0 likes');
  await pressButton('Back');

  expect(await screen.findByLabelText('1 like, liked by you')).toBeOnTheScreen();
  await pressButton('Brands A–Z');
  await pressButton('Porsche, 1 spot');
  expect(await screen.findByLabelText('1 like, liked by you')).toBeOnTheScreen();
});

test('keeps the text and the filter across a change of tab', async () => {
  await renderThreeResults();
  await pressButton('Filter by Porsche');
  await typeSearchText('tay');
  await waitForTiles(['Porsche Taycan']);

  await selectTab('Garage');
  await selectTab('Search');

  expect(screen.getByDisplayValue('tay')).toBeOnTheScreen();
  expect(screen.getByLabelText('Brand filter, Porsche')).toBeOnTheScreen();
});
