import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  CHIRON,
  createCommunity,
  F40,
  findTopCard,
  GOLF,
  openDiscoverTab,
  renderDiscover,
} from '../../../../test/discoverSteps';
import { pressButton } from '../../../../test/screenActions';

async function markTopCardRead(expectedUnreadCount: number) {
  fireEvent.press(await screen.findByLabelText('Mark read'));
  await screen.findByLabelText(`${expectedUnreadCount} unread`);
}

function pullToRefresh() {
  return act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

test('keeps a card read after a restart without a connection', async () => {
  const { api, viewer } = await createCommunity([F40, GOLF]);
  const { network, restartApp } = await renderDiscover(api, viewer);
  await findTopCard('Volkswagen Golf');
  network.setOnline(false);
  await markTopCardRead(1);

  await restartApp();
  await openDiscoverTab();

  expect(await findTopCard('Ferrari F40')).toBeOnTheScreen();
});

test('returns the last card on Undo from the end of the stack', async () => {
  const { api, viewer } = await createCommunity([F40]);
  await renderDiscover(api, viewer);
  await markTopCardRead(0);

  await pressButton('Undo');

  expect(await findTopCard('Ferrari F40')).toBeOnTheScreen();
});

test('returns the card to the top when the stack renders before the Undo is saved', async () => {
  const { api, viewer } = await createCommunity([F40, GOLF]);
  await renderDiscover(api, viewer);
  await markTopCardRead(1);

  fireEvent.press(screen.getByLabelText('Undo'));

  expect(await findTopCard('Volkswagen Golf')).toBeOnTheScreen();
});

test('continues past the first 20 cards, and counts down to 0', async () => {
  const { api, viewer } = await createCommunity(Array(22).fill(GOLF));
  await renderDiscover(api, viewer);

  for (let unreadCount = 21; unreadCount >= 0; unreadCount -= 1) await markTopCardRead(unreadCount);

  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});

test('keeps the top card when a refresh brings a newer spot', async () => {
  const { api, viewer } = await createCommunity([F40]);
  await renderDiscover(api, viewer);
  await findTopCard('Ferrari F40');
  await api.createSpot(await api.createUser(), GOLF);

  await pullToRefresh();

  await screen.findByLabelText('2 unread');
  expect(await findTopCard('Ferrari F40')).toBeOnTheScreen();
});

test('marks nothing when the confirmation is cancelled', async () => {
  const { api, viewer } = await createCommunity([F40, GOLF]);
  const { adapters, network } = await renderDiscover(api, viewer);
  adapters.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton('Mark all read');
  await markTopCardRead(1);

  expect(network.listRequests('POST /v1/discover')).toEqual([]);
});

test('leaves a spot unread that is published while the confirmation is open', async () => {
  const { api, viewer } = await createCommunity([F40, GOLF]);
  const { adapters } = await renderDiscover(api, viewer);
  adapters.dialogs.requestConfirmation.mockImplementation(async () => {
    await api.callHelper('clock.advanceTime', 60_000);
    await api.createSpot(await api.createUser(), CHIRON);
    return true;
  });

  await pressButton('Mark all read');

  expect(await findTopCard('Bugatti Chiron')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();
});
