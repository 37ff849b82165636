import { View } from 'react-native';
import { ProfileForm } from '../../components/ProfileForm';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/ServicesContext';
import { useMe } from '../../services/session/sessionHooks';
import { HeaderBar } from '../../ui/HeaderBar';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';

export function OnboardingScreen() {
  const { session } = useServices();
  const me = useMe().data;
  if (!me) return null;

  const header = (
    <View style={{ gap: 8 }}>
      <Text role="heading" variant="title">
        Who’s spotting?
      </Text>
      <Text color="textSecondary">Other spotters see your handle and photo, never your email address.</Text>
    </View>
  );
  return (
    <Screen>
      <HeaderBar
        title="Welcome"
        leading={<TextButton label="Sign out" variant="body" color="text" onPress={() => void session.signOut()} />}
      />
      <ProfileForm me={me} header={header} submitLabel="Open my garage" />
    </Screen>
  );
}
