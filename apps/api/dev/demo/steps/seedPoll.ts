import { openDailyPoll } from '../../../src/features/polls/dailyPoll';
import { MAIN_DEMO_ACCOUNT } from '../demoAccounts';
import { calculatePastTime, getCyclicItem, type DemoContext } from '../demoContext';

const CHOICES = ['A', 'B', 'A'];

/** Opens today's poll. Everyone but the main account has voted. */
export async function seedPoll(context: DemoContext): Promise<void> {
  context.clock.setTime(calculatePastTime(context, 0, 0.95));
  await openDailyPoll(context.dependencies);
  const poll = await context.dependencies.db.selectFrom('poll').select('id').executeTakeFirst();
  if (!poll) return;

  const voters = [...context.users.values()].filter(({ handle }) => handle !== MAIN_DEMO_ACCOUNT.handle);
  for (const [index, voter] of voters.entries()) {
    await context.sendRequest(voter, 'PUT', `/v1/polls/${poll.id}/vote`, { choice: getCyclicItem(CHOICES, index) });
  }
}
