import type { ReportTargetType } from '@carspotting/domain/reports';
import type { DecisionBody } from '../../services/moderation/moderationQueries';

type WithoutReason<Body> = Body extends unknown ? Omit<Body, 'reason'> : never;

/** A decision that still needs its reason. */
export interface PendingDecision {
  request: WithoutReason<DecisionBody>;
  /** The handle of the user whom it concerns. */
  handle: string;
}

interface DecisionWording {
  title: string;
  explanation: string;
  submitLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  /** Whole reasons, by the label of the chip that fills one in. */
  suggestions: Record<string, string>;
}

const REMOVAL_SUGGESTIONS: Partial<Record<ReportTargetType, Record<string, string>>> = {
  spot: {
    'Owner’s request': 'The car’s owner asked us to take this down.',
    Privacy: 'It shares someone’s private information.',
    'Copied photo': 'The photo belongs to someone else.',
    'Not a car': 'It doesn’t show a car.',
    Spam: 'Spam and advertising aren’t allowed.',
  },
  comment: {
    Spam: 'Spam and advertising aren’t allowed.',
    Harassment: 'It insults or harasses someone.',
    Privacy: 'It shares someone’s private information.',
  },
};

const SUSPENSION_SUGGESTIONS = {
  Spam: 'You repeatedly posted spam or advertising.',
  Harassment: 'You harassed other spotters.',
  Impersonation: 'You pretended to be someone else.',
};

const UNDO_SUGGESTIONS = {
  'Our mistake': 'We made a mistake. Sorry about that.',
  'Appeal accepted': 'We looked again and accepted your appeal.',
};

export function getDecisionWording({ request: { action, targetType }, handle }: PendingDecision): DecisionWording {
  const contentName = targetType === 'spot' ? 'Spot' : 'Comment';
  switch (action) {
    case 'dismissReport':
      return {
        title: 'Dismiss the reports?',
        explanation: `Nothing changes for @${handle}, and they get no notification.`,
        submitLabel: 'Dismiss reports',
        successMessage: 'Reports dismissed.',
        suggestions: {},
      };
    case 'removeContent':
      return {
        title: `Remove this ${targetType}?`,
        explanation: `It disappears for everyone else, and @${handle} is told why. You can restore it from the log.`,
        submitLabel: `Remove ${targetType}`,
        successMessage: `${contentName} removed.`,
        isDestructive: true,
        suggestions: REMOVAL_SUGGESTIONS[targetType] ?? {},
      };
    case 'restoreContent':
      return {
        title: `Restore this ${targetType}?`,
        explanation: `It comes back as it was, and @${handle} is told why.`,
        submitLabel: `Restore ${targetType}`,
        successMessage: `${contentName} restored.`,
        suggestions: UNDO_SUGGESTIONS,
      };
    case 'suspendUser':
      return {
        title: `Suspend @${handle}?`,
        explanation: 'They can’t use the app, and their spots and comments are hidden until you reinstate them.',
        submitLabel: 'Suspend account',
        successMessage: `@${handle} is suspended.`,
        isDestructive: true,
        suggestions: SUSPENSION_SUGGESTIONS,
      };
    case 'reinstateUser':
      return {
        title: `Reinstate @${handle}?`,
        explanation: 'They can use the app again, and their spots and comments come back.',
        submitLabel: 'Reinstate account',
        successMessage: `@${handle} is reinstated.`,
        suggestions: UNDO_SUGGESTIONS,
      };
  }
}
