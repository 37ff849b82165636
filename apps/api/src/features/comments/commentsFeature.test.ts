import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createSocialScenario } from '../../../test/socialScenario';
import { HOUR_MS } from '../../services/durations';

function postComment(api, user, spot, payload) {
  return api.sendRequest(user, { method: 'POST', url: `/v1/spots/${spot.id}/comments`, payload });
}

function deleteComment(api, user, comment) {
  return api.sendRequest(user, { method: 'DELETE', url: `/v1/comments/${comment.id}` });
}

/** Resolves to the texts that `user` sees, and the spot's `commentCount` for that user. */
async function fetchComments(api, user, spot) {
  const { items } = await api.fetchJson(user, `/v1/spots/${spot.id}/comments`);
  const { commentCount } = await api.fetchJson(user, `/v1/spots/${spot.id}`);
  return { texts: items.map((comment) => comment.text), commentCount };
}

const NO_COMMENTS = { texts: [], commentCount: 0 };
const ONE_COMMENT = { texts: ['Great colour'], commentCount: 1 };

test('stores a comment as the trimmed text that was typed', async () => {
  const { api, owner, visitor, spot } = await createSocialScenario();

  const response = await postComment(api, visitor, spot, { text: ' <script>"wow"</script> 🏎️\n' });

  expect([response.statusCode, response.json().author.handle]).toEqual([201, 'visitor']);
  expect(await fetchComments(api, owner, spot)).toEqual({ texts: ['<script>"wow"</script> 🏎️'], commentCount: 1 });
});

test.each([
  ['500 grapheme clusters', 201, '🇳🇱'.repeat(500)],
  ['501 characters', 400, 'a'.repeat(501)],
  ['blank text', 400, ' \n '],
  ['a NUL character', 400, 'a\0b'],
])('answers a comment of %s with %i', async (_description, expectedStatus, text) => {
  const { api, visitor, spot } = await createSocialScenario();

  expect((await postComment(api, visitor, spot, { text })).statusCode).toBe(expectedStatus);
});

test('stores and notifies once for a repeated id', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  const payload = { id: randomUUID(), text: 'Great colour' };

  const responses = await Promise.all([1, 2, 3].map(() => postComment(api, visitor, spot, payload)));

  expect(responses.map((response) => response.json().id)).toEqual([payload.id, payload.id, payload.id]);
  expect(await fetchComments(api, owner, spot)).toEqual(ONE_COMMENT);
  expect(await social.listNotificationTexts(owner)).toEqual(['@visitor commented: “Great colour”']);
});

test("refuses the id of another user's comment", async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  const { id } = await social.postComment(visitor, spot);

  const response = await postComment(api, owner, spot, { id, text: 'Overwritten' });

  expect([response.statusCode, await fetchComments(api, owner, spot)]).toEqual([409, ONE_COMMENT]);
});

test('refuses the 61st comment in an hour, and accepts one an hour later', async () => {
  const { api, social, visitor, spot } = await createSocialScenario();
  await Promise.all(Array.from({ length: 60 }, () => social.postComment(visitor, spot)));

  const refusal = await postComment(api, visitor, spot, { text: 'One more' });
  api.clock.advanceTime(HOUR_MS);
  await social.postComment(visitor, spot);

  expect([refusal.statusCode, refusal.json().message]).toEqual([429, expect.stringContaining('60 comments an hour')]);
  expect((await fetchComments(api, visitor, spot)).commentCount).toBe(61);
});

test('pages comments of one instant without a gap or a repeat', async () => {
  const { api, social, visitor, spot } = await createSocialScenario();
  const row = { spotId: spot.id, authorId: visitor.id, text: 'Wow', createdAt: new Date() };
  const rows = Array.from({ length: 65 }, () => ({ ...row, id: randomUUID() }));
  await api.db.insertInto('comment').values(rows).execute();

  const comments = await social.listAllItems(visitor, `/v1/spots/${spot.id}/comments`);

  expect(comments.map(({ id }) => id).sort()).toEqual(rows.map(({ id }) => id).sort());
});

test.each([
  ['its author', 'visitor', 204, NO_COMMENTS],
  ["the spot's owner", 'owner', 204, NO_COMMENTS],
  ['another user', 'stranger', 404, ONE_COMMENT],
])('answers the deletion of a comment by %s', async (_name, deleterName, statusCode, expectedComments) => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  const deleter = { owner, visitor, stranger: await api.createUser() }[deleterName];
  const comment = await social.postComment(visitor, spot);
  const [{ canDelete }] = await social.listItems(deleter, `/v1/spots/${spot.id}/comments`);

  const response = await deleteComment(api, deleter, comment);

  expect([response.statusCode, canDelete]).toEqual([statusCode, statusCode === 204]);
  expect(await fetchComments(api, owner, spot)).toEqual(expectedComments);
});

test('lets a blocked author delete their comment', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  const comment = await social.postComment(visitor, spot);
  await social.blockUser(owner, visitor);

  expect((await deleteComment(api, visitor, comment)).statusCode).toBe(204);
});

test('answers 404 to the comment of a blocked user', async () => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  await social.blockUser(owner, visitor);

  expect((await postComment(api, visitor, spot, { text: 'Great colour' })).statusCode).toBe(404);
});

test("acceptance check 8: after A blocks B, B's comments are hidden for A", async () => {
  const { api, social, owner, visitor: userB, spot } = await createSocialScenario();
  const userA = await api.createUser();
  await social.postComment(userB, spot);
  expect(await fetchComments(api, userA, spot)).toEqual(ONE_COMMENT);

  await social.blockUser(userA, userB);

  expect(await fetchComments(api, userA, spot)).toEqual(NO_COMMENTS);
  expect(await fetchComments(api, owner, spot)).toEqual(ONE_COMMENT);
});

test.each(['owner', 'author'])('hides a comment from everyone when its %s blocks the other', async (blockerRole) => {
  const { api, social, owner, visitor, spot } = await createSocialScenario();
  await social.postComment(visitor, spot);

  await (blockerRole === 'owner' ? social.blockUser(owner, visitor) : social.blockUser(visitor, owner));

  expect(await fetchComments(api, await api.createUser(), spot)).toEqual(NO_COMMENTS);
});

test('hides a removed comment, from its author too', async () => {
  const { api, social, visitor, spot } = await createSocialScenario();
  await social.postComment(visitor, spot);

  await api.db.updateTable('comment').set({ removedAt: new Date() }).execute();

  expect(await fetchComments(api, visitor, spot)).toEqual(NO_COMMENTS);
});
