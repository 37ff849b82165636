import { MAIN_DEMO_ACCOUNT } from '../demoAccounts';
import { calculatePastTime, getDemoUser, type DemoContext, type DemoUser } from '../demoContext';

const FOLLOWEES_BY_HANDLE: Record<string, string[]> = {
  apex_hunter: ['autobahn_anna', 'rosso_giulia', 'flat_six_femke', 'daikoku_kenji', 'riviera_remy'],
  autobahn_anna: ['apex_hunter', 'alpine_luca', 'flat_six_femke', 'night_shift'],
  night_shift: ['apex_hunter', 'mayfair_max'],
  race_control: ['apex_hunter', 'autobahn_anna'],
  riviera_remy: ['rosso_giulia', 'eau_rouge', 'apex_hunter'],
  rosso_giulia: ['riviera_remy', 'alpine_luca', 'apex_hunter'],
  mayfair_max: ['night_shift', 'canyon_carla', 'autobahn_anna'],
  flat_six_femke: ['apex_hunter', 'autobahn_anna', 'eau_rouge'],
  alpine_luca: ['autobahn_anna', 'rosso_giulia'],
  eau_rouge: ['flat_six_femke', 'riviera_remy'],
  daikoku_kenji: ['canyon_carla', 'apex_hunter'],
  canyon_carla: ['daikoku_kenji', 'mayfair_max'],
};

const FIRST_FOLLOW_DAYS_AGO = 40;

function followUser({ sendRequest }: DemoContext, follower: DemoUser, followee: DemoUser): Promise<unknown> {
  return sendRequest(follower, 'PUT', `/v1/users/${followee.id}/follow`);
}

/** The private account accepts one of its two requests. */
async function seedFollows(context: DemoContext): Promise<void> {
  for (const [index, [handle, followeeHandles]] of Object.entries(FOLLOWEES_BY_HANDLE).entries()) {
    context.clock.setTime(calculatePastTime(context, FIRST_FOLLOW_DAYS_AGO - index * 3, 0.5));
    const follower = getDemoUser(context, handle);
    await Promise.all(followeeHandles.map((name) => followUser(context, follower, getDemoUser(context, name))));
  }
  const acceptUrl = `/v1/me/follow-requests/${getDemoUser(context, 'mayfair_max').id}/accept`;
  await context.sendRequest(getDemoUser(context, 'night_shift'), 'POST', acceptUrl);
}

/** The blocked account has no spots, so the block hides no other demo data. */
async function seedBlock({ dependencies, sendRequest }: DemoContext, blocker: DemoUser): Promise<void> {
  const blockedUser = await dependencies.db
    .insertInto('user')
    .values({ handle: 'cheap_rims_4u', email: 'cheap_rims_4u@example.com', country: 'GB' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await sendRequest(blocker, 'PUT', `/v1/users/${blockedUser.id}/block`);
}

/** Adds follows, and gives the main account a blocked user and a hidden spot. */
export async function seedRelationships(context: DemoContext): Promise<void> {
  const mainUser = getDemoUser(context, MAIN_DEMO_ACCOUNT.handle);
  await seedFollows(context);
  await seedBlock(context, mainUser);

  const oldestSpot = context.spots.find((spot) => spot.ownerId === mainUser.id);
  if (!oldestSpot) return;
  Object.assign(
    oldestSpot,
    await context.sendRequest(mainUser, 'PATCH', `/v1/spots/${oldestSpot.id}`, { hidden: true }),
  );
}
