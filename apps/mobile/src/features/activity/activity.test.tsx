import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createOwner, renderActivity } from '../../../test/activitySteps';
import { renderApp } from '../../../test/renderApp';
import { pressButton, selectTab } from '../../../test/screenActions';

const windowSize = Dimensions.get('window');

afterEach(() => act(async () => Dimensions.set({ window: windowSize })));

describe('list', () => {
  test('groups the likes of a spot into one row with its time', async () => {
    const owner = await createOwner();
    for (const handle of ['anna', 'ben', 'carla']) await owner.receiveLike(handle);
    await owner.api.queryRows('update notification set "createdAt" = $1', ['2020-01-06T12:00:00Z']);

    await renderActivity(owner);

    expect(await screen.findByLabelText('New: @carla and 2 others liked your spot. 6 Jan 2020')).toBeOnTheScreen();
    expect(screen.getByText('Earlier')).toBeOnTheScreen();
  });

  test('highlights an unread row until the user leaves the tab', async () => {
    const owner = await createOwner();
    await owner.receiveLike('anna');
    const { adapters } = await renderActivity(owner);
    await screen.findByLabelText(/^New: @anna/);
    await waitFor(() => expect(adapters.pushNotifications.setBadgeCount).toHaveBeenLastCalledWith(0));
    expect(screen.getByLabelText(/^New: @anna/)).toBeOnTheScreen();

    await selectTab('Garage');
    await selectTab('Activity');

    expect(await screen.findByLabelText(/^@anna liked/)).toBeOnTheScreen();
  });

  test('opens the profile of a new follower', async () => {
    const owner = await createOwner();
    await owner.receiveFollow('anna');
    await renderActivity(owner);

    await pressButton(/@anna started following you/);

    expect(await screen.findByText('Follows you')).toBeOnTheScreen();
  });

  test.each([
    ['Accept', '@anna now follows you', 1],
    ['Decline', 'Request declined', 0],
  ])('%s answers a follow request', async (action, message, expectedFollowerCount) => {
    const owner = await createOwner({ isPrivate: true });
    await owner.receiveFollow('anna');
    await renderActivity(owner);

    await pressButton(`${action} @anna`);

    await screen.findByText(message);
    const { details } = await owner.api.fetchJson(owner.user, `/v1/users/${owner.user.id}`);
    expect(details.followerCount).toBe(expectedFollowerCount);
    await waitFor(() => expect(screen.queryByLabelText(/asked to follow you/)).not.toBeOnTheScreen());
  });

  test('shows Decline as a labelled button in a narrow window', async () => {
    const owner = await createOwner({ isPrivate: true });
    await owner.receiveFollow('anna');
    await renderActivity(owner);

    await act(async () => Dimensions.set({ window: { ...windowSize, width: 320, fontScale: 1 } }));

    expect(await screen.findByText('Decline')).toBeOnTheScreen();
  });
});

describe('badge', () => {
  test('shows 1 on the tab and the icon after reading 3 and receiving 1', async () => {
    const owner = await createOwner();
    for (const handle of ['anna', 'ben', 'carla']) await owner.receiveFollow(handle);
    const { adapters } = await renderApp(owner.api, { user: owner.user });
    await selectTab('Activity, 3 unread');
    await waitFor(() => expect(screen.queryByLabelText(/unread$/)).not.toBeOnTheScreen());
    await selectTab('Garage');

    await owner.receiveLike('dirk');
    act(() => adapters.pushNotifications.receiveMessage({ type: 'like', refId: owner.spot.id }));

    expect(await screen.findByRole('tab', { name: 'Activity, 1 unread' })).toBeOnTheScreen();
    expect(adapters.pushNotifications.setBadgeCount).toHaveBeenLastCalledWith(1);
  });

  test('follows what another device has read, on return to the foreground', async () => {
    const { api, user, receiveFollow, receiveLike } = await createOwner();
    for (const handle of ['anna', 'ben', 'carla']) await receiveFollow(handle);
    const { adapters } = await renderApp(api, { user });
    await screen.findByRole('tab', { name: 'Activity, 3 unread' });
    act(() => adapters.device.setForeground(false));

    const { items } = await api.fetchJson(user, '/v1/notifications');
    await api.fetchJson(user, '/v1/notifications/read', { method: 'POST', payload: { upToId: items[0].id } });
    await receiveLike('dirk');
    act(() => adapters.device.setForeground(true));

    expect(await screen.findByRole('tab', { name: 'Activity, 1 unread' })).toBeOnTheScreen();
  });
});

test('a new notification brings the HP in the Garage up to date', async () => {
  const { api, user, spot, receiveLike } = await createOwner();
  const { adapters } = await renderApp(api, { user });
  await screen.findByText('30 HP');
  await waitFor(() => expect(adapters.pushNotifications.setBadgeCount).toHaveBeenCalledWith(0));

  await receiveLike('anna');
  act(() => adapters.pushNotifications.receiveMessage({ type: 'like', refId: spot.id }));

  expect(await screen.findByText('32 HP')).toBeOnTheScreen();
});
