import { getRarityRank } from '@carspotting/domain/rarityTiers';
import { DAY_MS } from '../../../src/services/durations';
import type { Spot } from '../../../src/services/spots/spotSchemas';
import { MAIN_DEMO_ACCOUNT } from '../demoAccounts';
import { calculatePastTime, getCyclicItem, getDemoUser, type DemoContext, type DemoUser } from '../demoContext';

const COMMENT_TEXTS = [
  'That spec is perfect.',
  'Heard it before I saw it, I bet.',
  'Great light. What did you shoot this on?',
  'I have been hunting one of these all year!',
  'Those wheels suit it so well.',
  'Pretty sure I saw this exact car last summer!',
  'Dream garage material.',
  'Glad the owner actually drives it.',
];

/** Spots older than this get their likes but no comments. */
const COMMENTED_SPOT_AGE_MS = 14 * DAY_MS;
const REACTION_PERIOD_MS = DAY_MS;

/** Sets the clock to `fraction` of the way through the first day of `spot`, or of its age when it is newer. */
function setReactionTime({ clock, now }: DemoContext, spot: Spot, fraction: number): void {
  const publishedMs = Date.parse(spot.createdAt);
  clock.setTime(new Date(publishedMs + Math.min(REACTION_PERIOD_MS, now.getTime() - publishedMs) * fraction));
}

/** Rarer cars get more likes. */
async function seedLikes(context: DemoContext, spot: Spot, spotIndex: number, users: DemoUser[]): Promise<void> {
  const likeCount = Math.min(getRarityRank(spot.rarity) * 2 - 2 + (spotIndex % 3), users.length);
  for (let index = 0; index < likeCount; index++) {
    setReactionTime(context, spot, (index + 1) / (likeCount + 1));
    await context.sendRequest(getCyclicItem(users, spotIndex + index), 'PUT', `/v1/spots/${spot.id}/like`);
  }
}

async function seedComments(context: DemoContext, spot: Spot, spotIndex: number, users: DemoUser[]): Promise<void> {
  if (context.now.getTime() - Date.parse(spot.createdAt) > COMMENTED_SPOT_AGE_MS) return;
  const commentCount = spot.ownerHandle === MAIN_DEMO_ACCOUNT.handle ? 2 : spotIndex % 4;
  for (let index = 0; index < commentCount; index++) {
    setReactionTime(context, spot, 0.3 + index * 0.2);
    const author = getCyclicItem(users, spotIndex + index * 3);
    const text = getCyclicItem(COMMENT_TEXTS, spotIndex * 3 + index);
    await context.sendRequest(author, 'POST', `/v1/spots/${spot.id}/comments`, { text });
  }
}

/** Leaves only today's notifications unread. */
async function markEarlierNotificationsRead(context: DemoContext): Promise<void> {
  await context.dependencies.db
    .updateTable('notification')
    .set({ isRead: true })
    .where('createdAt', '<', calculatePastTime(context, 0, 0))
    .execute();
}

/** Adds likes and comments to the public spots, and saves half of the others' spots for the main account. */
export async function seedReactions(context: DemoContext): Promise<void> {
  const mainUser = getDemoUser(context, MAIN_DEMO_ACCOUNT.handle);
  for (const [spotIndex, spot] of context.spots.filter(({ isPublic }) => isPublic).entries()) {
    const otherUsers = [...context.users.values()].filter((user) => user.id !== spot.ownerId);
    await seedLikes(context, spot, spotIndex, otherUsers);
    await seedComments(context, spot, spotIndex, otherUsers);
    if (spot.ownerId !== mainUser.id && spotIndex % 2 === 0) {
      setReactionTime(context, spot, 0.9);
      await context.sendRequest(mainUser, 'PUT', `/v1/spots/${spot.id}/save`);
    }
  }
  await markEarlierNotificationsRead(context);
}
