import type { QueryClient } from '@tanstack/react-query';
import { getData, type ApiClient } from '../../api/apiClient';
import type { Me } from '../../api/types';
import { queryKeys } from '../../services/cache/sharedQueries';

type Settings = Partial<Pick<Me, 'isPrivate' | 'isPlateCoverEnabled'>>;

/** Saves `settings` and caches the response. A running `GET /v1/me` is cancelled, because it has the old values. */
export async function saveSettings(api: ApiClient, queryClient: QueryClient, settings: Settings): Promise<void> {
  const savedMe = await getData(api.PATCH('/v1/me', { body: settings }));
  await queryClient.cancelQueries({ queryKey: queryKeys.me });
  queryClient.setQueryData(queryKeys.me, savedMe);
}
