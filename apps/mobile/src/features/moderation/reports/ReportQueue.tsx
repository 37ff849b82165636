import { useReportQueue } from '../../../services/moderation/moderationQueries';
import type { PendingDecision } from '../decisionWording';
import { QueueList } from '../QueueList';
import { ReportCard } from './ReportCard';

interface ReportQueueProps {
  onDecide: (decision: PendingDecision) => void;
  onOpenLog: () => void;
}

export function ReportQueue({ onDecide, onOpenLog }: ReportQueueProps) {
  return (
    <QueueList
      query={useReportQueue()}
      renderCard={(group) => <ReportCard group={group} onDecide={onDecide} />}
      emptyTitle="No open reports"
      emptyMessage="You’ll get a notification when someone reports a spot, a comment or an account."
      onOpenLog={onOpenLog}
    />
  );
}
