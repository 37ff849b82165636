import { randomUUID } from 'node:crypto';
import { createLogger } from '../src/logger';
import { createTestApi } from './createTestApi';
import { signInWithApple } from './signInRequests';
import { createSocialRequests } from './socialRequests';
import { createTestJpeg } from './spotFactories';

export const USER_TEXTS = {
  caption: 'captionofuser',
  tag: 'tagofuser',
  plate: 'PLATE77',
  localityName: 'townofuser',
  zoneName: 'zoneofuser',
  comment: 'commentofuser',
  report: 'reportofuser',
  correction: 'correctionofuser',
  moderationReason: 'reasonaboutuser',
};

export const OTHER_USER_TEXTS = { caption: 'captionofother', plate: 'PLATE88', report: 'reportofother' };

/** Creates a `user` who has used each social feature with `otherUser`. Both have spotted a 911, `user` first. */
export async function createAccountScenario() {
  const api = await createTestApi({ dependencies: { logger: createLogger('silent') } });
  const requests = createSocialRequests(api);
  const user = await api.createUser({ handle: 'leaving_user' });
  const otherUser = await api.createUser({ handle: 'other_user' });
  const sendPost = (sender, url, payload) => api.fetchJson(sender, url, { method: 'POST', payload });

  await signInWithApple(api, { subject: 'subjectofuser', verifiedEmail: user.email });
  await sendPost(null, '/v1/auth/email/code', { email: user.email });
  const deviceToken = await requests.registerDevice(user, 'ExponentPushToken[deviceofuser]');
  const avatarRequest = { headers: { 'content-type': 'image/jpeg' }, payload: await createTestJpeg() };
  await api.fetchJson(user, '/v1/me/avatar', { method: 'PUT', ...avatarRequest });

  const zone = { name: USER_TEXTS.zoneName, lat: 51.9, lng: 4.5, radiusMeters: 500 };
  await api.fetchJson(user, `/v1/me/privacy-zones/${randomUUID()}`, { method: 'PUT', payload: zone });

  const { caption, tag, plate, localityName } = USER_TEXTS;
  const location = { lat: 52.372345, lng: 4.891234, localityName };
  const spot = await api.createSpot(user, {
    modelName: '911',
    photoCount: 2,
    caption,
    tags: [tag],
    plate,
    ...location,
  });
  const hiddenSpot = await api.createSpot(user);
  await api.fetchJson(user, `/v1/spots/${hiddenSpot.id}`, { method: 'PATCH', payload: { hidden: true } });
  const uploadSpotId = randomUUID();
  const upload = { spotId: uploadSpotId, photoId: await api.uploadPhoto(user, uploadSpotId) };
  const otherSpot = await api.createSpot(otherUser, {
    modelName: '911',
    caption: OTHER_USER_TEXTS.caption,
    plate: OTHER_USER_TEXTS.plate,
  });

  await sendPost(user, `/v1/spots/${spot.id}/card`, undefined);
  const correction = { field: 'colour', newValue: 'Red', reason: USER_TEXTS.correction };
  await sendPost(user, `/v1/spots/${otherSpot.id}/corrections`, correction);
  await api.pool.query(
    `insert into "moderationDecision" (action, "targetType", "targetUserId", reason, "createdAt")
     values ('reinstate', 'user', $1, $2, now())`,
    [user.id, USER_TEXTS.moderationReason],
  );

  await requests.followUser(user, otherUser);
  await requests.likeSpot(user, otherSpot);
  await requests.saveSpot(user, otherSpot);
  const comment = await requests.postComment(user, otherSpot, USER_TEXTS.comment);
  await sendPost(user, '/v1/reports', {
    targetType: 'spot',
    targetId: otherSpot.id,
    reason: 'spam',
    text: USER_TEXTS.report,
  });

  await requests.followUser(otherUser, user);
  await requests.likeSpot(otherUser, spot);
  await requests.saveSpot(otherUser, spot);
  await requests.postComment(otherUser, spot);
  for (const [targetType, { id: targetId }] of Object.entries({ spot, comment, user })) {
    await sendPost(otherUser, '/v1/reports', { targetType, targetId, reason: 'spam', text: OTHER_USER_TEXTS.report });
  }

  return { api, requests, user, otherUser, spot, hiddenSpot, upload, otherSpot, deviceToken };
}

/** Lists each foreign key to `user` with its delete action: `c` is cascade and `n` is set null. */
export async function listUserForeignKeys(api): Promise<{ tableName: string; deleteAction: string }[]> {
  const { rows } = await api.pool.query(`
    select relname as "tableName", confdeltype as "deleteAction"
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and confrelid = '"user"'::regclass
  `);
  return rows;
}
