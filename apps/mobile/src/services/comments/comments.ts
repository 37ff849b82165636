import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { getData } from '../../api/apiClient';
import { isNotFoundError } from '../../api/apiError';
import type { Page, Schemas } from '../../api/types';
import { updateCachedObjects } from '../cache/cacheUpdates';
import { queryKeys } from '../cache/sharedQueries';
import type { Account } from '../session/account';

export type Comment = Schemas['Comment'];

export function buildCommentsQueryKey(spotId: string): readonly string[] {
  return ['comments', spotId];
}

/** Shows the result of a write at once, in the comment list and in every count, then refetches both. */
async function updateCachedComments(
  queryClient: QueryClient,
  comment: Comment,
  change: 'add' | 'remove',
): Promise<void> {
  const queryKey = buildCommentsQueryKey(comment.spotId);
  await queryClient.cancelQueries({ queryKey });
  const data = queryClient.getQueryData<InfiniteData<Page<Comment>>>(queryKey);
  const isListed = data?.pages.some(({ items }) => items.some(({ id }) => id === comment.id)) ?? false;
  const countChange = Number(change === 'add') - Number(isListed);

  const pages = data?.pages.map((page, pageIndex) => {
    const otherComments = page.items.filter(({ id }) => id !== comment.id);
    return { ...page, items: change === 'add' && pageIndex === 0 ? [comment, ...otherComments] : otherComments };
  });
  queryClient.setQueryData(queryKey, data && { ...data, pages });
  updateCachedObjects(queryClient, (object) =>
    object.id === comment.spotId && typeof object.commentCount === 'number'
      ? { ...object, commentCount: Math.max(object.commentCount + countChange, 0) }
      : object,
  );
  void queryClient.invalidateQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey: queryKeys.spot(comment.spotId) });
}

/** Needs a connection. A repeat with the same `body.id` creates no second comment. */
export async function postComment(account: Account, spotId: string, body: { id: string; text: string }): Promise<void> {
  const comment = await getData(
    account.api.POST('/v1/spots/{spotId}/comments', { params: { path: { spotId } }, body }),
  );
  await updateCachedComments(account.queryClient, comment, 'add');
}

/** Needs a connection. A comment that is already gone counts as deleted. */
export async function deleteComment(account: Account, comment: Comment): Promise<void> {
  try {
    await account.api.DELETE('/v1/comments/{commentId}', { params: { path: { commentId: comment.id } } });
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
  }
  await updateCachedComments(account.queryClient, comment, 'remove');
}
