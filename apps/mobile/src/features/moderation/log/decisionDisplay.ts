import type { ModerationAction } from '@carspotting/domain/moderationActions';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FlagOff from 'lucide-react-native/icons/flag-off';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { LoggedDecision } from '../../../services/moderation/moderationQueries';
import type { ColorName } from '../../../ui/theme';
import type { PendingDecision } from '../decisionWording';

export const ICONS_BY_ACTION: Record<ModerationAction, { icon: LucideIcon; color: ColorName }> = {
  approveCorrection: { icon: BadgeCheck, color: 'successText' },
  rejectCorrection: { icon: CircleX, color: 'textSecondary' },
  dismissReport: { icon: FlagOff, color: 'textSecondary' },
  removeContent: { icon: EyeOff, color: 'dangerText' },
  restoreContent: { icon: Undo2, color: 'successText' },
  suspendUser: { icon: UserRoundX, color: 'dangerText' },
  reinstateUser: { icon: UserRoundCheck, color: 'successText' },
  createPoll: { icon: ListPlus, color: 'accentText' },
};

const VERBS_BY_ACTION: Record<ModerationAction, string> = {
  approveCorrection: 'Approved',
  rejectCorrection: 'Rejected',
  dismissReport: 'Dismissed reports of',
  removeContent: 'Removed',
  restoreContent: 'Restored',
  suspendUser: 'Suspended',
  reinstateUser: 'Reinstated',
  createPoll: 'Opened',
};

export function formatAccount(handle: string | null): string {
  return handle === null ? 'a deleted account' : `@${handle}`;
}

/** Formats as `Removed a spot by @anna` or `Suspended @anna`. */
export function formatDecisionTitle({ action, targetType, targetHandle }: LoggedDecision): string {
  const verb = VERBS_BY_ACTION[action];
  if (targetType === 'poll') return `${verb} a poll`;
  const account = formatAccount(targetHandle);
  return targetType === 'user' ? `${verb} ${account}` : `${verb} a ${targetType} by ${account}`;
}

/** Returns the decision that lifts `decision`, or null when the viewer cannot lift it. */
export function findUndoDecision(decision: LoggedDecision): PendingDecision | null {
  const { canUndo, targetType, targetId, targetHandle: handle } = decision;
  if (!canUndo || targetId === null || handle === null) return null;
  if (targetType === 'user') return { handle, request: { action: 'reinstateUser', targetType, targetId } };
  if (targetType !== 'spot' && targetType !== 'comment') return null;
  return { handle, request: { action: 'restoreContent', targetType, targetId } };
}
