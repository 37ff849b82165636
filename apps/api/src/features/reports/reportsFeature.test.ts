import { expect, test } from 'vitest';
import { createSocialScenario } from '../../../test/socialScenario';
import { deleteSpot } from '../../../test/spotRequests';
import { runTransaction } from '../../database/database';
import { createReport } from '../../services/reports/createReport';

function postReport(api, user, targetType, target, fields = {}) {
  const payload = { targetType, targetId: target.id, reason: 'spam', ...fields };
  return api.sendRequest(user, { method: 'POST', url: '/v1/reports', payload });
}

function listReports(api) {
  return api.db.selectFrom('report').selectAll().execute();
}

test('keeps a snapshot of a spot without its plate and exact position, also after its deletion', async () => {
  const { api, owner, visitor } = await createSocialScenario();
  const location = { lat: 52.370216, lng: 4.895168, locationSource: 'manual' };
  const spot = await api.createSpot(owner, { caption: 'Parked', plate: 'SECRET1', ...location });

  await postReport(api, visitor, 'spot', spot, { reason: 'myCar', text: ' Please remove it ' });
  await deleteSpot(api, owner, spot);

  const [report] = await listReports(api);
  expect(report).toMatchObject({ reporterId: visitor.id, targetUserId: owner.id, reason: 'myCar', status: 'open' });
  expect(report).toMatchObject({ text: 'Please remove it', snapshot: { caption: 'Parked', lat: 52.37, lng: 4.895 } });
  expect(JSON.stringify(report)).not.toContain('SECRET1');
});

test('keeps a snapshot of a comment', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();

  await postReport(api, owner, 'comment', await social.postComment(visitor, spot, 'Buy now'));

  expect(await listReports(api)).toMatchObject([{ snapshot: { authorHandle: 'visitor', text: 'Buy now' } }]);
});

test('accepts a report of a blocking user, and not of their spot or comment', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  const comment = await social.postComment(owner, spot);
  await social.blockUser(owner, visitor);

  const responses = await Promise.all(
    Object.entries({ user: owner, spot, comment }).map(([type, target]) => postReport(api, visitor, type, target)),
  );

  expect(responses.map((response) => response.statusCode)).toEqual([204, 404, 404]);
});

test('refuses a report of an own spot', async () => {
  const { api, owner, spot } = await createSocialScenario();

  expect((await postReport(api, owner, 'spot', spot)).statusCode).toBe(400);
});

test('updates the open report, and pushes to moderators once, when a user reports a target again', async () => {
  const { api, social, visitor, spot } = await createSocialScenario();
  await social.registerDevice(await api.createUser({ role: 'moderator' }));

  await postReport(api, visitor, 'spot', spot, { text: 'An advert' });
  await postReport(api, visitor, 'spot', spot, { reason: 'notACar' });
  await api.runJobs();

  expect(await listReports(api)).toMatchObject([{ reason: 'notACar', text: 'An advert' }]);
  expect(api.pushSender.sentMessages).toMatchObject([{ data: { type: 'moderationWork', refId: 'reports' } }]);
});

test('stores each report that has no reporter', async () => {
  const { api, spot } = await createSocialScenario();
  const report = { reporterId: null, targetType: 'spot', targetId: spot.id, reason: 'myCar' } as const;

  await Promise.all([1, 2].map(() => runTransaction(api.db, (db) => createReport(db, report, new Date()))));

  expect(await listReports(api)).toMatchObject([{ reporterId: null }, { reporterId: null }]);
});

test('refuses the 31st report in an hour', async () => {
  const { api, owner, visitor } = await createSocialScenario();
  await Promise.all(Array.from({ length: 30 }, () => postReport(api, visitor, 'user', owner)));

  const response = await postReport(api, visitor, 'user', owner);

  expect([response.statusCode, response.json().message]).toEqual([429, expect.stringContaining('30 reports an hour')]);
});
