import { expect, test } from 'vitest';
import { createSocialScenario } from '../../../test/socialScenario';
import { patchSpot } from '../../../test/spotRequests';

/** Saves one spot of each of `brandIds`, in that order. */
async function createSavedSpots(brandIds: string[]) {
  const scenario = await createSocialScenario();
  const { api, social, owner, visitor } = scenario;
  const spots = await Promise.all(brandIds.map((brandId) => api.createSpot(owner, { brandId })));
  for (const spot of spots) await social.saveSpot(visitor, spot);
  const listBrandIds = async (query = '') =>
    (await social.listAllItems(visitor, `/v1/me/saved${query}`)).map((spot) => spot.brandId);
  return { ...scenario, spots, listBrandIds };
}

const BRAND_IDS = ['volvo', 'other', 'audi', 'porsche', 'alfa-romeo', 'audi'];

test('saves a spot once for a repeated request', async () => {
  const { social, visitor, spot } = await createSocialScenario();

  await Promise.all([1, 2].map(() => social.saveSpot(visitor, spot)));

  expect(await social.listItems(visitor, '/v1/me/saved')).toMatchObject([{ id: spot.id, isSaved: true }]);
});

test('removes a save', async () => {
  const { api, social, visitor, spot } = await createSocialScenario();
  await social.saveSpot(visitor, spot);

  await api.fetchJson(visitor, `/v1/spots/${spot.id}/save`, { method: 'DELETE' });

  expect(await social.listItems(visitor, '/v1/me/saved')).toEqual([]);
});

test('refuses to save an own or an invisible spot', async () => {
  const { api, owner, visitor } = await createSocialScenario();
  const spot = await api.createSpot(owner, { visibility: 'followers' });
  const request = { method: 'PUT', url: `/v1/spots/${spot.id}/save` } as const;

  const responses = [await api.sendRequest(owner, request), await api.sendRequest(visitor, request)];

  expect(responses.map((response) => response.statusCode)).toEqual([400, 404]);
});

test('orders saved spots by brand, with "Other brand" last', async () => {
  const { listBrandIds } = await createSavedSpots(BRAND_IDS);

  expect(await listBrandIds()).toEqual(['alfa-romeo', 'audi', 'audi', 'porsche', 'volvo', 'other']);
});

test('moves a saved spot to its new brand when the owner edits it', async () => {
  const { api, owner, spots, listBrandIds } = await createSavedSpots(['audi', 'porsche']);

  await patchSpot(api, owner, spots[0], { brandId: 'volvo' });

  expect(await listBrandIds()).toEqual(['porsche', 'volvo']);
});

test.each([
  ['?fromLetter=P', ['porsche', 'volvo', 'other']],
  ['?fromLetter=%23', ['other']],
  ['?brandId=audi', ['audi', 'audi']],
])('lists for the query %s the brands %j', async (query, expectedBrandIds) => {
  const { listBrandIds } = await createSavedSpots(BRAND_IDS);

  expect(await listBrandIds(query)).toEqual(expectedBrandIds);
});

test('pages across a brand boundary without a gap or a repeat', async () => {
  const { social, visitor, spots } = await createSavedSpots([...Array(32).fill('audi'), 'bmw', 'alpine']);

  const savedSpots = await social.listAllItems(visitor, '/v1/me/saved');

  expect(savedSpots.map(({ id }) => id).sort()).toEqual(spots.map(({ id }) => id).sort());
});

test('counts the same spots in the brand index as the list shows', async () => {
  const { api, social, visitor } = await createSavedSpots(BRAND_IDS);
  await api.db.updateTable('spot').set({ hidden: true }).where('brandId', '=', 'porsche').execute();

  expect(await social.listItems(visitor, '/v1/me/saved/brands')).toEqual([
    { brandId: 'alfa-romeo', brandName: 'Alfa Romeo', letter: 'A', spotCount: 1 },
    { brandId: 'audi', brandName: 'Audi', letter: 'A', spotCount: 2 },
    { brandId: 'volvo', brandName: 'Volvo', letter: 'V', spotCount: 1 },
    { brandId: 'other', brandName: 'Other brand', letter: '#', spotCount: 1 },
  ]);
});
