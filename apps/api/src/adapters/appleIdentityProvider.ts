export interface AppleIdentity {
  /** Apple's stable id of the user: the token's `sub`. */
  subject: string;
  /** Null when the token has no address, or one that Apple has not verified. */
  verifiedEmail: string | null;
}

/** Each method rejects when Apple cannot be reached or refuses the request. */
export interface AppleIdentityProvider {
  /** Resolves to null unless Apple issued the unexpired `identityToken` for this app and `nonce`. */
  verifyIdentityToken(identityToken: string, nonce: string): Promise<AppleIdentity | null>;
  /** Resolves to the refresh token. Also rejects when `authorizationCode` belongs to another `subject`. */
  exchangeAuthorizationCode(authorizationCode: string, subject: string): Promise<string>;
  /** Revoking a token twice is not an error. */
  revokeRefreshToken(refreshToken: string): Promise<void>;
}
