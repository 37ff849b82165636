import { getNotificationRoute } from './notificationRoutes';

test.each([
  ['like', 'SpotDetail', { spotId: 'ref' }],
  ['comment', 'Comments', { spotId: 'ref' }],
  ['follow', 'UserProfile', { userId: 'ref' }],
  ['followRequest', 'UserProfile', { userId: 'ref' }],
  ['followAccepted', 'UserProfile', { userId: 'ref' }],
  ['codWin', 'SpotDetail', { spotId: 'ref' }],
  ['correctionProposed', 'SpotCorrections', { spotId: 'ref' }],
  ['correctionApplied', 'SpotDetail', { spotId: 'ref' }],
  ['correctionClosed', 'Corrections', { listName: 'own' }],
  ['contentRemoved', 'SpotDetail', { spotId: 'ref' }],
  ['contentRestored', 'SpotDetail', { spotId: 'ref' }],
  ['accountSuspended', 'CommunityRules', undefined],
  ['accountReinstated', 'CommunityRules', undefined],
  ['moderationWork', 'Moderation', { listName: 'reports' }],
])('a tap on a %s notification opens %s', (type, name, params) => {
  expect(getNotificationRoute({ type, refId: 'ref' })).toEqual({ name, params });
});

test('a notification of new work opens its queue', () => {
  expect(getNotificationRoute({ type: 'moderationWork', refId: 'corrections' })).toEqual({
    name: 'Moderation',
    params: { listName: 'corrections' },
  });
});
