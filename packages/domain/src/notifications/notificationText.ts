import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { CorrectionOutcome, NotificationEvent } from './notificationTypes';

const COMMENT_EXCERPT_LENGTH = 100;
const PUSH_BODY_LENGTH = 180;
/** With `PUSH_BODY_LENGTH`, keeps a push message below the service's 4,096 bytes. */
const MAX_CODE_UNITS_PER_CHARACTER = 4;

export interface TextSegment {
  text: string;
  isStrong: boolean;
}

/** What the wording says about the rows that a notification refers to. */
export interface NotificationContext {
  actorHandle: string | null;
  /** How many more users liked the same spot. */
  otherActorCount: number;
  /** Such as `Ferrari SF90`. */
  carName: string | null;
  commentText: string | null;
}

const OUTCOME_PHRASES: Record<CorrectionOutcome, string> = {
  rejected: 'was not accepted',
  expired: 'expired without a decision',
  superseded: 'was closed because the spot changed',
};

/** Returns `text` on one line, cut between grapheme clusters. */
function buildExcerpt(text: string, maxLength: number): string {
  let excerpt = '';
  let length = 0;
  for (const grapheme of splitGraphemes(text.replace(/\s+/g, ' '))) {
    const isTooLong = excerpt.length + grapheme.length > maxLength * MAX_CODE_UNITS_PER_CHARACTER;
    if (++length > maxLength || isTooLong) return `${excerpt.trimEnd()}…`;
    excerpt += grapheme;
  }
  return excerpt;
}

function emphasizeText(text: string): TextSegment {
  return { text, isStrong: true };
}

function formatOtherActors(count: number): string {
  if (count === 0) return '';
  return count === 1 ? ' and 1 other' : ` and ${count} others`;
}

function listParts(event: NotificationEvent, context: NotificationContext): (string | TextSegment)[] {
  const actor = context.actorHandle === null ? 'Someone' : emphasizeText(`@${context.actorHandle}`);
  const car = context.carName === null ? 'spot' : emphasizeText(context.carName);
  switch (event.type) {
    case 'like':
      return [actor, `${formatOtherActors(context.otherActorCount)} liked your spot.`];
    case 'comment':
      return [actor, ` commented: “${buildExcerpt(context.commentText ?? '', COMMENT_EXCERPT_LENGTH)}”`];
    case 'follow':
      return [actor, ' started following you.'];
    case 'followRequest':
      return [actor, ' asked to follow you.'];
    case 'followAccepted':
      return [actor, ' accepted your follow request.'];
    case 'codWin':
      return ['Your ', car, ' is Car of the Day.'];
    case 'correctionProposed':
      return [
        actor,
        ` suggests that the ${event.fieldLabel} of your `,
        car,
        ' is ',
        emphasizeText(event.valueLabel),
        '.',
      ];
    case 'correctionApplied': {
      const opening = event.recipient === 'proposer' ? 'Your correction was applied' : 'Your spot was corrected';
      return [`${opening}: ${event.fieldLabel} is now `, emphasizeText(event.valueLabel), '.'];
    }
    case 'correctionClosed':
      return [
        `Your correction of the ${event.fieldLabel} to `,
        emphasizeText(event.valueLabel),
        ` ${OUTCOME_PHRASES[event.outcome]}.`,
      ];
    case 'contentRemoved':
      return ['A moderator removed your ', event.contentType === 'spot' ? car : 'comment', `: ${event.reason}`];
    case 'contentRestored':
      return [
        'A moderator restored your ',
        event.contentType === 'spot' ? car : 'comment',
        event.reason ? `: ${event.reason}` : '.',
      ];
    case 'accountSuspended':
      return [`Your account was suspended: ${event.reason}`];
    case 'accountReinstated':
      return ['Your account is active again', event.reason ? `: ${event.reason}` : '.'];
    case 'moderationWork':
      return ['New ', emphasizeText(event.queue), ' came in for review.'];
  }
}

/** The one wording of a notification, for the Activity list and for the push message. */
export function buildNotificationSegments(event: NotificationEvent, context: NotificationContext): TextSegment[] {
  return listParts(event, context).map((part) => (typeof part === 'string' ? { text: part, isStrong: false } : part));
}

export function joinSegments(segments: TextSegment[]): string {
  return segments.map((segment) => segment.text).join('');
}

export function buildPushBody(segments: TextSegment[]): string {
  return buildExcerpt(joinSegments(segments), PUSH_BODY_LENGTH);
}
