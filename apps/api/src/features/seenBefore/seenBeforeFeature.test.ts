import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestApi } from '../../../test/createTestApi';
import { patchSpot } from '../../../test/spotRequests';
import { createLogger } from '../../logger';

async function setUpOwner(options = {}) {
  const api = await createTestApi(options);
  const owner = await api.createUser();

  async function createSpot(fields = {}, user = owner) {
    api.clock.advanceTime(1000);
    return api.createSpot(user, { plate: '12ABC3', ...fields });
  }

  async function listSpotIds(query, viewer = owner) {
    const { items } = await api.fetchJson(viewer, `/v1/me/seen-before?${new URLSearchParams(query)}`);
    return items.map(({ id }) => id);
  }

  return { api, owner, createSpot, listSpotIds };
}

test('lists the own spots with the plate, newest first', async () => {
  const { createSpot, listSpotIds } = await setUpOwner();
  const firstSpot = await createSpot();
  await createSpot({ plate: 'GB123D' });
  const secondSpot = await createSpot({ hidden: true });

  expect(await listSpotIds({ plate: '12ABC3' })).toEqual([secondSpot.id, firstSpot.id]);
});

test.each([
  ['12-ABC-3', ' 12 abc 3'],
  ['MÜ-XY 1234', 'müxy1234'],
])('matches the plate "%s" when it is typed as "%s"', async (storedPlate, typedPlate) => {
  const { createSpot, listSpotIds } = await setUpOwner();
  const spot = await createSpot({ plate: storedPlate });

  expect(await listSpotIds({ plate: typedPlate })).toEqual([spot.id]);
});

test('lists only the spots before beforeSpotId', async () => {
  const { createSpot, listSpotIds } = await setUpOwner();
  const firstSpot = await createSpot();
  const secondSpot = await createSpot();
  await createSpot();

  expect(await listSpotIds({ plate: '12ABC3', beforeSpotId: secondSpot.id })).toEqual([firstSpot.id]);
});

test("treats another user's beforeSpotId as an unpublished one", async () => {
  const { api, createSpot, listSpotIds } = await setUpOwner();
  const otherSpot = await createSpot({}, await api.createUser());
  const spot = await createSpot();

  expect(await listSpotIds({ plate: '12ABC3', beforeSpotId: otherSpot.id })).toEqual([spot.id]);
  expect(await listSpotIds({ plate: '12ABC3', beforeSpotId: randomUUID() })).toEqual([spot.id]);
});

test("does not match another user's public spot", async () => {
  const { api, createSpot, listSpotIds } = await setUpOwner();
  await createSpot();

  expect(await listSpotIds({ plate: '12ABC3' }, await api.createUser())).toEqual([]);
});

test('stops matching a spot whose plate was removed', async () => {
  const { api, owner, createSpot, listSpotIds } = await setUpOwner();

  await patchSpot(api, owner, await createSpot(), { plate: null });

  expect(await listSpotIds({ plate: '12ABC3' })).toEqual([]);
});

test.each(['', '--', 'A'.repeat(100)])('answers 400 for plate="%s"', async (plate) => {
  const { api, owner } = await setUpOwner();

  const response = await api.sendRequest(owner, { url: `/v1/me/seen-before?plate=${plate}` });

  expect(response.statusCode).toBe(400);
});

test('logs the route without the plate', async () => {
  const lines: string[] = [];
  const logger = createLogger('trace', { write: (line) => lines.push(line) });
  const { api, owner, createSpot, listSpotIds } = await setUpOwner({ dependencies: { logger } });
  await createSpot();

  await listSpotIds({ plate: '12ABC3' });
  await api.sendRequest(owner, { url: '/v1/me/seen-before?plate=12ABC3&beforeSpotId=invalid' });

  expect(lines.join('')).toContain('"route":"/v1/me/seen-before"');
  expect(lines.join('')).not.toContain('12ABC3');
});
