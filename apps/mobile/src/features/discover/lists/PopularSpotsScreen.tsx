import Heart from 'lucide-react-native/icons/heart';
import { getData } from '../../../api/apiClient';
import { AddSpotEmptyState } from '../../../components/AddSpotEmptyState';
import { BackHeader } from '../../../components/BackHeader';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useApi } from '../../../services/ServicesContext';
import { usePagedQuery } from '../../../services/usePagedQuery';
import { RankedCard } from '../sections/RankedCard';
import { CardCell, CardListSkeleton, ListIntroduction } from './listParts';

const INTRODUCTIONS = { week: 'Ranked by likes in the last 7 days', allTime: 'Ranked by likes of all time' };

export function PopularSpotsScreen() {
  const api = useApi();
  const query = usePagedQuery(['discover', 'popular'], async () => {
    const { period, spots } = await getData(api.GET('/v1/discover/popular'));
    return { items: spots.map((spot) => ({ ...spot, period })), nextCursor: null };
  });
  const period = query.items?.[0]?.period;
  return (
    <Screen>
      <BackHeader title="Popular" />
      <PagedList
        query={query}
        header={period && <ListIntroduction text={INTRODUCTIONS[period]} />}
        renderItem={(spot, index) => (
          <CardCell>
            <RankedCard spot={spot} rank={index + 1} />
          </CardCell>
        )}
        skeleton={<CardListSkeleton />}
        emptyState={
          <AddSpotEmptyState icon={Heart} title="No favourites yet" message="The most liked spots appear here." />
        }
      />
    </Screen>
  );
}
