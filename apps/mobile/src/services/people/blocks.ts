import { removeUserFromCache } from '../cache/cacheRemoval';
import type { Account } from '../session/account';

/** Blocks `userId`, and removes their profile, spots, comments and notifications from the cache and from the disk. */
export async function blockUser({ api, queryClient, saveCache }: Account, userId: string): Promise<void> {
  await api.PUT('/v1/users/{userId}/block', { params: { path: { userId } } });
  // A response that was requested before the block can still contain the user.
  await queryClient.cancelQueries();
  removeUserFromCache(queryClient, userId);
  void queryClient.invalidateQueries();
  await saveCache();
}
