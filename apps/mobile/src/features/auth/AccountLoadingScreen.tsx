import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GarageSkeleton } from '../../components/garage/GarageSkeleton';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/ServicesContext';
import { useMe } from '../../services/session/sessionHooks';
import { SkeletonBlock } from '../../ui/Skeleton';
import { TextButton } from '../../ui/TextButton';
import { spacing } from '../../ui/theme';

/** Shown to a signed-in user whose profile is neither cached nor loaded yet. */
export function AccountLoadingScreen() {
  const { session } = useServices();
  const me = useMe();
  if (!me.error) {
    return (
      <Screen>
        <View style={styles.skeleton}>
          <SkeletonBlock width={120} height={36} />
          <GarageSkeleton hasLevelPanel />
        </View>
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
