import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Scale from 'lucide-react-native/icons/scale';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContactRow } from '../../components/account/ContactRow';
import { DataExportRow } from '../../components/account/DataExportRow';
import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { SignOutRow } from '../../components/account/SignOutRow';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useMe } from '../../services/session/sessionHooks';
import { useAppConfig } from '../../services/useAppConfig';
import { ListRow } from '../../ui/ListRow';
import { RowSection } from '../../ui/RowSection';
import { spacing } from '../../ui/theme';
import { AccountCard } from './AccountCard';
import { ModerationRow } from './ModerationRow';
import { PinDelaySwitch } from './PinDelaySwitch';
import { PlateCoverSwitch } from './PlateCoverSwitch';
import { PrivateAccountSwitch } from './PrivateAccountSwitch';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const insets = useSafeAreaInsets();
  const me = useMe().data;
  const { contactEmail } = useAppConfig();
  if (!me) return null;

  return (
    <Screen>
      <BackHeader title="Settings" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.screenMargin }]}>
        <AccountCard me={me} onPress={() => navigation.navigate('EditProfile')} />

        {me.role === 'moderator' && (
          <RowSection title="Moderator">
            <ModerationRow />
          </RowSection>
        )}

        <RowSection title="Privacy">
          <PrivateAccountSwitch isPrivate={me.isPrivate} />
          {me.isPrivate && (
            <ListRow
              icon={UserRoundPlus}
              title="Follow requests"
              onPress={() => navigation.navigate('FollowRequests')}
            />
          )}
          <ListRow
            icon={MapPinHouse}
            title="Privacy zones"
            subtitle="No pins near home, school or work"
            onPress={() => navigation.navigate('PrivacyZones')}
          />
          <PinDelaySwitch />
          <PlateCoverSwitch isEnabled={me.isPlateCoverEnabled} />
          <ListRow icon={EyeOff} title="Hidden posts" onPress={() => navigation.navigate('HiddenPosts')} />
          <ListRow icon={Ban} title="Blocked accounts" onPress={() => navigation.navigate('BlockedUsers')} />
        </RowSection>

        <RowSection title="App">
          <ListRow icon={Bell} title="Notifications" onPress={() => navigation.navigate('NotificationSettings')} />
          <ListRow icon={BookOpen} title="Community rules" onPress={() => navigation.navigate('CommunityRules')} />
          {contactEmail && <ContactRow contactEmail={contactEmail} />}
          <ListRow icon={Scale} title="Licences" onPress={() => navigation.navigate('Licences')} />
        </RowSection>

        <RowSection title="Account">
          <DataExportRow />
          <SignOutRow />
          <DeleteAccountRow />
        </RowSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.screenMargin, paddingTop: 4, gap: 20 } });
