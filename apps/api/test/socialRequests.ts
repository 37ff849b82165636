import { joinSegments } from '@carspotting/domain/notifications/notificationText';
import type { TestApi } from './startTestApi';
import type { TestUser } from './userFactories';

type Target = { id: string };

/** Requests of the app that must succeed. */
export function createSocialRequests(api: TestApi) {
  const sendPut = (user: TestUser, url: string) => api.fetchJson(user, url, { method: 'PUT' });
  const sendDelete = (user: TestUser, url: string) => api.fetchJson(user, url, { method: 'DELETE' });
  const listItems = async (user: TestUser, url: string) => (await api.fetchJson(user, url)).items;

  return {
    listItems,
    likeSpot: (user: TestUser, spot: Target) => sendPut(user, `/v1/spots/${spot.id}/like`),
    unlikeSpot: (user: TestUser, spot: Target) => sendDelete(user, `/v1/spots/${spot.id}/like`),
    saveSpot: (user: TestUser, spot: Target) => sendPut(user, `/v1/spots/${spot.id}/save`),
    followUser: (user: TestUser, followee: Target) => sendPut(user, `/v1/users/${followee.id}/follow`),
    unfollowUser: (user: TestUser, followee: Target) => sendDelete(user, `/v1/users/${followee.id}/follow`),
    blockUser: (user: TestUser, blocked: Target) => sendPut(user, `/v1/users/${blocked.id}/block`),
    unblockUser: (user: TestUser, blocked: Target) => sendDelete(user, `/v1/users/${blocked.id}/block`),

    postComment: (user: TestUser, spot: Target, text = 'Great colour') =>
      api.fetchJson(user, `/v1/spots/${spot.id}/comments`, { method: 'POST', payload: { text } }),

    async registerDevice(user: TestUser, token = `ExponentPushToken[${user.id}]`) {
      await api.fetchJson(user, '/v1/me/device-token', { method: 'PUT', payload: { token } });
      return token;
    },

    /** Resolves to the wording of each item in the Activity list of `user`. */
    async listNotificationTexts(user: TestUser): Promise<string[]> {
      return (await listItems(user, '/v1/notifications')).map(({ segments }) => joinSegments(segments));
    },

    async fetchUnreadCount(user: TestUser): Promise<number> {
      return (await api.fetchJson(user, '/v1/notifications/unread-count')).unreadCount;
    },

    /** Follows `nextCursor` to the last page. */
    async listAllItems(user: TestUser, url: string) {
      const items = [];
      let cursor = null;
      do {
        const page = await api.fetchJson(user, cursor ? `${url}${url.includes('?') ? '&' : '?'}cursor=${cursor}` : url);
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  };
}
