// A like locks a spot and then its owner. A write that held the owner while it waited for the spot would deadlock.
import { expect, test } from 'vitest';
import { waitForBlockedStatements } from '../lockWaits';
import { createModerationScenario } from '../moderationScenario';

type Scenario = Awaited<ReturnType<typeof createModerationScenario>>;

/** Runs `sendRequest` while the scenario's spot is locked. Resolves to whether it holds the owner's lock as it waits. */
async function isOwnerLockedBeforeSpot({ api, owner, spot }: Scenario, sendRequest: () => Promise<unknown>) {
  const { request, unlockedOwner } = await api.db.transaction().execute(async (transaction) => {
    await transaction.selectFrom('spot').select('id').where('id', '=', spot.id).forNoKeyUpdate().execute();
    const request = sendRequest();
    await waitForBlockedStatements(api.db);
    const ownerQuery = transaction.selectFrom('user').select('id').where('id', '=', owner.id);
    return { request, unlockedOwner: await ownerQuery.forNoKeyUpdate().skipLocked().executeTakeFirst() };
  });
  await request;
  return unlockedOwner === undefined;
}

test('turning private locks the spots before their owner', async () => {
  const scenario = await createModerationScenario();
  const { api, owner } = scenario;

  const turnPrivate = () => api.fetchJson(owner, '/v1/me', { method: 'PATCH', payload: { isPrivate: true } });

  expect(await isOwnerLockedBeforeSpot(scenario, turnPrivate)).toBe(false);
});

test('an account deletion locks the spots before their owner', async () => {
  const scenario = await createModerationScenario();
  const { api, owner } = scenario;

  const deleteAccount = () => api.fetchJson(owner, '/v1/me', { method: 'DELETE' });

  expect(await isOwnerLockedBeforeSpot(scenario, deleteAccount)).toBe(false);
});

test('a suspension locks the spots before their owner', async () => {
  const scenario = await createModerationScenario();
  const { requests, owner } = scenario;
  await requests.reportTarget('user', owner);

  const suspendOwner = () => requests.recordDecision('suspendUser', 'user', owner);

  expect(await isOwnerLockedBeforeSpot(scenario, suspendOwner)).toBe(false);
});

test('a reinstatement locks the spots before their owner', async () => {
  const scenario = await createModerationScenario();
  const { requests, owner } = scenario;
  await requests.reportTarget('user', owner);
  await requests.recordDecision('suspendUser', 'user', owner);

  const reinstateOwner = () => requests.recordDecision('reinstateUser', 'user', owner);

  expect(await isOwnerLockedBeforeSpot(scenario, reinstateOwner)).toBe(false);
});
