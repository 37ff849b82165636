import { randomUUID } from 'node:crypto';
import { createCorrectionRequests } from '../correctionRequests';
import { createAppleCredential } from '../signInRequests';
import { createSocialRequests } from '../socialRequests';
import { createTestJpeg } from '../spotFactories';
import type { TestApi } from '../startTestApi';
import type { Operation } from './openApiRequests';

const CONSTANT_SAMPLES = {
  ...{ brandId: 'porsche', modelName: '911', modelKey: '911', year: 2020, plate: '12ABC3', fromLetter: 'P' },
  ...{ powerCombustionKw: 283, powerElectricKw: 100, spottedAt: '2020-01-01T12:00:00', query: 'porsche', cursor: '' },
  ...{ country: 'NL', countryCode: 'NL', lat: 52.37, lng: 4.895, bbox: '4,52,5,53', radiusMeters: 500 },
  ...{ handle: 'new_handle', readUntil: '2020-01-01T12:00:00Z', token: 'ExponentPushToken[device]' },
};

const CORRECTED_VALUES = { brandId: 'bmw', year: 2001, powerCombustionKw: 300, powerElectricKw: 50 };

/** Creates `viewer`, a moderator who has a spot, and the rows of another user that their requests can name. */
export async function createSampleRows(api: TestApi) {
  const requests = { ...createSocialRequests(api), ...createCorrectionRequests(api) };
  const viewer = await api.createUser({ role: 'moderator', country: 'NL' });
  const [owner, proposer] = [await api.createUser(), await api.createUser()];
  const sendPost = (user, url: string, payload?: object) => api.fetchJson(user, url, { method: 'POST', payload });

  const ownSpot = await api.createSpot(viewer, { plate: CONSTANT_SAMPLES.plate });
  const spot = await api.createSpot(owner, { modelName: '911', lat: 52.37, lng: 4.895 });
  const correction = await requests.proposeCorrection(proposer, spot, { field: 'colour', newValue: 'Red' });
  const otherSpot = await api.createSpot(owner, { modelName: '911' });
  const poll = await sendPost(viewer, '/v1/moderation/polls', { spotAId: spot.id, spotBId: ownSpot.id });
  const comment = await requests.postComment(owner, ownSpot);
  const [notification] = await requests.listItems(viewer, '/v1/notifications');
  await sendPost(proposer, '/v1/reports', { targetType: 'spot', targetId: spot.id, reason: 'spam' });
  await sendPost(null, '/v1/auth/email/code', { email: viewer.email });
  const avatar = await api.fetchJson(owner, '/v1/me/avatar', { method: 'PUT', payload: await createTestJpeg() });

  const samples = {
    ...CONSTANT_SAMPLES,
    ...(await createAppleCredential(api, { subject: randomUUID() })),
    ...{ email: viewer.email, code: api.getLatestSignInCode(viewer.email), userId: owner.id, zoneId: randomUUID() },
    ...{ spotId: spot.id, targetId: spot.id, spotAId: spot.id, spotBId: ownSpot.id, beforeSpotId: ownSpot.id },
    ...{ excludeIds: spot.id, correctionId: correction.id, pollId: poll.id, commentId: comment.id },
    ...{ upToId: notification.id, id: randomUUID(), photoId: spot.photos[0].id },
    renditionKey: spot.photos[0].url.split('/').at(-2),
    avatarKey: avatar.avatarUrl.match(/(\w+)\.jpg/)[1],
  };
  return { viewer, owner, ownSpot, otherSpot, samples };
}

/** Adds the values that differ between operations under one field name. */
export async function buildSamples(api: TestApi, rows, { method, path, bodySchema }: Operation) {
  const { viewer, owner, ownSpot, otherSpot, samples } = rows;
  const box = { x: 0.1, y: 0.1, w: 0.8, h: 0.8 };
  const photos = [{ id: ownSpot.photos[0].id, crop: { ...box, aspect: 'free' }, focusBox: box, plateMasks: [box] }];
  const { field, targetType } = bodySchema?.properties ?? {};

  if (field) return { ...samples, spotId: otherSpot.id, newValue: CORRECTED_VALUES[field.enum[0]] ?? 'Cayenne' };
  if (targetType?.enum[0] === 'user') return { ...samples, targetId: owner.id };
  if (path === '/v1/spots' || (method === 'PATCH' && path === '/v1/spots/{spotId}') || path === '/v1/uploads') {
    return { ...samples, id: ownSpot.id, spotId: ownSpot.id, photos };
  }
  if (path.startsWith('/v1/uploads/photos')) {
    const payload = { spotId: ownSpot.id, photoId: randomUUID() };
    const { uploadUrl } = await api.fetchJson(viewer, '/v1/uploads', { method: 'POST', payload });
    return { ...payload, token: new URL(uploadUrl).searchParams.get('token') };
  }
  return samples;
}
