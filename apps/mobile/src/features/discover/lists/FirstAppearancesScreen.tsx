import Sparkles from 'lucide-react-native/icons/sparkles';
import { getData } from '../../../api/apiClient';
import { AddSpotEmptyState } from '../../../components/AddSpotEmptyState';
import { BackHeader } from '../../../components/BackHeader';
import { Screen } from '../../../components/Screen';
import { SpotGrid } from '../../../components/tiles/SpotGrid';
import { SpotTile } from '../../../components/tiles/SpotTile';
import { useApi } from '../../../services/ServicesContext';
import { usePagedQuery } from '../../../services/usePagedQuery';
import { ListIntroduction } from './listParts';

export function FirstAppearancesScreen() {
  const api = useApi();
  const query = usePagedQuery(['discover', 'firstAppearances'], (cursor) =>
    getData(api.GET('/v1/discover/first-appearances', { params: { query: { cursor } } })),
  );
  return (
    <Screen>
      <BackHeader title="First appearances" />
      <SpotGrid
        query={query}
        header={query.items?.length !== 0 && <ListIntroduction text="The first spot of each model in the community" />}
        renderTile={(spot) => <SpotTile spot={spot} caption={`@${spot.ownerHandle}`} captionLineCount={1} />}
        emptyState={
          <AddSpotEmptyState icon={Sparkles} title="Every model is unclaimed" message="Be the first to spot one." />
        }
      />
    </Screen>
  );
}
