import { classifyRarity, type RarityInput, type RarityReason } from '@carspotting/domain/rarity';
import type { Rarity } from '@carspotting/domain/rarityTiers';
import type { CappedCount } from '../spots/spotCounts';
import type { CardReason } from './cardSchemas';

const TIER_DESCRIPTIONS: Record<Rarity, string> = {
  common: 'an everyday sight',
  uncommon: 'worth a second look',
  rare: 'seldom seen on the road',
  epic: 'an exceptional find',
  legendary: 'the find of a lifetime',
};

function describeReason(reason: RarityReason): CardReason {
  const description = TIER_DESCRIPTIONS[reason.tier];
  switch (reason.type) {
    case 'brand':
      return { type: 'catalog', text: `This brand is ${description}` };
    case 'model':
      return { type: 'catalog', text: `The ${reason.modelName} is ${description}` };
    case 'trim':
      return { type: 'catalog', text: `The ${reason.modelName} ${reason.trimName} is ${description}` };
    case 'age':
      return { type: 'age', text: `${reason.ageYears} years old, which moves it up a tier` };
    case 'unknownModel':
      return { type: 'unknownModel', text: `Without a model, it stays ${reason.tier}` };
  }
}

function describeSightings({ spotCount, isCountCapped }: CappedCount): CardReason {
  if (spotCount === 0) return { type: 'sightings', text: 'No other public spot of this model yet' };
  const noun = spotCount === 1 ? 'spot' : 'spots';
  return { type: 'sightings', text: `${spotCount}${isCountCapped ? '+' : ''} other public ${noun} of this model` };
}

/** Explains the tier of `spot`. `otherSpots` is null for a model outside the catalog. */
export function listCardReasons(
  spot: RarityInput & { rarity: Rarity },
  otherSpots: CappedCount | null,
  now: Date,
): CardReason[] {
  // The stored tier changes only on an edit, so an age that was reached since then has not raised it.
  const reasons = classifyRarity(spot, now.getUTCFullYear()).reasons.filter(
    ({ type, tier }) => type !== 'age' || tier === spot.rarity,
  );
  return [...reasons.map(describeReason), ...(otherSpots ? [describeSightings(otherSpots)] : [])];
}
