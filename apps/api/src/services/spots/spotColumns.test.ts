import { describe, expect, test } from 'vitest';
import { buildSpotColumns } from './spotColumns';

const NOW = new Date('2027-01-10T12:00:00Z');
const PUBLICATION = { publishedAt: NOW, privacy: { zones: [], isPinDelayEnabled: false } };
const amsterdamSpot = {
  brandId: 'porsche',
  modelName: '911',
  tags: [],
  lat: 52.370216,
  lng: 4.895168,
  locationSource: 'photo',
  localityName: 'Amsterdam',
};

function applyChanges(changes, currentFields = {}) {
  return buildSpotColumns({ ...amsterdamSpot, ...currentFields }, changes, PUBLICATION, NOW);
}

describe('changing the brand', () => {
  test('clears a catalog model of the old brand', () => {
    expect(applyChanges({ brandId: 'ferrari' })).toMatchObject({ modelId: null, modelName: null, modelKey: '' });
  });

  test('keeps a model that the new brand has too', () => {
    expect(applyChanges({ brandId: 'abarth' }, { brandId: 'fiat', modelName: '500' }).modelId).toBe('abarth/500');
  });

  test('keeps free text', () => {
    expect(applyChanges({ brandId: 'ferrari' }, { modelName: 'One-off' }).modelName).toBe('One-off');
  });

  test('resolves free text that is a model of the new brand', () => {
    expect(applyChanges({ brandId: 'ferrari' }, { modelName: 'f40' }).modelId).toBe('ferrari/f40');
  });
});

describe('the location', () => {
  test.each([{ locationSource: 'none' }, { lat: null, lng: null }, { lat: 0, lng: 0 }, { lng: null }])(
    'is cleared in every column by %j',
    (changes) => {
      expect(applyChanges(changes)).toMatchObject({
        lat: null,
        lng: null,
        locationSource: 'none',
        localityName: null,
        countryCode: null,
        publicLatThousandths: null,
        publicLngThousandths: null,
        publicCountryCode: null,
      });
    },
  );

  test('becomes manual and loses its town when only the coordinates change', () => {
    expect(applyChanges({ lat: 35.68, lng: 139.77 })).toMatchObject({ locationSource: 'manual', localityName: null });
  });

  test('has its longitude wrapped', () => {
    expect(applyChanges({ lat: -40, lng: -186.6 })).toMatchObject({ lng: 173.4, publicLngThousandths: 173_400 });
  });

  test.each([0.0004, -0.0004])('at longitude %d rounds to the prime meridian', (lng) => {
    expect(applyChanges({ lat: 51.478, lng }).publicLngThousandths).toBe(0);
  });

  test.each([
    ['Greenwich', 51.478, 0, 'GB'],
    ['Paris', 48.857, 2.352, 'FR'],
    ['Monte Carlo', 43.739, 7.427, 'MC'],
    ['São Paulo', -23.56, -46.65, 'BR'],
    ['Tenerife', 28.29, -16.63, 'ES'],
    ['Hong Kong', 22.3, 114.17, 'HK'],
    ['Willemstad', 12.11, -68.93, 'CW'],
    ['the Atlantic', 30, -40, null],
  ])('in %s has its country', (_name, lat, lng, countryCode) => {
    expect(applyChanges({ lat, lng })).toMatchObject({ countryCode, publicCountryCode: countryCode });
  });
});
