import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { buildAuthHeaders } from '../../api/apiTransport';
import type { Me } from '../../api/types';
import { buildMeQuery } from '../cache/sharedQueries';
import { useAccount, useApi, useServices } from '../ServicesContext';
import { useObservable } from '../useObservable';
import type { SessionState } from './session';

export function useSession(): SessionState {
  return useObservable(useServices().session);
}

/** Has no data while signed out. */
export function useMe(): UseQueryResult<Me> {
  const { status } = useSession();
  return useQuery({ ...buildMeQuery(useApi()), enabled: status === 'signedIn' });
}

/** Throws while signed out. */
export function useViewerId(): string {
  return useAccount().userId;
}

/** Headers for a request that does not go through the API client, such as an image's. */
export function useAuthHeaders(): Record<string, string> {
  const { token } = useSession();
  return useMemo(() => buildAuthHeaders(token), [token]);
}
