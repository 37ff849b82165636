import EyeOff from 'lucide-react-native/icons/eye-off';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { StyleSheet, View } from 'react-native';
import type { ReportGroup } from '../../../services/moderation/moderationQueries';
import { TextButton } from '../../../ui/TextButton';
import { CardButton, CardButtonRow } from '../CardButtons';
import type { PendingDecision } from '../decisionWording';

interface ReportActionsProps {
  group: ReportGroup;
  onDecide: (decision: PendingDecision) => void;
}

/** Beside Dismiss stands Remove, or Suspend when there is nothing to remove. */
export function ReportActions({ group: { targetType, targetId, targetState, author }, onDecide }: ReportActionsProps) {
  const openDecision = (request: PendingDecision['request']) => onDecide({ request, handle: author.handle });
  const openSuspension = () => openDecision({ action: 'suspendUser', targetType: 'user', targetId: author.id });
  const canRemove = targetType !== 'user' && targetState === 'present';
  const suspensionLabel = `Suspend @${author.handle}`;

  return (
    <View>
      <CardButtonRow>
        <CardButton
          variant="secondary"
          label="Dismiss"
          onPress={() => openDecision({ action: 'dismissReport', targetType, targetId })}
        />
        {canRemove && (
          <CardButton
            variant="danger"
            icon={EyeOff}
            label="Remove"
            onPress={() => openDecision({ action: 'removeContent', targetType, targetId })}
          />
        )}
        {!canRemove && !author.isSuspended && (
          <CardButton
            variant="danger"
            icon={UserRoundX}
            label="Suspend"
            accessibilityLabel={suspensionLabel}
            onPress={openSuspension}
          />
        )}
      </CardButtonRow>
      {canRemove && !author.isSuspended && (
        <View style={styles.suspension}>
          <TextButton label={suspensionLabel} color="dangerText" onPress={openSuspension} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ suspension: { marginTop: 4, marginBottom: -10 } });
