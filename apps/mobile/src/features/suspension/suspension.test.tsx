import { screen, waitFor } from '@testing-library/react-native';
import { createReportedSpot } from '../../../test/moderationSteps';
import { enqueueDraft, listPublishedSpotIds, waitUntilQueuesAreEmpty } from '../../../test/queueHelpers';
import { renderRoute } from '../../../test/renderRoute';
import { pressButton } from '../../../test/screenActions';
import { startSignedInServices } from '../../../test/startServices';
import { buildMeQuery } from '../../services/cache/sharedQueries';
import { isAccountSuspended } from '../../services/session/suspension';

test('replaces the app with its reason once a request is refused', async () => {
  const { api, owner, postDecision } = await createReportedSpot();
  await renderRoute(api, owner, 'Settings');
  await screen.findByText('Hidden posts');
  await postDecision({ action: 'suspendUser', targetType: 'user', targetId: owner.id, reason: 'Repeated spam' });

  await pressButton('Hidden posts');

  expect(await screen.findByText('Repeated spam')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

async function enqueueWhileSuspended() {
  const { api, user, account } = await startSignedInServices();
  const likedSpot = await api.createSpot(await api.createUser());
  await api.updateUser(user, { suspendedAt: new Date() });
  await account.reactions.setLiked(likedSpot, true);
  const draft = await enqueueDraft(account);
  await waitFor(() => expect(isAccountSuspended(account.queryClient)).toBe(true));
  await account.drainQueues();
  return { api, user, account, draft, likedSpot };
}

test('neither fails nor drops what is queued', async () => {
  const { account, draft } = await enqueueWhileSuspended();

  expect(account.store.queuedSpots.getRow(draft.id)).toMatchObject({ isFailed: false, failureCount: 0 });
  expect(account.store.queuedRequests.getValue()).toHaveLength(1);
});

test('lets the queues resume once it is lifted', async () => {
  const { api, user, account, draft, likedSpot } = await enqueueWhileSuspended();
  await api.updateUser(user, { suspendedAt: null });

  await account.queryClient.fetchQuery(buildMeQuery(account.api));
  await waitUntilQueuesAreEmpty(account);

  expect(await listPublishedSpotIds(api, user)).toEqual([draft.id]);
  expect((await api.fetchJson(user, `/v1/spots/${likedSpot.id}`)).isLiked).toBe(true);
});
