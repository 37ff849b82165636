import { CORRECTION_FIELD_LABELS, CORRECTION_FIELDS, type CorrectionField } from '@carspotting/domain/corrections';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSpotCorrections } from '../../../services/corrections/correctionQueries';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { ErrorText } from '../../../ui/ErrorText';
import { ScrollingRow } from '../../../ui/ScrollingRow';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useToast } from '../../../ui/Toast';
import { useTextScaledWidth } from '../../../ui/useTextScaledWidth';
import { CurrentValue } from './CurrentValue';
import { OpenCorrectionNotice } from './OpenCorrectionNotice';
import { ProposedValueInput } from './ProposedValueInput';
import { useCorrectionForm, type CorrectedSpot } from './useCorrectionForm';

/** Below this text-scaled width, wrapped chips take three lines or more and push the input out of view. */
const MIN_WRAPPING_WIDTH = 360;

interface CorrectionSheetProps {
  spot: CorrectedSpot;
  isVisible: boolean;
  title?: string;
  /** The fields on offer; the default is all of them. */
  fields?: readonly CorrectionField[];
  /** A large photo above the form, in place of the current value with its thumbnail. */
  photo?: ReactNode;
  onRequestClose: () => void;
}

/** Keeps its input while closed and after a failure, until the correction is sent. */
export function CorrectionSheet(props: CorrectionSheetProps) {
  const { spot, isVisible, title = 'Suggest a correction', fields = CORRECTION_FIELDS, photo, onRequestClose } = props;
  // Only the inputs stay while the keyboard is open, so that they fit above it on a small screen.
  const isKeyboardVisible = useKeyboardState(({ isVisible: isOpen }) => isOpen);
  const canWrapChips = useTextScaledWidth() >= MIN_WRAPPING_WIDTH;
  const showToast = useToast();
  const form = useCorrectionForm(spot, () => {
    onRequestClose();
    showToast('Correction sent. Others can now vote on it.');
  });
  const { draft, errors, isSent } = form;
  const openCorrections = useSpotCorrections(spot.id).items;
  const openCorrection = openCorrections?.find(({ field, status }) => field === draft.field && status === 'open');
  const blockingCorrection = isSent ? undefined : openCorrection;

  const fieldChips = fields.map((field) => (
    <Chip
      key={field}
      label={CORRECTION_FIELD_LABELS[field]}
      isSelected={field === draft.field}
      onPress={() => form.updateDraft({ field })}
    />
  ));
  const fieldSelector = (
    <>
      {photo}
      {canWrapChips ? <View style={styles.fields}>{fieldChips}</View> : <ScrollingRow>{fieldChips}</ScrollingRow>}
      {!photo && <CurrentValue spot={spot} field={draft.field} />}
    </>
  );
  const footer = (
    <>
      <ErrorText message={blockingCorrection ? null : errors.request} />
      <Button
        label="Send correction"
        isBusy={form.isSending}
        isDisabled={blockingCorrection !== undefined}
        onPress={form.submitDraft}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      footer={footer}
      onRequestClose={onRequestClose}
      onClosed={() => isSent && form.resetForm()}
    >
      <View style={styles.form}>
        {!isKeyboardVisible && fieldSelector}
        {blockingCorrection ? (
          <OpenCorrectionNotice correction={blockingCorrection} />
        ) : (
          <>
            <ProposedValueInput key={draft.field} spot={spot} form={form} />
            <TextField
              isOnSurface
              isCompact
              multiline
              label="Reason (optional)"
              placeholder="What gives it away?"
              returnKeyType="done"
              submitBehavior="blurAndSubmit"
              value={draft.reason}
              error={errors.reason}
              onChangeText={(reason) => form.updateDraft({ reason })}
            />
            {!isKeyboardVisible && (
              <Text variant="caption" color="textSecondary">
                Other spotters vote first, then a moderator checks it.
              </Text>
            )}
          </>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 14 },
  fields: { marginVertical: -5, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
