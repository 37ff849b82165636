import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Correction } from '../../services/corrections/correctionQueries';
import type { PagedQuery } from '../../services/usePagedQuery';
import { PagedList } from '../../components/PagedList';
import { CorrectionActions } from '../../components/corrections/CorrectionActions';
import { CorrectionCard, CorrectionCardSkeleton } from '../../components/corrections/CorrectionCard';

interface CorrectionListProps {
  query: PagedQuery<Correction>;
  emptyState: ReactNode;
  /** Shown above the cards, and not with the empty state. */
  header?: ReactNode;
}

function renderCorrection(correction: Correction): ReactElement {
  return (
    <View style={styles.cell}>
      <CorrectionCard correction={correction}>
        <CorrectionActions correction={correction} />
      </CorrectionCard>
    </View>
  );
}

export function CorrectionList({ query, emptyState, header }: CorrectionListProps) {
  const skeleton = (
    <View style={styles.skeleton}>
      <CorrectionCardSkeleton />
      <CorrectionCardSkeleton />
    </View>
  );
  return (
    <PagedList
      query={query}
      renderItem={renderCorrection}
      header={query.items?.length ? header : null}
      skeleton={skeleton}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: 14 }, skeleton: { gap: 14 } });
