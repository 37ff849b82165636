import { expect, test } from 'vitest';
import { createModerationScenario } from '../../../test/moderationScenario';
import { createTestJpeg } from '../../../test/spotFactories';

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
