import { expect, test } from 'vitest';
import { classifyRarity } from './rarity';

const CURRENT_YEAR = 2027;

test.each([
  ['volkswagen', 'Golf', 'GTI', 'common'],
  ['toyota', 'GR Supra', null, 'uncommon'],
  ['audi', 'R8', null, 'rare'],
  ['porsche', '911', 'GT3 RS', 'epic'],
  ['ferrari', 'SF90', 'Stradale', 'epic'],
  ['ferrari', 'F40', null, 'legendary'],
])('classifies %s %s %s as %s', (brandId, modelName, trim, expectedRarity) => {
  expect(classifyRarity({ brandId, modelName, trim }, CURRENT_YEAR).rarity).toBe(expectedRarity);
});

test.each([
  ['911', 'gt3rs'],
  ['911', 'GT3 RS Weissach'],
  ['911 GT3 RS', null],
  ['911 GT3', 'RS'],
  ['GT3 RS', null],
])('matches the longest trim in modelName=%s and trim=%s', (modelName, trim) => {
  const { reasons } = classifyRarity({ brandId: 'porsche', modelName, trim }, CURRENT_YEAR);

  expect(reasons).toEqual([{ type: 'trim', tier: 'epic', modelName: '911', trimName: 'GT3 RS' }]);
});

test.each(['C63 AMG', 'AMG C 63 S'])('finds the model of the engine name %s', (modelName) => {
  expect(classifyRarity({ brandId: 'mercedes-benz', modelName }, CURRENT_YEAR).rarity).toBe('rare');
});

test.each(['R-Line', 'R Line', 'Variant'])('does not read the trim R in %s', (trim) => {
  const { reasons } = classifyRarity({ brandId: 'volkswagen', modelName: 'Golf', trim }, CURRENT_YEAR);

  expect(reasons).toEqual([{ type: 'model', tier: 'common', modelName: 'Golf' }]);
});

test('uses the tier of the brand for a model outside the catalog', () => {
  const { reasons } = classifyRarity({ brandId: 'ferrari', modelName: 'Omologata' }, CURRENT_YEAR);

  expect(reasons).toEqual([{ type: 'brand', tier: 'epic', brandName: 'Ferrari' }]);
});

test('moves a car of 30 years up one tier', () => {
  const { rarity, reasons } = classifyRarity({ brandId: 'volkswagen', modelName: 'Golf', year: 1997 }, CURRENT_YEAR);

  expect(rarity).toBe('uncommon');
  expect(reasons.at(-1)).toEqual({ type: 'age', tier: 'uncommon', ageYears: 30 });
});

test('gives a car of 29 years no age bonus', () => {
  expect(classifyRarity({ brandId: 'volkswagen', modelName: 'Golf', year: 1998 }, CURRENT_YEAR).rarity).toBe('common');
});

test('never moves a car to legendary by age', () => {
  expect(classifyRarity({ brandId: 'ferrari', modelName: '308', year: 1980 }, CURRENT_YEAR).rarity).toBe('epic');
});

test('caps an unknown model at uncommon', () => {
  const { rarity, reasons } = classifyRarity({ brandId: 'bugatti', modelName: null }, CURRENT_YEAR);

  expect(rarity).toBe('uncommon');
  expect(reasons.map((reason) => reason.type)).toEqual(['brand', 'unknownModel']);
});

test('applies the cap after the age bonus', () => {
  expect(classifyRarity({ brandId: 'porsche', year: 1970 }, CURRENT_YEAR).rarity).toBe('uncommon');
});
