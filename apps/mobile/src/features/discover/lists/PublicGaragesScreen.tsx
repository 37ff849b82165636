import Warehouse from 'lucide-react-native/icons/warehouse';
import { getData } from '../../../api/apiClient';
import { AddSpotEmptyState } from '../../../components/AddSpotEmptyState';
import { BackHeader } from '../../../components/BackHeader';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useApi } from '../../../services/ServicesContext';
import { usePagedQuery } from '../../../services/usePagedQuery';
import { GarageCard } from '../sections/GarageCard';
import { CardCell, CardListSkeleton, ListIntroduction } from './listParts';

export function PublicGaragesScreen() {
  const api = useApi();
  const query = usePagedQuery(['discover', 'garages'], async (cursor) => {
    const page = await getData(api.GET('/v1/discover/garages', { params: { query: { cursor } } }));
    return { ...page, items: page.items.map((garage) => ({ ...garage, id: garage.owner.id })) };
  });
  return (
    <Screen>
      <BackHeader title="Public garages" />
      <PagedList
        query={query}
        header={query.items?.length !== 0 && <ListIntroduction text="Recently active spotters first" />}
        renderItem={(garage) => (
          <CardCell>
            <GarageCard garage={garage} />
          </CardCell>
        )}
        skeleton={<CardListSkeleton />}
        emptyState={
          <AddSpotEmptyState
            icon={Warehouse}
            title="No garages yet"
            message="A garage appears here once it has three public spots."
          />
        }
      />
    </Screen>
  );
}
