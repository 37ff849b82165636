import type { ReportReason, ReportTargetType } from '@carspotting/domain/reports';
import { runTransaction } from '../../../src/database/database';
import { createReport } from '../../../src/services/reports/createReport';
import { createSession } from '../../../src/services/sessions';
import { MAIN_DEMO_ACCOUNT } from '../demoAccounts';
import { calculatePastTime, getCyclicItem, getDemoUser, type DemoContext } from '../demoContext';

interface Target {
  targetType: ReportTargetType;
  targetId: string;
}

const MODERATOR_HANDLE = 'race_control';
const SPAMMER_HANDLE = 'cheap_rims_4u';
const REPORTER_HANDLES = ['autobahn_anna', 'eau_rouge'];

/** Seeds a report by each of the first `reasons.length` reporters. */
async function reportTarget(context: DemoContext, target: Target, reasons: ReportReason[], text?: string) {
  for (const [index, reason] of reasons.entries()) {
    const reporter = getDemoUser(context, getCyclicItem(REPORTER_HANDLES, index));
    await context.sendRequest(reporter, 'POST', '/v1/reports', { ...target, reason, text: index === 0 ? text : null });
  }
}

/** Fills the reports queue with a spot, a comment and an account, and the log with a removal and a dismissal. */
export async function seedReports(context: DemoContext): Promise<void> {
  const { clock, dependencies, sendRequest } = context;
  const excludedHandles = [MAIN_DEMO_ACCOUNT.handle, MODERATOR_HANDLE, ...REPORTER_HANDLES];
  const spots = context.spots.filter((spot) => spot.isPublic && !excludedHandles.includes(spot.ownerHandle));
  if (spots.length === 0) return;
  const [firstSpot, secondSpot] = [getCyclicItem(spots, 0), getCyclicItem(spots, 1)];
  const moderator = getDemoUser(context, MODERATOR_HANDLE);
  const { id: spammerId } = await dependencies.db
    .selectFrom('user')
    .select('id')
    .where('handle', '=', SPAMMER_HANDLE)
    .executeTakeFirstOrThrow();
  const spammer = { token: await createSession(dependencies, spammerId) };

  async function postSpam(text: string): Promise<Target> {
    const { id } = await sendRequest<{ id: string }>(spammer, 'POST', `/v1/spots/${firstSpot.id}/comments`, { text });
    return { targetType: 'comment', targetId: id };
  }

  clock.setTime(calculatePastTime(context, 0, 0.2));
  const removedComment = await postSpam('Replica wheels, 70% off today only!');
  await reportTarget(context, removedComment, ['spam']);
  const removal = { ...removedComment, action: 'removeContent', reason: 'Advertising isn’t allowed here.' };
  await sendRequest(moderator, 'POST', '/v1/moderation/decisions', removal);

  clock.setTime(calculatePastTime(context, 0, 0.3));
  const dismissedSpot: Target = { targetType: 'spot', targetId: secondSpot.id };
  await reportTarget(context, dismissedSpot, ['stolenPhoto']);
  const dismissal = { ...dismissedSpot, action: 'dismissReport', reason: 'No sign that the photo is copied.' };
  await sendRequest(moderator, 'POST', '/v1/moderation/decisions', dismissal);

  clock.setTime(calculatePastTime(context, 0, 0.5));
  const reportedSpot: Target = { targetType: 'spot', targetId: firstSpot.id };
  const text = 'I’d rather not have people know where I park.';
  await runTransaction(dependencies.db, (transaction) =>
    createReport(transaction, { ...reportedSpot, reporterId: null, reason: 'myCar', text }, clock.getCurrentTime()),
  );
  await reportTarget(context, reportedSpot, ['privacy', 'privacy']);

  clock.setTime(calculatePastTime(context, 0, 0.7));
  await reportTarget(context, await postSpam('Cheap rims for this model, link in my profile!'), ['spam', 'spam']);

  clock.setTime(calculatePastTime(context, 0, 0.9));
  await reportTarget(context, { targetType: 'user', targetId: spammerId }, ['spam'], 'Posts the same ad everywhere.');
}
