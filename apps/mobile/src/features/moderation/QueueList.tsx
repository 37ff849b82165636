import { useQueryClient } from '@tanstack/react-query';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CorrectionCardSkeleton } from '../../components/corrections/CorrectionCard';
import { PagedList } from '../../components/PagedList';
import { refetchOpenCounts } from '../../services/moderation/moderationQueries';
import type { PagedQuery } from '../../services/usePagedQuery';
import { EmptyState } from '../../ui/EmptyState';

const CARD_GAP = 14;

interface QueueListProps<Item> {
  query: PagedQuery<Item>;
  renderCard: (item: Item) => ReactElement;
  emptyTitle: string;
  emptyMessage: string;
  onOpenLog: () => void;
}

/** The cards of one moderation queue. A pull refreshes the counts too. */
export function QueueList<Item extends { id: string }>(props: QueueListProps<Item>) {
  const { query, renderCard, emptyTitle, emptyMessage, onOpenLog } = props;
  const queryClient = useQueryClient();

  function refreshQueue() {
    refetchOpenCounts(queryClient);
    return query.refresh();
  }

  return (
    <PagedList
      query={{ ...query, refresh: refreshQueue }}
      renderItem={(item) => <View style={styles.cell}>{renderCard(item)}</View>}
      skeleton={
        <View style={styles.skeleton}>
          <CorrectionCardSkeleton />
          <CorrectionCardSkeleton />
        </View>
      }
      emptyState={
        <EmptyState
          icon={CheckCheck}
          title={emptyTitle}
          message={emptyMessage}
          action={{ label: 'See past decisions', onPress: onOpenLog }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: CARD_GAP }, skeleton: { gap: CARD_GAP } });
