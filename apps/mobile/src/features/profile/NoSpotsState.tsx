import Camera from 'lucide-react-native/icons/camera';
import CarFront from 'lucide-react-native/icons/car-front';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../../ui/EmptyState';

export function NoSpotsState({ isOwn }: { isOwn: boolean }) {
  const navigation = useAppNavigation();
  if (!isOwn)
    return <EmptyState icon={CarFront} title="No spots yet" message="The cars they share will show up here." />;
  return (
    <EmptyState
      icon={CarFront}
      title="No spots yet"
      message="Your latest cars will show up here."
      action={{ label: 'Add spot', icon: Camera, onPress: () => navigation.navigate('SpotForm') }}
    />
  );
}
