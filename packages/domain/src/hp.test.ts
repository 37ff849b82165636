import { expect, test } from 'vitest';
import { calculateExtraPhotoHp, calculateLevel, calculateLevelProgress } from './hp';

test.each([
  [1, 0],
  [2, 5],
  [5, 20],
  [10, 20],
])('awards a spot with %i photos %i HP for extra photos', (photoCount, expectedHp) => {
  expect(calculateExtraPhotoHp(photoCount)).toBe(expectedHp);
});

test.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [2214, 7],
])('maps %i HP to level %i', (hp, expectedLevel) => {
  expect(calculateLevel(hp)).toBe(expectedLevel);
});

test('reports the progress within a level', () => {
  expect(calculateLevelProgress(125)).toEqual({ level: 2, hpToNextLevel: 75, fraction: 0.5 });
});
