import Camera from 'lucide-react-native/icons/camera';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';

/** An empty state whose action opens the spot form. */
export function AddSpotEmptyState(props: Omit<EmptyStateProps, 'action'>) {
  const navigation = useAppNavigation();
  const action = { label: 'Add spot', icon: Camera, onPress: () => navigation.navigate('SpotForm') };
  return <EmptyState {...props} action={action} />;
}
