import { useScrollToTop } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isNotFoundError } from '../../api/apiError';
import { NotAvailableState } from '../../components/NotAvailableState';
import { RetryState } from '../../components/RetryState';
import type { Profile } from '../../services/people/peopleQueries';
import { useRefresh } from '../../services/useRefresh';
import { RefreshControl } from '../../ui/RefreshControl';
import { spacing } from '../../ui/theme';
import { ProfileContent } from './ProfileContent';
import { ProfileSkeleton } from './ProfileSkeleton';

/** A profile in its loading, error and loaded states. */
export function ProfileScrollView({ query }: { query: UseQueryResult<Profile> }) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const { refresh, isRefreshing } = useRefresh(query.refetch);
  useScrollToTop(scrollViewRef);

  function renderContent(): ReactNode {
    if (isNotFoundError(query.error)) return <NotAvailableState subject="profile" />;
    if (query.data) return <ProfileContent profile={query.data} />;
    if (query.error)
      return <RetryState title="Couldn’t load this profile" error={query.error} onRetry={query.refetch} />;
    return <ProfileSkeleton />;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      {renderContent()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 8, paddingHorizontal: spacing.screenMargin, gap: 14 },
});
