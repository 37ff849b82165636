import type { CorrectionField, CorrectionStatus } from '@carspotting/domain/corrections';
import type { Generated, GeneratedAlways } from 'kysely';

export interface CorrectionTable {
  id: Generated<string>;
  spotId: string;
  proposerId: string;
  field: CorrectionField;
  /** The field's value as text; null when the field was empty. */
  oldValue: string | null;
  newValue: string;
  /** The models that go with the two values of a `brandId` correction; null for other fields. */
  oldModelName: string | null;
  newModelName: string | null;
  reason: string | null;
  status: Generated<CorrectionStatus>;
  yesVoteCount: GeneratedAlways<number>;
  noVoteCount: GeneratedAlways<number>;
  /** Set once, when the moderators are notified. */
  hasReachedModerators: Generated<boolean>;
  /** True from the approval until the field changes again. */
  isCredited: Generated<boolean>;
  reviewedBy: string | null;
  createdAt: Date;
  closedAt: Date | null;
}

export interface CorrectionVoteTable {
  correctionId: string;
  userId: string;
  value: boolean;
  createdAt: Date;
}

export interface CorrectionTables {
  correction: CorrectionTable;
  correctionVote: CorrectionVoteTable;
}
