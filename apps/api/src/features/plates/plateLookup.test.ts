import { expect, test } from 'vitest';
import { createFakeVehicleRegistry } from '../../../dev/fakes/fakeVehicleRegistry';
import { buildPlateLookup } from './plateLookup';

async function lookUpSample(plate: string) {
  return buildPlateLookup(await createFakeVehicleRegistry().lookup(plate));
}

function buildLookupOfFields(fields: object) {
  return buildPlateLookup({ vehicleRow: { kenteken: '12ABC3', ...fields }, fuelRows: [] });
}

test('keeps the two powers of a hybrid apart', async () => {
  expect(await lookUpSample('GB123D')).toMatchObject({ powerCombustionKw: 72, powerElectricKw: 70 });
});

test('gives an electric car no combustion power', async () => {
  expect(await lookUpSample('R456TX')).toMatchObject({ powerCombustionKw: null, powerElectricKw: 208 });
});

test('counts an engine on petrol and LPG once', async () => {
  expect(await lookUpSample('78JKL9')).toMatchObject({ powerCombustionKw: 103, powerElectricKw: null });
});

test('identifies a classic that has no figures', async () => {
  expect(await lookUpSample('DE3456')).toMatchObject({
    brandId: 'citroen',
    modelName: 'DS',
    year: 1970,
    colour: 'Cream',
    powerCombustionKw: null,
  });
});

test('leaves the trim empty when only the figures suggest the edition', async () => {
  expect(await lookUpSample('K789ZP')).toMatchObject({ modelName: 'Golf', trim: null, likelyEdition: 'GTI' });
});

test('gives "Other brand" and nulls for a row that has only a plate', () => {
  const { brandId, ...otherFields } = buildLookupOfFields({});

  expect(brandId).toBe('other');
  expect(new Set(Object.values(otherFields))).toEqual(new Set([null]));
});

test.each(['N.v.t.', 'Niet geregistreerd'])('gives no colour for %s', (colour) => {
  expect(buildLookupOfFields({ eerste_kleur: colour }).colour).toBeNull();
});

test.each(['00000000', '99990101', 'unknown'])('gives no year for the date %s', (date) => {
  expect(buildLookupOfFields({ datum_eerste_toelating: date }).year).toBeNull();
});
