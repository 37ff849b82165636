import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getData } from '../../api/apiClient';
import type { Correction } from '../../services/corrections/correctionQueries';
import { useAdapters, useApi } from '../../services/ServicesContext';
import { useViewerId } from '../../services/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/theme';
import { formatVoteCounts, getStatusBadge } from './correctionStatus';
import { useCorrectionWrite } from './useCorrectionWrite';

interface CorrectionProps {
  correction: Correction;
}

/** What the viewer can do with `correction`: vote, change the vote, or withdraw their own. */
export function CorrectionActions({ correction }: CorrectionProps) {
  const isProposer = useViewerId() === correction.proposerId;
  if (correction.status !== 'open')
    return <VoteTally correction={correction} title={getStatusBadge(correction).label} />;
  // The keys keep a recycled list cell from showing another correction's progress.
  if (isProposer) return <WithdrawalRow key={correction.id} correction={correction} />;
  return <VoteButtons key={correction.id} correction={correction} />;
}

function VoteButtons({ correction }: CorrectionProps) {
  const { id: correctionId, viewerVote, yesVoteCount, noVoteCount } = correction;
  const api = useApi();
  const { haptics } = useAdapters();
  const vote = useCorrectionWrite((value: boolean) =>
    getData(api.PUT('/v1/corrections/{correctionId}/vote', { params: { path: { correctionId } }, body: { value } })),
  );

  function castVote(value: boolean): void {
    if (vote.isPending) return;
    haptics.playFeedback('selection');
    vote.mutate(value);
  }

  if (viewerVote !== null) {
    return (
      <VoteTally correction={correction} title={viewerVote ? 'You voted yes' : 'You voted no'}>
        <Button
          isCompact
          variant="secondary"
          label={viewerVote ? 'Change to no' : 'Change to yes'}
          isBusy={vote.isPending}
          onPress={() => castVote(!viewerVote)}
        />
      </VoteTally>
    );
  }
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon={X}
        label={`No · ${noVoteCount}`}
        isBusy={vote.isPending && !vote.variables}
        onPress={() => castVote(false)}
        style={styles.voteButton}
      />
      <Button
        icon={Check}
        label={`Yes · ${yesVoteCount}`}
        isBusy={vote.isPending && vote.variables}
        onPress={() => castVote(true)}
        style={styles.voteButton}
      />
    </View>
  );
}

function WithdrawalRow({ correction }: CorrectionProps) {
  const api = useApi();
  const { dialogs } = useAdapters();
  const withdrawal = useCorrectionWrite(() =>
    getData(api.POST('/v1/corrections/{correctionId}/withdraw', { params: { path: { correctionId: correction.id } } })),
  );

  async function requestWithdrawal(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Withdraw this correction?',
      message: 'Its votes no longer count. You can suggest a new one.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <VoteTally correction={correction} title={correction.isAwaitingModerator ? 'With a moderator' : 'Collecting votes'}>
      <Button
        isCompact
        variant="secondary"
        label="Withdraw"
        isBusy={withdrawal.isPending}
        onPress={() => void requestWithdrawal()}
      />
    </VoteTally>
  );
}

function VoteTally({ correction, title, children }: CorrectionProps & { title: string; children?: ReactNode }) {
  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.tally}>
        <Text variant="bodyStrong" color={correction.status === 'applied' ? 'successText' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatVoteCounts(correction)}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  voteButton: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: 8 },
  tally: { flexGrow: 1, flexShrink: 1 },
});
