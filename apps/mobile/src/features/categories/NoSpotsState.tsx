import CarFront from 'lucide-react-native/icons/car-front';
import { AddSpotEmptyState } from '../../components/AddSpotEmptyState';

export function NoSpotsState({ message }: { message: string }) {
  return <AddSpotEmptyState icon={CarFront} title="Nothing spotted yet" message={message} />;
}
