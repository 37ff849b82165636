import type { AppleIdentity, AppleIdentityProvider } from '../../src/adapters/appleIdentityProvider';

/** The `identityToken` of the browser preview's default credential. */
const PREVIEW_IDENTITY_TOKEN = 'preview-identity-token';
const PREVIEW_IDENTITY: AppleIdentity = { subject: 'preview.apple.user', verifiedEmail: 'apple.spotter@example.com' };

export interface FakeAppleIdentityProvider extends AppleIdentityProvider {
  revokedTokens: string[];
  /** Makes `identityToken` valid, with any nonce. */
  addIdentity(identityToken: string, identity: AppleIdentity): void;
  setFailing(methodName: keyof AppleIdentityProvider, isFailing: boolean): void;
}

/** The refresh token of an authorization code is `refresh:{code}`. */
export function createFakeAppleIdentityProvider(): FakeAppleIdentityProvider {
  const identitiesByToken = new Map([[PREVIEW_IDENTITY_TOKEN, PREVIEW_IDENTITY]]);
  const failingMethodNames = new Set<string>();
  const revokedTokens: string[] = [];

  function assertAvailable(methodName: keyof AppleIdentityProvider): void {
    if (failingMethodNames.has(methodName)) throw new Error(`methodName=${methodName} is set to fail`);
  }

  return {
    revokedTokens,
    addIdentity(identityToken, identity) {
      identitiesByToken.set(identityToken, identity);
    },
    setFailing(methodName, isFailing) {
      if (isFailing) failingMethodNames.add(methodName);
      else failingMethodNames.delete(methodName);
    },
    async verifyIdentityToken(identityToken) {
      assertAvailable('verifyIdentityToken');
      return identitiesByToken.get(identityToken) ?? null;
    },
    async exchangeAuthorizationCode(authorizationCode) {
      assertAvailable('exchangeAuthorizationCode');
      return `refresh:${authorizationCode}`;
    },
    async revokeRefreshToken(refreshToken) {
      assertAvailable('revokeRefreshToken');
      revokedTokens.push(refreshToken);
    },
  };
}
