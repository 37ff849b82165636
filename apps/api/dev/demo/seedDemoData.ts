import type { ApiDependencies } from '../../src/dependencies';
import { createServer } from '../../src/server';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeMailer } from '../fakes/fakeMailer';
import { createRequestSender, type DemoContext, type DemoStep } from './demoContext';
import { seedAccounts } from './steps/seedAccounts';
import { seedCards } from './steps/seedCards';
import { seedCarOfDay } from './steps/seedCarOfDay';
import { seedCorrections } from './steps/seedCorrections';
import { seedLocationPrivacy } from './steps/seedLocationPrivacy';
import { seedReactions } from './steps/seedReactions';
import { seedRelationships } from './steps/seedRelationships';
import { seedPlates } from './steps/seedPlates';
import { seedPoll } from './steps/seedPoll';
import { seedReports } from './steps/seedReports';
import { seedSpots } from './steps/seedSpots';

/** Run in this order. A feature adds its demo data with one file in `steps/` and one line here. */
const DEMO_STEPS: DemoStep[] = [
  // Every later step needs these two.
  seedAccounts,
  seedSpots,
  seedPlates,
  seedLocationPrivacy,
  seedRelationships,
  seedReactions,
  seedCarOfDay,
  seedPoll,
  seedCards,
  seedReports,
  seedCorrections,
];

export type DemoData = Pick<DemoContext, 'users' | 'spots'>;

/** Fills an empty database through the API's routes, on a server of its own whose clock the steps set back. */
export async function seedDemoData(apiDependencies: ApiDependencies): Promise<DemoData> {
  const clock = createFakeClock();
  // Every demo photo comes with its focus box.
  const carDetector = { detectCar: async () => null };
  const dependencies = { ...apiDependencies, clock, mailer: createFakeMailer(), carDetector };
  const server = createServer(dependencies);
  const context: DemoContext = {
    dependencies,
    clock,
    now: apiDependencies.clock.getCurrentTime(),
    users: new Map(),
    spots: [],
    sendRequest: createRequestSender(server),
  };

  try {
    for (const runStep of DEMO_STEPS) {
      clock.setTime(context.now);
      await runStep(context);
    }
  } finally {
    await server.close();
  }
  return { users: context.users, spots: context.spots };
}
