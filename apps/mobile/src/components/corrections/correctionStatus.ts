import type { CorrectionStatus } from '@carspotting/domain/corrections';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Correction } from '../../services/corrections/correctionQueries';

interface StatusBadge {
  label: string;
  icon: LucideIcon;
}

const BADGES_BY_STATUS: Record<CorrectionStatus, StatusBadge> = {
  open: { label: 'Open correction', icon: PencilLine },
  applied: { label: 'Applied', icon: BadgeCheck },
  rejected: { label: 'Not accepted', icon: CircleX },
  expired: { label: 'Expired', icon: Clock },
  withdrawn: { label: 'Withdrawn', icon: Undo2 },
  superseded: { label: 'Closed: the spot changed', icon: RefreshCw },
};

export function getStatusBadge({ status, isAwaitingModerator }: Correction): StatusBadge {
  return isAwaitingModerator ? { label: 'In review', icon: ShieldCheck } : BADGES_BY_STATUS[status];
}

/** Formats as `2 yes · 0 no`. */
export function formatVoteCounts({ yesVoteCount, noVoteCount }: Correction): string {
  return `${yesVoteCount} yes · ${noVoteCount} no`;
}
