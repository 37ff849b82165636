import Bookmark from 'lucide-react-native/icons/bookmark';
import Compass from 'lucide-react-native/icons/compass';
import { GarageSkeleton } from '../../../components/garage/GarageSkeleton';
import { RetryState } from '../../../components/RetryState';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { EmptyState } from '../../../ui/EmptyState';
import type { SavedGarage } from './useSavedGarage';

/** The Saved view while it has no rows: loading, failed or empty. */
export function SavedPlaceholder({ saved }: { saved: SavedGarage }) {
  const navigation = useAppNavigation();
  if (saved.isLoaded) {
    return (
      <EmptyState
        icon={Bookmark}
        title="Nothing saved yet"
        message={'Tap Save on someone else’s spot\nto keep it here.'}
        action={{
          label: 'Discover spots',
          icon: Compass,
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
        }}
      />
    );
  }
  if (saved.error)
    return <RetryState title="Couldn’t load your saved spots" error={saved.error} onRetry={saved.refresh} />;
  return <GarageSkeleton hasLevelPanel={false} />;
}
