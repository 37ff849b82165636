import type { AppleAuthentication, AppleSignInButtonProps } from '@carspotting/mobile/src/adapters/appleAuthentication';
import { Text } from '@carspotting/mobile/src/ui/Text';
import { Pressable, StyleSheet } from 'react-native';
import { getScenario } from '../scenario';

function FakeSignInButton({ colorScheme, height, onPress }: AppleSignInButtonProps) {
  const [backgroundColor, color] = colorScheme === 'dark' ? ['#FFFFFF', '#000000'] : ['#000000', '#FFFFFF'];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, { height, borderRadius: height / 2, backgroundColor }]}
    >
      <Text variant="navigationTitle" style={{ color }}>
        Continue with Apple
      </Text>
    </Pressable>
  );
}

export const fakeAppleAuthentication: AppleAuthentication = {
  isAvailable: async () => getScenario().isAppleSignInAvailable,
  signIn: async () => getScenario().appleCredential,
  SignInButton: FakeSignInButton,
};

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
