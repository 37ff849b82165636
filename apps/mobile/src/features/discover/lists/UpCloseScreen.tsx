import Images from 'lucide-react-native/icons/images';
import { getData } from '../../../api/apiClient';
import { AddSpotEmptyState } from '../../../components/AddSpotEmptyState';
import { BackHeader } from '../../../components/BackHeader';
import { Screen } from '../../../components/Screen';
import { SpotGrid } from '../../../components/tiles/SpotGrid';
import { useApi } from '../../../services/ServicesContext';
import { usePagedQuery } from '../../../services/usePagedQuery';
import { StoryCard } from '../upClose/StoryCard';
import { ListIntroduction } from './listParts';

export function UpCloseScreen() {
  const api = useApi();
  const query = usePagedQuery(['discover', 'upClose'], (cursor) =>
    getData(api.GET('/v1/discover/up-close', { params: { query: { cursor } } })),
  );
  return (
    <Screen>
      <BackHeader title="Up close" />
      <SpotGrid
        query={query}
        header={query.items?.length !== 0 && <ListIntroduction text="One car from every angle" />}
        renderTile={(spot) => <StoryCard spot={spot} playlist={query.items ?? []} />}
        emptyState={
          <AddSpotEmptyState
            icon={Images}
            title="No stories yet"
            message="A spot with three photos or more becomes a story."
          />
        }
      />
    </Screen>
  );
}
