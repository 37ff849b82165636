import { expect, test } from 'vitest';
import { findBrand } from './catalog';
import { calculateCollectionGoal } from './collectionGoals';

test('counts all spellings of a model once', () => {
  expect(calculateCollectionGoal('porsche', ['Cayenne', 'cayenne', '911']).collectedCount).toBe(2);
});

test('counts neither the unknown model, free text nor a model of another brand', () => {
  expect(calculateCollectionGoal('porsche', [null, '', 'Garden shed special', 'F40']).collectedCount).toBe(0);
});

test('lists every other catalog model as missing', () => {
  const { missingModels } = calculateCollectionGoal('porsche', ['911']);

  expect(new Set(missingModels)).toEqual(new Set(findBrand('porsche').models.filter(({ name }) => name !== '911')));
});

test('lists the rarest missing models last', () => {
  expect(calculateCollectionGoal('porsche', []).missingModels.at(-1).tier).toBe('legendary');
});

test('has no goal for a brand without catalog models', () => {
  expect(calculateCollectionGoal('other', ['Kit car'])).toBeNull();
});
