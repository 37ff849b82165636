import Bookmark from 'lucide-react-native/icons/bookmark';
import Compass from 'lucide-react-native/icons/compass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { getErrorMessage } from '../../../api/apiError';
import { GarageSkeleton } from '../../../components/garage/GarageSkeleton';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { EmptyState } from '../../../ui/EmptyState';
import { Notice } from '../../../ui/Notice';
import { TextButton } from '../../../ui/TextButton';
import type { SavedGarage } from './useSavedGarage';

/** The Saved view while it has no rows: loading, failed or empty. */
export function SavedPlaceholder({ saved }: { saved: SavedGarage }) {
  const navigation = useAppNavigation();
  if (saved.isLoaded) {
    return (
      <EmptyState
        icon={Bookmark}
        title="Nothing saved yet"
        message="Tap Save on someone else’s spot to keep it here."
        action={{
          label: 'Discover spots',
          icon: Compass,
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
        }}
      />
    );
  }
  if (saved.error) {
    // Below the level panel and the map, the text and the button of a `RetryState` would be off the screen.
    return (
      <Notice icon={TrafficCone} title="Couldn’t load your saved spots" message={getErrorMessage(saved.error)}>
        <TextButton label="Retry" icon={RotateCw} isBusy={saved.isRefreshing} onPress={saved.refresh} />
      </Notice>
    );
  }
  return <GarageSkeleton hasLevelPanel={false} />;
}
