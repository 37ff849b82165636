import { StyleSheet } from 'react-native';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/ServicesContext';
import { useMe } from '../../services/session/sessionHooks';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { TextButton } from '../../ui/TextButton';
import { radii, spacing } from '../../ui/theme';
import { SafeAreaView } from 'react-native-safe-area-context';

/** Shown to a signed-in user whose profile is neither cached nor loaded yet. */
export function AccountLoadingScreen() {
  const { session } = useServices();
  const me = useMe();
  if (!me.error) {
    return (
      <Screen>
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width={120} height={36} />
          <SkeletonBlock height={100} radius={radii.panel} />
          <SkeletonBlock height={220} radius={radii.panel} />
        </Skeleton>
      </Screen>
    );
  }
  return (
    <Screen>
      <RetryState title="Can’t open your garage" error={me.error} onRetry={me.refetch} />
      <SafeAreaView edges={['bottom']}>
        <TextButton label="Sign out" color="textSecondary" onPress={() => void session.signOut()} />
      </SafeAreaView>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.screenMargin, gap: 16 } });
