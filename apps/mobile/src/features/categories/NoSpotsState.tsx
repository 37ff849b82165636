import Camera from 'lucide-react-native/icons/camera';
import CarFront from 'lucide-react-native/icons/car-front';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../../ui/EmptyState';

export function NoSpotsState({ message }: { message: string }) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={CarFront}
      title="Nothing spotted yet"
      message={message}
      action={{ label: 'Add a spot', icon: Camera, onPress: () => navigation.navigate('SpotForm') }}
    />
  );
}
