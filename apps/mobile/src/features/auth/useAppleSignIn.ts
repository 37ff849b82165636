import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getData } from '../../api/apiClient';
import { getErrorMessage, UserFacingError } from '../../api/apiError';
import { useApi, useServices } from '../../services/ServicesContext';
import { useAppConfig } from '../../services/useAppConfig';

const SYSTEM_FAILURE_MESSAGE = 'Apple sign-in didn’t work. Try again, or use your email address.';

interface AppleSignIn {
  /** True when the phone supports it and the `appleSignIn` flag is on. */
  isOffered: boolean;
  isPending: boolean;
  errorMessage: string | null;
  /** Does nothing while a sign-in is pending. Cancelling Apple's sheet is not an error. */
  startSignIn(): void;
}

export function useAppleSignIn(): AppleSignIn {
  const api = useApi();
  const { session, adapters } = useServices();
  const { appleAuthentication } = adapters;
  const { flags } = useAppConfig();
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    void appleAuthentication.isAvailable().then(setIsAvailable);
  }, [appleAuthentication]);

  const signIn = useMutation({
    async mutationFn() {
      const { nonce } = await getData(api.POST('/v1/auth/apple/nonce'));
      const credential = await appleAuthentication.signIn(nonce).catch((cause: unknown) => {
        throw new UserFacingError('The Apple authorization request failed', SYSTEM_FAILURE_MESSAGE, { cause });
      });
      if (!credential) return;
      const { token } = await getData(api.POST('/v1/auth/apple/verify', { body: { ...credential, nonce } }));
      await session.signIn(token);
    },
  });

  return {
    isOffered: isAvailable && flags.appleSignIn,
    isPending: signIn.isPending,
    errorMessage: signIn.error && getErrorMessage(signIn.error),
    startSignIn() {
      if (!signIn.isPending) signIn.mutate();
    },
  };
}
