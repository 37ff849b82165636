import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  CHIRON,
  createCommunity,
  F40,
  findPollOptions,
  GOLF,
  openDiscoverTab,
  renderDiscover,
} from '../../../test/discoverSteps';
import { renderApp } from '../../../test/renderApp';
import { renderSpotDetail } from '../../../test/socialSteps';
import { addPhotoAndBrandSpot, chooseSheetAction, pressButton } from '../../../test/spotFormActions';

const DAY_MS = 24 * 60 * 60 * 1000;

function findTopCard(carName: string) {
  return screen.findByLabelText(new RegExp(`^New spot: ${carName}`));
}

async function markTopCardRead(expectedUnreadCount: number) {
  fireEvent.press(await screen.findByLabelText('Mark read'));
  await screen.findByLabelText(`${expectedUnreadCount} unread`);
}

function pullToRefresh() {
  return act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

describe('the tab', () => {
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
});

describe('New spots', () => {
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
});

describe('a poll', () => {
  async function renderPoll() {
    const community = await createCommunity([F40, CHIRON]);
    await community.api.runTask('openDailyPoll');
    const app = await renderDiscover(community.api, community.viewer);
    const [optionA, optionB] = await findPollOptions();
    return { ...community, ...app, optionA, optionB };
  }

  test('ends on the later of two quick votes', async () => {
    const { optionA, optionB } = await renderPoll();

    fireEvent.press(optionA);
    fireEvent.press(optionB);

    await waitFor(() => expect(optionB).toHaveAccessibleName(/, 100%$/));
    expect(optionB).toBeChecked();
  });

  test('takes back a failed vote and says why', async () => {
    const { network, optionA } = await renderPoll();
    network.setOnline(false);

    fireEvent.press(optionA);

    expect(await screen.findByText(/^Couldn’t save your vote. No connection/)).toBeOnTheScreen();
    expect(optionA).not.toBeChecked();
  });

  test('closes when a vote comes too late', async () => {
    const { api, optionA } = await renderPoll();
    await api.callHelper('clock.advanceTime', DAY_MS);

    fireEvent.press(optionA);

    expect(await screen.findByText(/This poll has closed/)).toBeOnTheScreen();
    expect(optionA).toBeDisabled();
  });

  test('is withdrawn when an owner has turned private', async () => {
    const { api, owners, optionA } = await renderPoll();
    await api.updateUser(owners[0], { isPrivate: true });

    fireEvent.press(optionA);

    expect(await screen.findByText('This poll was withdrawn')).toBeOnTheScreen();
  });
});

describe('Car of the Day', () => {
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
});

describe('an Up close story', () => {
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

  test('opens from the cache without a connection', async () => {
    const { network } = await renderStories();
    await screen.findByText('Up close');
    network.setOnline(false);

    await pressButton(/^Story: Ferrari F40/);

    expect(await screen.findByText('Twin turbos')).toBeOnTheScreen();
  });
});
