import { expect, test } from 'vitest';
import { findNotificationTarget } from './notificationTargets';
import { buildNotificationSegments, buildPushBody } from './notificationText';

const CONTEXT = { actorHandle: 'anna', otherActorCount: 0, carName: 'Ferrari SF90', commentText: 'So\n\nred' };
const CORRECTION = { fieldLabel: 'trim', valueLabel: 'Evo II' };

/** Puts asterisks around the strong segments. */
function formatNotification(event, context = {}) {
  const segments = buildNotificationSegments(event, { ...CONTEXT, ...context });
  return segments.map(({ text, isStrong }) => (isStrong ? `*${text}*` : text)).join('');
}

test.each([
  [{ type: 'like' }, '*@anna* liked your spot.'],
  [{ type: 'comment' }, '*@anna* commented: “So red”'],
  [{ type: 'codWin' }, 'Your *Ferrari SF90* is Car of the Day.'],
  [{ type: 'correctionProposed', ...CORRECTION }, '*@anna* suggests that the trim of your *Ferrari SF90* is *Evo II*.'],
  [
    { type: 'correctionApplied', recipient: 'proposer', ...CORRECTION },
    'Your correction was applied: trim is now *Evo II*.',
  ],
  [{ type: 'correctionApplied', recipient: 'owner', ...CORRECTION }, 'Your spot was corrected: trim is now *Evo II*.'],
  [
    { type: 'correctionClosed', outcome: 'rejected', ...CORRECTION },
    'Your correction of the trim to *Evo II* was not accepted.',
  ],
  [{ type: 'contentRemoved', contentType: 'spot', reason: 'Spam' }, 'A moderator removed your *Ferrari SF90*: Spam'],
  [{ type: 'contentRestored', contentType: 'comment' }, 'A moderator restored your comment.'],
  [{ type: 'moderationWork', queue: 'reports' }, 'New *reports* came in for review.'],
])('words %j', (event, expectedText) => {
  expect(formatNotification(event)).toBe(expectedText);
});

test('says "spot" for a car without a name', () => {
  expect(formatNotification({ type: 'codWin' }, { carName: null })).toBe('Your spot is Car of the Day.');
});

test('cuts a long comment between grapheme clusters', () => {
  const text = formatNotification({ type: 'comment' }, { commentText: '🇳🇱'.repeat(500) });

  expect(text).toBe(`*@anna* commented: “${'🇳🇱'.repeat(100)}…”`);
});

test.each([
  ['emoji sequences', '👨‍👩‍👧‍👦'.repeat(500)],
  ['one long grapheme cluster', `a${'\u20d0'.repeat(7000)}`],
])('keeps a push body of %s within the payload limit', (_name, reason) => {
  const body = buildPushBody(buildNotificationSegments({ type: 'accountSuspended', reason }, CONTEXT));

  expect(Buffer.byteLength(JSON.stringify(body))).toBeLessThan(3500);
});

test('finds no target for an unknown type', () => {
  expect(['comment', 'future', 'constructor'].map(findNotificationTarget)).toEqual(['comments', undefined, undefined]);
});
