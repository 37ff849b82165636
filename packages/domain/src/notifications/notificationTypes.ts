export const NOTIFICATION_TYPES = [
  'like',
  'comment',
  'follow',
  'followRequest',
  'followAccepted',
  'codWin',
  'correctionProposed',
  'correctionApplied',
  'correctionClosed',
  'contentRemoved',
  'contentRestored',
  'accountSuspended',
  'accountReinstated',
  'moderationWork',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export type ModerationQueue = 'reports' | 'corrections';
export type CorrectionOutcome = 'rejected' | 'expired' | 'superseded';

/** Both values as users read them: `trim` and `Evo II`, or `electric power` and `218 hp · 160 kW`. */
interface CorrectionDetails {
  fieldLabel: string;
  valueLabel: string;
}

/** A notification's type, with the details that its wording needs. */
export type NotificationEvent =
  | { type: 'like' | 'comment' | 'follow' | 'followRequest' | 'followAccepted' | 'codWin' }
  | ({ type: 'correctionProposed' } & CorrectionDetails)
  | ({ type: 'correctionApplied'; recipient: 'proposer' | 'owner' } & CorrectionDetails)
  | ({ type: 'correctionClosed'; outcome: CorrectionOutcome } & CorrectionDetails)
  | { type: 'contentRemoved'; contentType: 'spot' | 'comment'; reason: string }
  | { type: 'contentRestored'; contentType: 'spot' | 'comment'; reason?: string }
  | { type: 'accountSuspended'; reason: string }
  | { type: 'accountReinstated'; reason?: string }
  | { type: 'moderationWork'; queue: ModerationQueue };
