import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { getData } from '../../api/apiClient';
import type { SpotSummary } from '../../api/types';
import { BackHeader } from '../../components/BackHeader';
import { formatCarName } from '../../components/formatCarName';
import { Screen } from '../../components/Screen';
import { SpotGrid } from '../../components/tiles/SpotGrid';
import { SpotTile } from '../../components/tiles/SpotTile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useApi } from '../../services/ServicesContext';
import { HIDDEN_SPOTS_QUERY_KEY, useSpotHiding } from '../../services/spots/useSpotHiding';
import { usePagedQuery } from '../../services/usePagedQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';

function HiddenSpotTile({ spot }: { spot: SpotSummary }) {
  const { isPending, setHidden } = useSpotHiding(spot.id);
  return (
    <View style={styles.tile}>
      <SpotTile spot={spot} />
      <Button
        isCompact
        icon={Eye}
        label="Unhide"
        accessibilityLabel={`Unhide ${formatCarName(spot)}`}
        variant="secondary"
        isBusy={isPending}
        onPress={() => setHidden(false)}
      />
    </View>
  );
}

export function HiddenPostsScreen() {
  const navigation = useAppNavigation();
  const api = useApi();
  const spots = usePagedQuery(HIDDEN_SPOTS_QUERY_KEY, (cursor) =>
    getData(api.GET('/v1/me/hidden-spots', { params: { query: { cursor } } })),
  );

  return (
    <Screen>
      <BackHeader title="Hidden posts" />
      <SpotGrid
        query={spots}
        header={
          !!spots.items?.length && (
            <Text variant="caption" color="textSecondary" style={styles.explanation}>
              Only you can see these spots. They keep their HP, likes and comments.
            </Text>
          )
        }
        renderTile={(spot) => <HiddenSpotTile spot={spot} />}
        emptyState={
          <EmptyState
            icon={EyeOff}
            title="Nothing hidden"
            message="To keep a spot to yourself, open it and choose Hide spot in its menu."
            action={{ label: 'Go to your garage', onPress: () => navigation.popTo('Tabs', { screen: 'Garage' }) }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingTop: 4, paddingBottom: 12 },
  tile: { paddingBottom: 6, gap: 8 },
});
