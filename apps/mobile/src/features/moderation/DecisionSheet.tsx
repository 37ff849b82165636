import { decisionReasonSchema, dismissalNoteSchema } from '@carspotting/domain/moderationActions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage, isPermanentRefusal } from '../../api/apiError';
import { useApi } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ErrorText } from '../../ui/ErrorText';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useToast } from '../../ui/Toast';
import { useHasLargeText } from '../../ui/useTextScaledWidth';
import { getDecisionWording, type PendingDecision } from './decisionWording';
import { useModerationWrite } from './useModerationWrite';

interface DecisionSheetProps {
  /** The sheet is open while this is not null. */
  decision: PendingDecision | null;
  onRequestClose: () => void;
}

/** Asks for a decision's reason and sends it. It keeps its input while closed, until another decision is opened. */
export function DecisionSheet({ decision, onRequestClose }: DecisionSheetProps) {
  const [latestDecision, setLatestDecision] = useState(decision);
  if (decision && decision !== latestDecision) setLatestDecision(decision);
  if (!latestDecision) return null;
  const { action, targetId } = latestDecision.request;
  return (
    <DecisionForm
      key={`${action}:${targetId}`}
      decision={latestDecision}
      isVisible={decision !== null}
      onRequestClose={onRequestClose}
    />
  );
}

function DecisionForm(props: { decision: PendingDecision; isVisible: boolean; onRequestClose: () => void }) {
  const { decision, isVisible, onRequestClose } = props;
  const api = useApi();
  const showToast = useToast();
  const wording = getDecisionWording(decision);
  const suggestions = Object.entries(wording.suggestions);
  const isDismissal = decision.request.action === 'dismissReport';
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const reasonError = (isDismissal ? dismissalNoteSchema : decisionReasonSchema).safeParse(reason).error;
  const reasonMessage = hasSubmitted ? reasonError?.issues[0]?.message : null;
  // With large text the field is below the fold, so its error moves next to the submit button.
  const hasLargeText = useHasLargeText();

  function closeWithMessage(message: string): void {
    // Once this sheet is closed, another decision's can be open.
    if (isVisible) onRequestClose();
    showToast(message);
  }

  const write = useModerationWrite(
    () => api.POST('/v1/moderation/decisions', { body: { ...decision.request, reason } }),
    {
      onSuccess: () => closeWithMessage(wording.successMessage),
      onError(error) {
        if (isPermanentRefusal(error)) closeWithMessage(getErrorMessage(error));
      },
    },
  );

  function submitDecision(): void {
    setHasSubmitted(true);
    if (isVisible && !reasonError) write.mutate();
  }

  function clearResult(): void {
    if (write.isSuccess) setReason('');
    if (!write.isPending) write.reset();
    setHasSubmitted(false);
  }

  const footer = (
    <>
      {hasLargeText && <ErrorText message={reasonMessage} />}
      <ErrorText message={write.error && getErrorMessage(write.error)} />
      <Button
        label={wording.submitLabel}
        variant={wording.isDestructive ? 'danger' : 'primary'}
        isBusy={write.isPending}
        onPress={submitDecision}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={wording.title}
      footer={footer}
      onRequestClose={onRequestClose}
      onClosed={clearResult}
    >
      <View style={styles.form}>
        <Text color="textSecondary">{wording.explanation}</Text>
        {suggestions.length > 0 && (
          <View style={styles.suggestions}>
            {suggestions.map(([label, text]) => (
              <Chip key={label} label={label} isSelected={reason === text} onPress={() => setReason(text)} />
            ))}
          </View>
        )}
        <TextField
          isOnSurface
          multiline
          label={isDismissal ? 'Note (optional)' : 'Reason'}
          placeholder={isDismissal ? 'For the log' : `@${decision.handle} will read this`}
          hint={isDismissal ? 'They can read this note if they export their data.' : undefined}
          value={reason}
          error={hasLargeText ? null : reasonMessage}
          onChangeText={setReason}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
