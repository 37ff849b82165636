import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../../components/PagedList';
import { UserListSkeleton } from '../../../components/people/UserListSkeleton';
import { useDecisionLog, type LogFilter } from '../../../services/moderation/moderationQueries';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import type { PendingDecision } from '../decisionWording';
import { DecisionRow } from './DecisionRow';

const EMPTY_TEXTS = {
  all: { title: 'No decisions yet', message: 'Everything that moderators decide is kept here, with the reason.' },
  inForce: { title: 'Nothing to undo', message: 'No spot or comment is removed, and nobody is suspended.' },
};

interface DecisionLogProps {
  onDecide: (decision: PendingDecision) => void;
  onOpenReports: () => void;
}

export function DecisionLog({ onDecide, onOpenReports }: DecisionLogProps) {
  const [filter, setFilter] = useState<LogFilter>('all');
  return (
    <PagedList
      query={useDecisionLog(filter)}
      header={
        <View style={styles.filters}>
          <Chip label="All" isSelected={filter === 'all'} onPress={() => setFilter('all')} />
          <Chip label="Removed or suspended" isSelected={filter === 'inForce'} onPress={() => setFilter('inForce')} />
        </View>
      }
      renderItem={(decision) => <DecisionRow decision={decision} onDecide={onDecide} />}
      skeleton={<UserListSkeleton />}
      emptyState={
        <EmptyState
          icon={ScrollText}
          {...EMPTY_TEXTS[filter]}
          action={{ label: 'Go to reports', onPress: onOpenReports }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } });
