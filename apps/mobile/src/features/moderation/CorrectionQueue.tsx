import { CORRECTION_QUORUM } from '@carspotting/domain/corrections';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import { CorrectionCard } from '../../components/corrections/CorrectionCard';
import { formatVoteCounts } from '../../components/corrections/correctionStatus';
import type { Correction } from '../../services/corrections/correctionQueries';
import { useCorrectionQueue } from '../../services/moderation/moderationQueries';
import { useApi } from '../../services/ServicesContext';
import { Badge } from '../../ui/Badge';
import { useToast } from '../../ui/Toast';
import { CardButton, CardButtonRow } from './CardButtons';
import { QueueList } from './QueueList';
import { useModerationWrite } from './useModerationWrite';

const SUCCESS_MESSAGES = { approve: 'Correction applied.', reject: 'Correction rejected.' };
type Verdict = keyof typeof SUCCESS_MESSAGES;

export function CorrectionQueue({ onOpenLog }: { onOpenLog: () => void }) {
  return (
    <QueueList
      query={useCorrectionQueue()}
      renderCard={(correction) => (
        <CorrectionCard correction={correction}>
          <Badge variant="neutral" icon={Users} label={formatVoteCounts(correction)} style={styles.votes} />
          {/* The key keeps a recycled list cell from showing another correction's progress. */}
          <VerdictButtons key={correction.id} correction={correction} />
        </CorrectionCard>
      )}
      emptyTitle="No corrections to review"
      emptyMessage={`A correction arrives here once it has ${CORRECTION_QUORUM} votes and a yes majority.`}
      onOpenLog={onOpenLog}
    />
  );
}

function VerdictButtons({ correction }: { correction: Correction }) {
  const api = useApi();
  const showToast = useToast();
  const params = { path: { correctionId: correction.id } };
  const { mutate, isPending, variables } = useModerationWrite(
    (verdict: Verdict) => api.POST(`/v1/moderation/corrections/{correctionId}/${verdict}`, { params }),
    {
      onSuccess: (verdict) => showToast(SUCCESS_MESSAGES[verdict]),
      onError: (error) => showToast(getErrorMessage(error)),
    },
  );
  const buildButtonProps = (verdict: Verdict) => ({
    isBusy: isPending && variables === verdict,
    isDisabled: isPending && variables !== verdict,
    onPress: () => mutate(verdict),
  });
  return (
    <CardButtonRow>
      <CardButton variant="secondary" icon={X} label="Reject" {...buildButtonProps('reject')} />
      <CardButton icon={Check} label="Approve" {...buildButtonProps('approve')} />
    </CardButtonRow>
  );
}

const styles = StyleSheet.create({ votes: { alignSelf: 'flex-start' } });
