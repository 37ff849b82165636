import { describe, expect, test } from 'vitest';
import { createCorrectionRequests } from '../../../test/correctionRequests';
import { createModerationScenario } from '../../../test/moderationScenario';
import { createTestJpeg } from '../../../test/spotFactories';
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
    expect(body).not.toMatch(new RegExp(`SECRET1|52.1234|${reporter.id}|${reporter.handle}`));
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

describe('the images of reported content', () => {
  async function reportAndHideSpot() {
    const scenario = await createModerationScenario();
    const { api, requests, spot, patchSpot } = scenario;
    await requests.reportTarget('spot', spot);
    await patchSpot({ hidden: true });
    const [{ versions }] = await requests.listReportGroups();
    const fetchStatus = async (url = versions[0].photos[0].url) =>
      (await api.sendRequest(requests.moderator, { url })).statusCode;
    return { ...scenario, fetchStatus };
  }

  test('serves the photo of a hidden spot on the moderator route only', async () => {
    const { spot, fetchStatus } = await reportAndHideSpot();

    expect([await fetchStatus(), await fetchStatus(spot.photos[0].url)]).toEqual([200, 404]);
  });

  test('refuses the photo once the report is dismissed', async () => {
    const { requests, spot, fetchStatus } = await reportAndHideSpot();

    await requests.recordDecision('dismissReport', 'spot', spot);

    expect(await fetchStatus()).toBe(404);
  });

  test('serves the photo while the spot is removed, and not after its restoration', async () => {
    const { requests, spot, fetchStatus } = await reportAndHideSpot();

    await requests.recordDecision('removeContent', 'spot', spot);
    const removedStatus = await fetchStatus();
    await requests.recordDecision('restoreContent', 'spot', spot);

    expect([removedStatus, await fetchStatus()]).toEqual([200, 404]);
  });

  test('refuses a photo that was added after the report', async () => {
    const { api, owner, spot, patchSpot, fetchStatus } = await reportAndHideSpot();
    const { photos } = await patchSpot({ photos: [{ id: await api.uploadPhoto(owner, spot.id) }] });

    expect(await fetchStatus(photos[0].url.replace('/v1/', '/v1/moderation/'))).toBe(404);
  });

  test('gives no URL for a photo that the owner has replaced', async () => {
    const { api, requests, owner, spot, patchSpot } = await reportAndHideSpot();
    await patchSpot({ photos: [{ id: await api.uploadPhoto(owner, spot.id) }] });

    expect((await requests.listReportGroups())[0].versions[0].photos).toMatchObject([{ url: null }]);
  });

  test('serves the avatar of a user who blocks the moderator only once it is reported', async () => {
    const { api, requests, owner } = await createModerationScenario();
    const upload = { method: 'PUT', headers: { 'content-type': 'image/jpeg' }, payload: await createTestJpeg() };
    const url = (await api.fetchJson(owner, '/v1/me/avatar', upload)).avatarUrl.replace('/v1/', '/v1/moderation/');
    await requests.blockUser(owner, requests.moderator);

    const unreportedResponse = await api.sendRequest(requests.moderator, { url });
    await requests.reportTarget('user', owner);

    expect(unreportedResponse.statusCode).toBe(404);
    expect((await requests.listReportGroups())[0].versions[0].avatarUrl).toBe(url);
    expect((await api.sendRequest(requests.moderator, { url })).statusCode).toBe(200);
  });
});
