import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import type { AppleAuthentication, AppleCredential, AppleSignInButtonProps } from '../appleAuthentication';

function SignInButton({ colorScheme, height, onPress }: AppleSignInButtonProps) {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={colorScheme === 'dark' ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={height / 2}
      style={{ width: '100%', height }}
      onPress={onPress}
    />
  );
}

function isCancellationError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function signIn(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce,
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential has no identityToken or no authorizationCode');
    }
    return { identityToken, authorizationCode };
  } catch (error) {
    if (isCancellationError(error)) return null;
    throw error;
  }
}

export const nativeAppleAuthentication: AppleAuthentication = { isAvailable: isAvailableAsync, signIn, SignInButton };
