import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getData } from '../../api/apiClient';
import { useApi } from '../../services/ServicesContext';

/** Mails a sign-in code to the address that is passed to `mutate`. */
export function useSendSignInCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (email: string) => getData(api.POST('/v1/auth/email/code', { body: { email } })) });
}
