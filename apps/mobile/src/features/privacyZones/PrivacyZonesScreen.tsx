import { MAX_PRIVACY_ZONE_COUNT } from '@carspotting/domain/locationPrivacy';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackHeader } from '../../components/BackHeader';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useLocationPrivacy } from '../../services/useLocationPrivacy';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { joinDetails } from '../../ui/formatting';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { radii, sizes, spacing } from '../../ui/theme';
import { ZONE_CARD_MAP_HEIGHT, ZoneCard } from './ZoneCard';

function ZonesSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={18} />
      <SkeletonBlock height={18} width="60%" />
      <SkeletonBlock height={ZONE_CARD_MAP_HEIGHT + sizes.button} radius={radii.panel} />
    </Skeleton>
  );
}

export function PrivacyZonesScreen({ navigation }: RootScreenProps<'PrivacyZones'>) {
  const insets = useSafeAreaInsets();
  const privacy = useLocationPrivacy();
  const addAction = { label: 'Add a zone', icon: Plus, onPress: () => navigation.navigate('PrivacyZone') };

  function renderContent(): ReactNode {
    const zones = privacy.data?.zones;
    if (!zones)
      return privacy.error ? <RetryState error={privacy.error} onRetry={privacy.refetch} /> : <ZonesSkeleton />;
    if (zones.length === 0) {
      return (
        <EmptyState
          icon={MapPinHouse}
          title="Keep home off the map"
          message="Draw a circle around home, school or work. For your spots inside it, others see only the country."
          action={addAction}
        />
      );
    }
    return (
      <>
        <Text color="textSecondary">
          For your spots inside a zone, others see only the country. That goes for earlier spots too.
        </Text>
        {zones.map((zone) => (
          <ZoneCard key={zone.id} zone={zone} onPress={() => navigation.navigate('PrivacyZone', { zone })} />
        ))}
        {zones.length < MAX_PRIVACY_ZONE_COUNT && <Button {...addAction} />}
        <Text variant="caption" color="textSecondary" align="center">
          {joinDetails([`${zones.length} of ${MAX_PRIVACY_ZONE_COUNT} zones`, 'Only you can see them'])}
        </Text>
      </>
    );
  }

  return (
    <Screen>
      <BackHeader title="Privacy zones" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.screenMargin }]}>
        {renderContent()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingTop: 4, gap: 12 },
  skeleton: { gap: 10 },
});
