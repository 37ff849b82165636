import { expect, test } from 'vitest';
import { UNAVAILABLE_PLATE } from '../../../dev/fakes/fakeVehicleRegistry';
import { createTestApi } from '../../../test/createTestApi';
import { createLogger } from '../../logger';

async function createApiWithUser({ country = 'NL', logger = createLogger('silent') } = {}) {
  const api = await createTestApi({ dependencies: { logger } });
  const user = await api.createUser({ country });
  const lookUpPlate = (plate: string) => api.sendRequest(user, { url: `/v1/plates/${encodeURIComponent(plate)}` });
  return { api, lookUpPlate };
}

test.each(['12ABC3', '12-abc-3', '12 abc 3'])('returns the car of the plate %s', async (plate) => {
  const { lookUpPlate } = await createApiWithUser();

  const response = await lookUpPlate(plate);

  expect(response.json()).toEqual({
    brandId: 'porsche',
    modelName: '911',
    trim: 'Carrera',
    year: 2019,
    colour: 'Grey',
    powerCombustionKw: 272,
    powerElectricKw: null,
    likelyEdition: 'Carrera',
  });
});

test('returns 404 for a plate that the registry lacks', async () => {
  const { lookUpPlate } = await createApiWithUser();

  const response = await lookUpPlate('99ZZZ9');

  expect(response.statusCode).toBe(404);
  expect(response.json()).toEqual({ code: 'vehicle_not_found', message: 'No vehicle found' });
});

test('returns 503 when the registry is unavailable', async () => {
  const { lookUpPlate } = await createApiWithUser();

  const response = await lookUpPlate(UNAVAILABLE_PLATE);

  expect(response.statusCode).toBe(503);
  expect(response.json()).toEqual({ code: 'registry_unavailable', message: 'Lookup unavailable, enter manually' });
});

test('returns 400 without echoing text that is no Dutch plate', async () => {
  const { lookUpPlate } = await createApiWithUser();

  const response = await lookUpPlate('MAB1234');

  expect(response.statusCode).toBe(400);
  expect(response.body).not.toContain('MAB1234');
});

test('returns 403 to a user outside the Netherlands', async () => {
  const { lookUpPlate } = await createApiWithUser({ country: 'DE' });

  const response = await lookUpPlate('12ABC3');

  expect([response.statusCode, response.json().code]).toEqual([403, 'country_not_supported']);
});

test('returns 403 while the plateLookup flag is off', async () => {
  const { api, lookUpPlate } = await createApiWithUser();
  await api.db.deleteFrom('flag').where('key', '=', 'plateLookup').execute();
  await api.db.insertInto('flag').values({ key: 'plateLookup', value: 'false' }).execute();

  const response = await lookUpPlate('12ABC3');

  expect([response.statusCode, response.json().code]).toEqual([403, 'plate_lookup_disabled']);
});

test('refuses the 121st lookup in an hour', async () => {
  const { lookUpPlate } = await createApiWithUser();
  for (let lookupCount = 0; lookupCount < 120; lookupCount += 1) {
    expect((await lookUpPlate('12ABC3')).statusCode).toBe(200);
  }

  const response = await lookUpPlate('12ABC3');

  expect(response.statusCode).toBe(429);
  expect(response.json().message).toContain('120 plates an hour');
});

test('logs a failed lookup without the plate', async () => {
  const logLines: string[] = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  const { lookUpPlate } = await createApiWithUser({ logger });

  await lookUpPlate(UNAVAILABLE_PLATE);

  expect(logLines.join()).toContain('/v1/plates/:plate');
  expect(logLines.join()).not.toContain(UNAVAILABLE_PLATE);
});
