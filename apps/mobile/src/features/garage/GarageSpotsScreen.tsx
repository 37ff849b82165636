import { parseISO } from 'date-fns/parseISO';
import CarFront from 'lucide-react-native/icons/car-front';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import type { ReactElement } from 'react';
import { getData } from '../../api/apiClient';
import { getErrorMessage, isNotFoundError } from '../../api/apiError';
import type { SpotSummary } from '../../api/types';
import { BackHeader } from '../../components/BackHeader';
import { splitIntoTileRows } from '../../components/garage/garageRows';
import { QueuedSpotTile } from '../../components/garage/QueuedSpotTile';
import { Screen } from '../../components/Screen';
import { SpotGrid } from '../../components/tiles/SpotGrid';
import { SpotTile } from '../../components/tiles/SpotTile';
import { TileRow } from '../../components/tiles/TileRow';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi } from '../../services/ServicesContext';
import { useViewerId } from '../../services/session/sessionHooks';
import { useQueuedSpots } from '../../services/uploadQueue/useQueuedSpots';
import { usePagedQuery } from '../../services/usePagedQuery';
import { EmptyState } from '../../ui/EmptyState';
import { formatDate, joinDetails, preventLineBreaks } from '../../ui/formatting';
import { Notice } from '../../ui/Notice';
import { TextButton } from '../../ui/TextButton';
import { BrandGoal } from './goal/BrandGoal';

function renderSpotTile(spot: SpotSummary): ReactElement {
  const caption = joinDetails([
    spot.trim ?? spot.localityName,
    preventLineBreaks(formatDate(parseISO(spot.spottedAt))),
  ]);
  return <SpotTile isBrandHidden spot={spot} caption={caption} />;
}

/** A user's spots of one brand or model. The viewer's own brand page starts with that brand's queued spots. */
export function GarageSpotsScreen({ route, navigation }: RootScreenProps<'GarageSpots'>) {
  const { userId, brandId, modelKey, title } = route.params;
  const api = useApi();
  const isOwnBrandPage = useViewerId() === userId && modelKey === undefined;
  const queuedSpots = useQueuedSpots().filter(({ draft }) => isOwnBrandPage && draft.fields.brandId === brandId);
  const spots = usePagedQuery(['userSpots', userId, { brandId, modelKey }], (cursor) =>
    getData(
      api.GET('/v1/users/{userId}/spots', { params: { path: { userId }, query: { brandId, modelKey, cursor } } }),
    ),
  );

  const queuedRows = splitIntoTileRows(queuedSpots).map((rowSpots, rowIndex) => (
    <TileRow key={rowIndex}>
      {rowSpots.map((queuedSpot) => (
        <QueuedSpotTile key={queuedSpot.draft.id} queuedSpot={queuedSpot} />
      ))}
    </TileRow>
  ));
  const header = (
    <>
      {modelKey === undefined && <BrandGoal userId={userId} brandId={brandId} queuedSpots={queuedSpots} />}
      {queuedRows}
    </>
  );
  const emptyState = (
    <EmptyState
      icon={CarFront}
      title="No spots here"
      message="They were deleted, or belong to another model now."
      action={{ label: 'Back to the garage', onPress: () => navigation.goBack() }}
    />
  );
  // Under the goal, the grid's own error state would put Retry below the screen's edge.
  const hasRetryNotice = modelKey === undefined && !spots.items && spots.error && !isNotFoundError(spots.error);
  const retryNotice = hasRetryNotice && (
    <Notice icon={TrafficCone} title="Couldn’t load these spots" message={getErrorMessage(spots.error)}>
      <TextButton label="Retry" icon={RotateCw} isBusy={spots.isRefreshing} onPress={spots.refresh} />
    </Notice>
  );

  return (
    <Screen>
      <BackHeader title={title} />
      <SpotGrid
        query={retryNotice ? { ...spots, items: [] } : spots}
        header={header}
        emptyState={retryNotice || (queuedSpots.length === 0 && emptyState)}
        renderTile={renderSpotTile}
      />
    </Screen>
  );
}
