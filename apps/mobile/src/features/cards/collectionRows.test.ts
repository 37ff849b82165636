import type { Rarity } from '@carspotting/domain/rarityTiers';
import { buildCollectionRows } from './collectionRows';

function buildCards(...rarities: Rarity[]) {
  return rarities.map((rarity) => ({ rarity }));
}

test('starts a new row for each tier', () => {
  const rows = buildCollectionRows(buildCards('legendary', 'rare', 'rare', 'rare'), false);

  expect(rows.map(({ cards }) => cards)).toEqual([
    buildCards('legendary'),
    buildCards('rare', 'rare'),
    buildCards('rare'),
  ]);
});

test('counts the cards of every tier on the last page', () => {
  const rows = buildCollectionRows(buildCards('epic', 'rare', 'rare'), false);

  expect(rows.map(({ tierCardCount }) => tierCardCount)).toEqual([1, 2]);
});

test('has no count for a tier that the next page may continue', () => {
  const rows = buildCollectionRows(buildCards('epic', 'rare', 'rare'), true);

  expect(rows.map(({ tierCardCount }) => tierCardCount)).toEqual([1, null]);
});
