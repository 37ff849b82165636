import {
  decisionReasonSchema,
  dismissalNoteSchema,
  MODERATION_ACTIONS,
  MODERATION_TARGET_TYPES,
} from '@carspotting/domain/moderationActions';
import { REPORT_REASONS, REPORT_TARGET_TYPES } from '@carspotting/domain/reports';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../http/schemas';

const reportedPhotoSchema = z
  .object({
    id: z.string(),
    url: z.string().nullable().describe('Null once the owner has changed or deleted the photo.'),
    thumbHash: z.string(),
  })
  .meta({ id: 'ReportedPhoto' });

const reportedContentSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('spot'),
      brandName: z.string(),
      modelName: z.string().nullable(),
      trim: z.string().nullable(),
      year: z.int().nullable(),
      colour: z.string().nullable(),
      caption: z.string().nullable(),
      tags: z.array(z.string()),
      localityName: z.string().nullable(),
      lat: z.number().nullable(),
      lng: z.number().nullable(),
      photos: z.array(reportedPhotoSchema),
    }),
    z.object({ type: z.literal('comment'), text: z.string() }),
    z.object({ type: z.literal('user'), handle: z.string(), avatarUrl: z.string().nullable() }),
  ])
  .meta({ id: 'ReportedContent' });
export type ReportedContent = z.infer<typeof reportedContentSchema>;

export const reportGroupSchema = z
  .object({
    id: z.string().describe('The id of the oldest open report.'),
    targetType: z.enum(REPORT_TARGET_TYPES),
    targetId: z.string(),
    targetState: z.enum(['present', 'removed', 'deleted']),
    author: z.object({ id: z.string(), handle: z.string(), isSuspended: z.boolean() }),
    versions: z.array(reportedContentSchema).describe('The distinct snapshots, newest first.'),
    reasonCounts: z.array(z.object({ reason: z.enum(REPORT_REASONS), reportCount: z.int() })),
    notes: z.array(z.object({ text: z.string(), hasAccount: z.boolean() })).describe("The reporters' latest texts."),
    firstReportedAt: timestampSchema,
  })
  .meta({ id: 'ReportGroup' });
export type ReportGroup = z.infer<typeof reportGroupSchema>;

export const newDecisionSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('dismissReport'),
    targetType: z.enum(REPORT_TARGET_TYPES),
    targetId: idSchema,
    reason: dismissalNoteSchema.nullish(),
  }),
  z.object({
    action: z.enum(['removeContent', 'restoreContent']),
    targetType: z.enum(['spot', 'comment']),
    targetId: idSchema,
    reason: decisionReasonSchema,
  }),
  z.object({
    action: z.enum(['suspendUser', 'reinstateUser']),
    targetType: z.literal('user'),
    targetId: idSchema,
    reason: decisionReasonSchema,
  }),
]);
export type DecisionRequest = z.infer<typeof newDecisionSchema>;

export const loggedDecisionSchema = z
  .object({
    id: z.string(),
    action: z.enum(MODERATION_ACTIONS),
    targetType: z.enum(MODERATION_TARGET_TYPES),
    targetId: z.string().nullable().describe('Null for a poll, and once the target is deleted.'),
    moderatorHandle: z.string().nullable().describe('Null once the account is deleted.'),
    targetHandle: z.string().nullable().describe('The target user, the author or the proposer.'),
    summary: z.string().nullable().describe('The reported car or comment, or the proposed value.'),
    thumbnailUrl: z.string().nullable().describe('Only while the spot is removed.'),
    reason: z.string().nullable().describe('For a poll, its question.'),
    canUndo: z.boolean().describe('Whether the viewer can lift this removal or suspension.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'LoggedDecision' });
export type LoggedDecision = z.infer<typeof loggedDecisionSchema>;
