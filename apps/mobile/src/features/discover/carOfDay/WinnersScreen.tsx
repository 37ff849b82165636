import { parseISO } from 'date-fns/parseISO';
import Trophy from 'lucide-react-native/icons/trophy';
import { getData } from '../../../api/apiClient';
import { BackHeader } from '../../../components/BackHeader';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useApi } from '../../../services/ServicesContext';
import { usePagedQuery } from '../../../services/usePagedQuery';
import { EmptyState } from '../../../ui/EmptyState';
import { formatDate } from '../../../ui/formatting';
import { CardCell, CardListSkeleton } from '../lists/listParts';
import { WinnerCard } from './WinnerCard';

export function WinnersScreen() {
  const api = useApi();
  const navigation = useAppNavigation();
  const query = usePagedQuery(['carOfDay', 'winners'], async (cursor) => {
    const page = await getData(api.GET('/v1/car-of-day/winners', { params: { query: { cursor } } }));
    return { ...page, items: page.items.map((winner) => ({ ...winner, id: winner.date })) };
  });
  const ballotAction = { label: 'See today’s ballot', onPress: () => navigation.popTo('CarOfDayBallot') };
  return (
    <Screen>
      <BackHeader title="Past winners" />
      <PagedList
        query={query}
        renderItem={(winner) => (
          <CardCell>
            <WinnerCard winner={winner} title={formatDate(parseISO(winner.date))} />
          </CardCell>
        )}
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            icon={Trophy}
            title="No winners yet"
            message="The spot with the most votes wins when the day ends."
            action={ballotAction}
          />
        }
      />
    </Screen>
  );
}
