import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../../../api/src/services/durations';
import { createCommunity, F40, GOLF, renderDiscover } from '../../../../test/discoverSteps';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';
import { renderSpotDetail } from '../../../../test/socialSteps';

test('moves the vote on the ballot screen', async () => {
  const { api, viewer, spots } = await createCommunity([F40, GOLF]);
  await renderDiscover(api, viewer);
  await pressButton('Vote for Ferrari F40');
  await screen.findByLabelText(/^Voted for Ferrari F40/);
  await pressButton('See all: Today’s ballot');

  await pressButton('Vote for Volkswagen Golf');

  await screen.findByLabelText(/^Voted for Volkswagen Golf/);
  expect(screen.getByLabelText('Vote for Ferrari F40')).toBeOnTheScreen();
  expect((await api.fetchJson(viewer, '/v1/car-of-day/ballot')).votedSpot.id).toBe(spots[1].id);
});

test('withdraws the vote on a second press in Spot Detail', async () => {
  const { api, viewer, spots } = await createCommunity([F40]);
  await renderSpotDetail(api, viewer, spots[0].id);
  await pressButton('Vote for Ferrari F40');

  await pressButton(/^Voted for Ferrari F40/);

  await screen.findByLabelText('Vote for Ferrari F40');
  expect((await api.fetchJson(viewer, '/v1/car-of-day/ballot')).votedSpot).toBeNull();
});

test("opens the winning spot with its badge from the winner's notification", async () => {
  const { api, viewer, owners, spots } = await createCommunity([F40]);
  await api.fetchJson(viewer, '/v1/car-of-day/vote', { method: 'PUT', payload: { spotId: spots[0].id } });
  await api.callHelper('clock.advanceTime', DAY_MS);
  await api.runTask('closeCarOfDay');
  await renderApp(api, { user: owners[0] });
  fireEvent.press(await screen.findByRole('tab', { name: /^Activity/ }));

  await pressButton(/Car of the Day/);

  expect(await screen.findByText(/^Car of the Day · /)).toBeOnTheScreen();
});
