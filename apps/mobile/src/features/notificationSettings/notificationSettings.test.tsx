import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createOwner, renderActivity } from '../../../test/activitySteps';
import { pressButton } from '../../../test/screenActions';

test('saves one switch and leaves the others on', async () => {
  const { api, user } = await createOwner();
  await renderActivity({ api, user });
  await pressButton('Notification settings');

  await fireEventAsync(await screen.findByLabelText('Likes'), 'valueChange', false);

  await waitFor(async () =>
    expect(await api.fetchJson(user, '/v1/me/push-preferences')).toMatchObject({ likes: false, comments: true }),
  );
});

test('moves a switch back when it cannot be saved', async () => {
  const { network } = await renderActivity(await createOwner());
  await pressButton('Notification settings');
  network.respondWith('PATCH /v1/me/push-preferences', 500, { message: 'Not saved.' });

  await fireEventAsync(await screen.findByLabelText('Likes'), 'valueChange', false);

  await screen.findByText('Not saved.');
  await waitFor(() => expect(screen.getByLabelText('Likes')).toHaveProp('value', true));
});
