import { parseISO } from 'date-fns/parseISO';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet } from 'react-native';
import { getData } from '../../api/apiClient';
import type { SpotSummary } from '../../api/types';
import { BackHeader } from '../../components/BackHeader';
import { formatCarName } from '../../components/formatCarName';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SpotRow, SpotRowBlocks } from '../../components/SpotRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useApi } from '../../services/ServicesContext';
import { HIDDEN_SPOTS_QUERY_KEY, useSpotHiding } from '../../services/spots/useSpotHiding';
import { usePagedQuery } from '../../services/usePagedQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { formatDate, joinDetails } from '../../ui/formatting';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

const SKELETON_ROW_COUNT = 4;

function HiddenSpotRow({ spot }: { spot: SpotSummary }) {
  const navigation = useAppNavigation();
  const { isPending, setHidden } = useSpotHiding(spot.id);
  return (
    <SpotRow
      spot={spot}
      caption={joinDetails([formatDate(parseISO(spot.spottedAt)), spot.localityName])}
      onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
    >
      <Button
        isCompact
        label="Unhide"
        accessibilityLabel={`Unhide ${formatCarName(spot)}`}
        variant="secondary"
        isBusy={isPending}
        onPress={() => setHidden(false)}
      />
    </SpotRow>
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
      <PagedList
        query={spots}
        header={
          !!spots.items?.length && (
            <Text variant="caption" color="textSecondary" style={styles.explanation}>
              Only you can see these spots. They keep their HP, likes and comments.
            </Text>
          )
        }
        renderItem={(spot) => <HiddenSpotRow spot={spot} />}
        skeleton={
          <Skeleton>
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
              <SpotRowBlocks key={rowIndex} />
            ))}
          </Skeleton>
        }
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

const styles = StyleSheet.create({ explanation: { paddingTop: 4, paddingBottom: 8 } });
