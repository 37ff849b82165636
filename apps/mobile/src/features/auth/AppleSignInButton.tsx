import { useAdapters } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { sizes, useTheme } from '../../ui/theme';
import { useAppleSignIn } from './useAppleSignIn';

/** Renders nothing unless Apple sign-in is offered. */
export function AppleSignInButton() {
  const { SignInButton } = useAdapters().appleAuthentication;
  const { colorScheme } = useTheme();
  const { isOffered, isPending, errorMessage, startSignIn } = useAppleSignIn();
  if (!isOffered) return null;
  // Apple's own button has no busy state.
  if (isPending) return <Button isBusy variant="secondary" label="Signing in with Apple" onPress={startSignIn} />;
  return (
    <>
      <SignInButton colorScheme={colorScheme} height={sizes.button} onPress={startSignIn} />
      <ErrorText message={errorMessage} />
    </>
  );
}
