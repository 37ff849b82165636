import { useQuery } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContactRow } from '../../components/account/ContactRow';
import { DataExportRow } from '../../components/account/DataExportRow';
import { DeleteAccountRow } from '../../components/account/DeleteAccountRow';
import { SignOutRow } from '../../components/account/SignOutRow';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { buildMeQuery } from '../../services/cache/sharedQueries';
import { useApi } from '../../services/ServicesContext';
import { useQueuedSpots } from '../../services/uploadQueue/useQueuedSpots';
import { useAppConfig } from '../../services/useAppConfig';
import { useRefresh } from '../../services/useRefresh';
import { formatCount } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { RefreshControl } from '../../ui/RefreshControl';
import { RowSection } from '../../ui/RowSection';
import { Text } from '../../ui/Text';
import { createStylesHook, radii, spacing } from '../../ui/theme';

const STATUS_POLL_INTERVAL_MS = 60_000;

/** Replaces the app while the account is suspended. The navigator leaves it once the account is reinstated. */
export function SuspendedScreen({ navigation }: RootScreenProps<'Suspended'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const me = useQuery({ ...buildMeQuery(useApi()), staleTime: 0, refetchInterval: STATUS_POLL_INTERVAL_MS });
  const { isRefreshing, refresh } = useRefresh(me.refetch);
  const { contactEmail } = useAppConfig();
  const queuedSpotCount = useQueuedSpots().length;
  const reason = me.data?.suspensionReason;

  return (
    <Screen>
      <ScrollView
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.screenMargin }]}
      >
        <View style={styles.heading}>
          <View style={styles.disc}>
            <Icon icon={ShieldAlert} size={30} color="onPhoto" />
          </View>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            Your account is suspended
          </Text>
          <Text color="textSecondary">
            Nobody else can see your profile, spots or comments for now. Nothing has been deleted.
          </Text>
        </View>
        {reason && (
          <Panel style={styles.reason}>
            <Text variant="label" color="textSecondary">
              The moderator’s reason
            </Text>
            <Text variant="bodyStrong">{reason}</Text>
          </Panel>
        )}
        {queuedSpotCount > 0 && (
          <Notice
            icon={CloudUpload}
            title={`${formatCount(queuedSpotCount, 'spot')} waiting on this phone`}
            message="Uploading continues if the suspension is lifted."
          />
        )}
        <RowSection title="Think this is a mistake?">
          <ListRow icon={BookOpen} title="Community rules" onPress={() => navigation.navigate('CommunityRules')} />
          {contactEmail && <ContactRow contactEmail={contactEmail} />}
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

const useStyles = createStylesHook(({ colors }) => ({
  content: { paddingHorizontal: spacing.screenMargin, paddingTop: 24, gap: 20 },
  heading: { gap: 8 },
  disc: {
    width: 60,
    height: 60,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
  reason: { gap: 4 },
}));
