import { LIMITS } from './limits';
import { buildTextSchema } from './text';

export const REPORT_TARGET_TYPES = ['spot', 'comment', 'user'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export type ReportStatus = 'open' | 'actioned' | 'dismissed';

export const REPORT_REASONS = [
  'myCar',
  'privacy',
  'stolenPhoto',
  'notACar',
  'spam',
  'harassment',
  'inappropriate',
  'impersonation',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  myCar: 'This is my car',
  privacy: 'Shares private information',
  stolenPhoto: 'Someone else’s photo',
  notACar: 'Not a car',
  spam: 'Spam or scam',
  harassment: 'Harassment or hate',
  inappropriate: 'Sexual, violent or dangerous content',
  impersonation: 'Pretends to be someone else',
  other: 'Something else',
};

/** The reasons that a report form offers, in order. */
export const REPORT_REASONS_BY_TARGET_TYPE: Record<ReportTargetType, ReportReason[]> = {
  spot: ['myCar', 'privacy', 'stolenPhoto', 'notACar', 'spam', 'harassment', 'inappropriate', 'other'],
  comment: ['spam', 'harassment', 'privacy', 'inappropriate', 'other'],
  user: ['spam', 'harassment', 'impersonation', 'inappropriate', 'other'],
};

export const reportTextSchema = buildTextSchema(LIMITS.reportTextLength);
