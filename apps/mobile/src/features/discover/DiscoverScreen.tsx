import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import Compass from 'lucide-react-native/icons/compass';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AddSpotEmptyState } from '../../components/AddSpotEmptyState';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useApi } from '../../services/ServicesContext';
import { useRefresh } from '../../services/useRefresh';
import { IconButton } from '../../ui/IconButton';
import { RefreshControl } from '../../ui/RefreshControl';
import { spacing } from '../../ui/theme';
import { TitleHeader } from '../../ui/TitleHeader';
import { buildDiscoverQuery, DISCOVER_QUERY_KEY } from './discoverQuery';
import { DiscoverSkeleton } from './DiscoverSkeleton';
import { renderSection } from './renderSection';

export function DiscoverScreen() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { data, error, refetch } = useQuery(buildDiscoverQuery(useApi()));
  const { refresh, isRefreshing } = useRefresh(refetch);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  // A tab stays mounted, so returning to it starts no refetch by itself.
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: DISCOVER_QUERY_KEY, exact: true, stale: true };
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient]),
  );

  function renderContent(): ReactNode {
    if (!data) return error ? <RetryState error={error} onRetry={refetch} /> : <DiscoverSkeleton />;
    const sections = data.sections.map(renderSection).filter(Boolean);
    if (sections.length > 0) return sections;
    return (
      <AddSpotEmptyState
        icon={Compass}
        title="The street is yours"
        message="New spots, daily polls and the Car of the Day appear here as people post. Yours could be the first."
        secondaryAction={{ label: 'Find people', onPress: () => navigation.navigate('FindPeople') }}
      />
    );
  }

  return (
    <Screen>
      <TitleHeader title="Discover">
        <IconButton icon={UsersRound} label="Following feed" onPress={() => navigation.navigate('FollowingFeed')} />
        <IconButton icon={PencilLine} label="Corrections" onPress={() => navigation.navigate('Corrections')} />
      </TitleHeader>
      <ScrollView
        ref={scrollRef}
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        contentContainerStyle={styles.content}
      >
        {renderContent()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingBottom: 28, gap: 20 },
});
