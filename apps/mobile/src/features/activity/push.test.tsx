import { act, screen, waitFor } from '@testing-library/react-native';
import { createOwner, renderActivity } from '../../../test/activitySteps';
import { createSignedInAdapters, renderApp } from '../../../test/renderApp';
import { pressButton, selectTab } from '../../../test/screenActions';

async function renderWithPermission({ api, user }, permission) {
  const adapters = await createSignedInAdapters(api, user);
  adapters.pushNotifications.getPermission.mockResolvedValue(permission);
  return renderApp(api, { adapters });
}

test('asks for permission only from the card, then registers the token', async () => {
  const owner = await createOwner();
  const { adapters } = await renderActivity(owner);
  await screen.findByText('Hear it first');
  expect(adapters.pushNotifications.requestPermission).not.toHaveBeenCalled();

  await pressButton('Turn on notifications');

  await waitFor(async () => expect(await owner.listTokens()).toEqual(['ExponentPushToken[test]']));
});

test('replaces a changed token', async () => {
  const owner = await createOwner();
  const { pushNotifications } = (await renderWithPermission(owner, 'granted')).adapters;
  await waitFor(async () => expect(await owner.listTokens()).toHaveLength(1));

  pushNotifications.getPushToken.mockResolvedValue('ExponentPushToken[new]');
  pushNotifications.changeToken();

  await waitFor(async () => expect(await owner.listTokens()).toEqual(['ExponentPushToken[new]']));
});

test('offers the system settings after a refusal', async () => {
  const { adapters } = await renderWithPermission(await createOwner(), 'denied');
  await selectTab('Activity');

  await pressButton('Open Settings');

  expect(adapters.device.openSettings).toHaveBeenCalled();
});

test('opens the target of the tap that started the app', async () => {
  const { api, user, spot } = await createOwner();
  const adapters = await createSignedInAdapters(api, user);
  adapters.pushNotifications.subscribeToTaps = jest.fn((listener) => {
    listener({ type: 'like', refId: spot.id });
    return () => true;
  });

  await renderApp(api, { adapters });

  expect(await screen.findByText(`@${user.handle}`)).toBeOnTheScreen();
  expect(adapters.pushNotifications.subscribeToTaps).toHaveBeenCalledTimes(1);
});

test('opens Activity for a tap of an unknown type', async () => {
  const { api, user } = await createOwner();
  const { adapters } = await renderApp(api, { user });
  await screen.findByLabelText('Porsche 911');

  act(() => adapters.pushNotifications.tapNotification({ type: 'futureType', refId: 'x' }));

  expect(await screen.findByRole('heading', { name: 'Activity' })).toBeOnTheScreen();
});

test('sign-out deletes the token and clears the notifications and the icon badge', async () => {
  const owner = await createOwner();
  await owner.receiveLike('anna');
  const { adapters } = await renderWithPermission(owner, 'granted');
  await screen.findByRole('tab', { name: 'Activity, 1 unread' });
  await waitFor(async () => expect(await owner.listTokens()).toHaveLength(1));

  await selectTab('Profile');
  await pressButton('Settings');
  await pressButton('Sign out');

  await waitFor(async () => expect(await owner.listTokens()).toEqual([]));
  await waitFor(() => expect(adapters.pushNotifications.setBadgeCount).toHaveBeenLastCalledWith(0));
  expect(adapters.pushNotifications.dismissAllNotifications).toHaveBeenCalled();
});
