import CarFront from 'lucide-react-native/icons/car-front';
import { AddSpotEmptyState } from '../../components/AddSpotEmptyState';
import { EmptyState } from '../../ui/EmptyState';

export function NoSpotsState({ isOwn }: { isOwn: boolean }) {
  if (!isOwn)
    return <EmptyState icon={CarFront} title="No spots yet" message="The cars they share will show up here." />;
  return <AddSpotEmptyState icon={CarFront} title="No spots yet" message="Your latest cars will show up here." />;
}
