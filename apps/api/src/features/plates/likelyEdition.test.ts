import { listBrands } from '@carspotting/domain/catalog/catalog';
import { expect, test } from 'vitest';
import { EDITIONS_BY_MODEL_ID } from './editions/allEditions';
import { findLikelyEdition } from './likelyEdition';

const porsche911 = { brandId: 'porsche', modelName: '911', trim: null };
const gt3Figures = { year: 2022, powerKw: 375, displacementCc: 3996 };
const sharedFigures = { year: 2024, powerKw: 386, displacementCc: 3996 };

test('takes the edition from the name before the figures', () => {
  expect(findLikelyEdition({ ...porsche911, trim: 'GT3 Touring' }, gt3Figures)).toBe('GT3 Touring');
});

test('finds the edition by year, power and displacement', () => {
  expect(findLikelyEdition(porsche911, gt3Figures)).toBe('GT3');
});

test('tolerates 2 kW and 10 cc', () => {
  expect(findLikelyEdition(porsche911, { year: 2022, powerKw: 373, displacementCc: 4006 })).toBe('GT3');
});

test.each([{ year: 2015 }, { powerKw: 372 }, { displacementCc: 3800 }, { powerKw: null }, { year: null }])(
  'finds no edition when the figures differ by %j',
  (difference) => {
    expect(findLikelyEdition(porsche911, { ...gt3Figures, ...difference })).toBeNull();
  },
);

test('finds no edition when two share the figures', () => {
  expect(findLikelyEdition(porsche911, sharedFigures)).toBeNull();
});

test('finds no edition for a model outside the catalog', () => {
  expect(findLikelyEdition({ ...porsche911, modelName: 'Junior' }, gt3Figures)).toBeNull();
});

test('has at least 150 distinct editions', () => {
  const keys = Object.entries(EDITIONS_BY_MODEL_ID).flatMap(([modelId, editions]) =>
    editions.map(([name]) => `${modelId}/${name}`),
  );

  expect(new Set(keys).size).toBeGreaterThanOrEqual(150);
});

test('has editions only of catalog models', () => {
  const catalogModelIds = listBrands().flatMap(({ models }) => models.map(({ id }) => id));

  expect(Object.keys(EDITIONS_BY_MODEL_ID).filter((modelId) => !catalogModelIds.includes(modelId))).toEqual([]);
});
