import { RARITY_TIERS } from '@carspotting/domain/rarityTiers';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { startTestApi, type TestApi } from '../../test/startTestApi';
import { seedDemoData, type DemoData } from './seedDemoData';

// The tests only read, and share one seed, which renders all the demo photos.
let api: TestApi;
let users: DemoData['users'];

beforeAll(async () => {
  api = await startTestApi(inject('templateUrl'));
  ({ users } = await seedDemoData(api.dependencies));
});

afterAll(() => api.close());

async function listItems(handle: string, url: string) {
  return (await api.fetchJson(users.get(handle), url)).items;
}

describe('the main demo account', () => {
  test.each(['/v1/feed', '/v1/me/saved', '/v1/me/blocked', '/v1/me/hidden-spots'])('has items in %s', async (url) => {
    expect(await listItems('apex_hunter', url)).not.toEqual([]);
  });

  test('has notifications of likes, comments and follows', async () => {
    const notifications = await listItems('apex_hunter', '/v1/notifications');

    expect(notifications.map(({ type }) => type)).toEqual(expect.arrayContaining(['like', 'comment', 'follow']));
  });

  test('has a card of every tier', async () => {
    const cards = await listItems('apex_hunter', `/v1/users/${users.get('apex_hunter').id}/cards`);

    expect(new Set(cards.map(({ rarity }) => rarity))).toEqual(new Set(RARITY_TIERS));
  });
});

test('the private demo account has follow requests', async () => {
  expect(await listItems('night_shift', '/v1/me/follow-requests')).not.toEqual([]);
});
