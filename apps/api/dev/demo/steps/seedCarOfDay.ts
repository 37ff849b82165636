import { closePastDays } from '../../../src/features/carOfDay/dayClosing';
import { getCalendarDay } from '../../../src/services/calendarDays';
import type { Spot } from '../../../src/services/spots/spotSchemas';
import { MAIN_DEMO_ACCOUNT } from '../demoAccounts';
import { calculatePastTime, getCyclicItem, type DemoContext } from '../demoContext';

const PAST_DAY_COUNT = 6;

/** Lists the spots on the ballot at the clock's time, oldest first. */
async function listCandidates({ dependencies, clock, spots }: DemoContext): Promise<Spot[]> {
  const winners = await dependencies.db.selectFrom('carOfDay').select('spotId').execute();
  const { startTime } = getCalendarDay(dependencies, -1);
  return spots.filter(({ id, isPublic, createdAt }) => {
    const isRecent = new Date(createdAt) >= startTime && new Date(createdAt) <= clock.getCurrentTime();
    return isPublic && isRecent && !winners.some(({ spotId }) => spotId === id);
  });
}

/** Half of the votes go to the oldest candidate, and the rest are spread. */
async function castVotes(context: DemoContext): Promise<void> {
  const candidates = await listCandidates(context);
  if (candidates.length === 0) return;
  const voters = [...context.users.values()].filter(({ handle }) => handle !== MAIN_DEMO_ACCOUNT.handle);
  for (const [index, voter] of voters.entries()) {
    const spot = getCyclicItem(candidates, index % 2 === 0 ? 0 : Math.floor(index / 2));
    if (spot.ownerId !== voter.id) await context.sendRequest(voter, 'PUT', '/v1/car-of-day/vote', { spotId: spot.id });
  }
}

/** Elects the winners of the last days, and leaves today's vote of the main account open. */
export async function seedCarOfDay(context: DemoContext): Promise<void> {
  for (let daysAgo = PAST_DAY_COUNT; daysAgo >= 0; daysAgo--) {
    context.clock.setTime(calculatePastTime(context, daysAgo, 0));
    await closePastDays(context.dependencies);
    context.clock.setTime(calculatePastTime(context, daysAgo, 1));
    await castVotes(context);
  }
}
