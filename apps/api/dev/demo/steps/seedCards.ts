import { isSpecialRarity } from '@carspotting/domain/rarityTiers';
import { getDemoUser, type DemoContext } from '../demoContext';

/** Makes a card of each user's oldest spot in every tier, and of every other special spot. The rest stay to be made. */
export async function seedCards(context: DemoContext): Promise<void> {
  const spotCountsByOwnerAndTier = new Map<string, number>();
  for (const spot of context.spots) {
    const key = `${spot.ownerId} ${spot.rarity}`;
    const tierIndex = spotCountsByOwnerAndTier.get(key) ?? 0;
    spotCountsByOwnerAndTier.set(key, tierIndex + 1);
    const hasCard = isSpecialRarity(spot.rarity) ? tierIndex % 2 === 0 : tierIndex === 0;
    if (!hasCard) continue;

    context.clock.setTime(new Date(spot.createdAt));
    await context.sendRequest(getDemoUser(context, spot.ownerHandle), 'POST', `/v1/spots/${spot.id}/card`);
  }
}
