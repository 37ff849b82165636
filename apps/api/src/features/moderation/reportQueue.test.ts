import { describe, expect, test } from 'vitest';
import { createCorrectionRequests } from '../../../test/correctionRequests';
import { createModerationScenario } from '../../../test/moderationScenario';
import { PAGE_SIZE } from '../../http/pagination';

describe('the reports queue', () => {
  test('merges the reports of one target', async () => {
    const { api, requests, spot } = await createModerationScenario();
    await requests.reportTarget('spot', spot, { reason: 'spam' });
    await requests.reportTarget('spot', spot, { reason: 'spam' });
    await requests.reportTarget('spot', spot, { reason: 'myCar', text: 'That is my driveway' });

    const groups = await requests.listReportGroups();

    expect(groups).toMatchObject([
      {
        targetId: spot.id,
        author: { handle: 'owner' },
        versions: [{ brandName: 'Porsche', modelName: '911' }],
        reasonCounts: [
          { reason: 'spam', reportCount: 2 },
          { reason: 'myCar', reportCount: 1 },
        ],
        notes: [{ text: 'That is my driveway', hasAccount: true }],
      },
    ]);
    expect(await api.fetchJson(requests.moderator, '/v1/moderation/reports/count')).toEqual({ openCount: 1 });
  });

  test('keeps each reported version of an edited spot', async () => {
    const { requests, spot, patchSpot } = await createModerationScenario({ caption: 'Rude words' });
    await requests.reportTarget('spot', spot);
    await patchSpot({ caption: 'Kind words' });
    await requests.reportTarget('spot', spot);

    const [{ versions }] = await requests.listReportGroups();

    expect(versions.map(({ caption }) => caption)).toEqual(['Kind words', 'Rude words']);
  });

  test('shows neither the plate, the exact position nor the reporter', async () => {
    const fields = { plate: 'SECRET1', lat: 52.123456, lng: 4.654321, locationSource: 'manual' };
    const { requests, spot } = await createModerationScenario(fields);
    const reporter = await requests.reportTarget('spot', spot);

    const body = JSON.stringify(await requests.listReportGroups());

    expect(body).toContain('52.123');
    expect(body).not.toMatch(new RegExp(`SECRET1|52\\.1234|${reporter.id}|${reporter.handle}`));
  });

  test('shows a comment that its author has since deleted', async () => {
    const { api, requests, owner, spot } = await createModerationScenario();
    const comment = await requests.postComment(owner, spot, 'Rude words');
    await requests.reportTarget('comment', comment);
    await api.fetchJson(owner, `/v1/comments/${comment.id}`, { method: 'DELETE' });

    expect(await requests.listReportGroups()).toMatchObject([
      { targetState: 'deleted', versions: [{ text: 'Rude words' }] },
    ]);
  });

  test('leaves a report about a moderator to the other moderators', async () => {
    const { api, requests } = await createModerationScenario();
    const otherModerator = await api.createUser({ role: 'moderator' });
    await requests.reportTarget('user', requests.moderator);

    expect(await requests.listReportGroups()).toEqual([]);
    expect(await requests.listItems(otherModerator, '/v1/moderation/reports')).toHaveLength(1);
  });

  test('pages from the longest waiting target', async () => {
    const { api, requests } = await createModerationScenario();
    const userIds = [];
    for (let index = 0; index <= PAGE_SIZE; index++) {
      const user = await api.createUser();
      await requests.reportTarget('user', user);
      userIds.push(user.id);
    }

    expect((await requests.listReportGroups()).map(({ targetId }) => targetId)).toEqual(userIds);
  });
});

test('counts only the corrections that await a moderator', async () => {
  const { api, requests, spot } = await createModerationScenario();
  const corrections = createCorrectionRequests(api);
  await corrections.createSupportedCorrection(await api.createUser(), spot);
  await corrections.proposeCorrection(await api.createUser(), spot, { field: 'year', newValue: 1999 });

  expect(await api.fetchJson(requests.moderator, '/v1/moderation/corrections/count')).toEqual({ openCount: 1 });
});
