import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
}

export interface AppleSignInButtonProps {
  colorScheme: 'dark' | 'light';
  height: number;
  onPress: () => void;
}

export interface AppleAuthentication {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  signIn(nonce: string): Promise<AppleCredential | null>;
  /** Apple's own button, which its guidelines require. */
  SignInButton: ComponentType<AppleSignInButtonProps>;
}
