import { useQuery } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import Trophy from 'lucide-react-native/icons/trophy';
import { getData } from '../../../api/apiClient';
import { AddSpotEmptyState } from '../../../components/AddSpotEmptyState';
import { BackHeader } from '../../../components/BackHeader';
import { Screen } from '../../../components/Screen';
import { SpotGrid } from '../../../components/tiles/SpotGrid';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAccount } from '../../../services/ServicesContext';
import { usePagedQuery } from '../../../services/usePagedQuery';
import { IconButton } from '../../../ui/IconButton';
import { BallotHeader } from './BallotHeader';
import { CandidateTile } from './CandidateTile';

export function BallotScreen() {
  const navigation = useAppNavigation();
  const { api, queryClient } = useAccount();
  const fetchPage = (cursor?: string) => getData(api.GET('/v1/car-of-day/ballot', { params: { query: { cursor } } }));
  // The header and the grid share the request for the first page.
  const firstPageQuery = { queryKey: ['carOfDay', 'ballot'], queryFn: () => fetchPage() };
  const ballot = useQuery(firstPageQuery).data;
  const candidates = usePagedQuery(['carOfDay', 'candidates'], (cursor) =>
    cursor ? fetchPage(cursor) : queryClient.fetchQuery({ ...firstPageQuery, staleTime: 0 }),
  );

  return (
    <Screen>
      <BackHeader title="Car of the Day">
        <IconButton icon={History} label="Past winners" onPress={() => navigation.navigate('CarOfDayWinners')} />
      </BackHeader>
      <SpotGrid
        query={candidates}
        header={ballot && ballot.items.length > 0 && <BallotHeader ballot={ballot} />}
        renderTile={(spot) => <CandidateTile spot={spot} isVoted={spot.id === ballot?.votedSpot?.id} />}
        emptyState={
          <AddSpotEmptyState
            icon={Trophy}
            title="The ballot is empty"
            message="Every public spot from today and yesterday takes part."
          />
        }
      />
    </Screen>
  );
}
