import { CORRECTION_FIELD_LABELS, CORRECTION_FIELDS, type CorrectionField } from '@carspotting/domain/corrections';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSpotCorrections } from '../../../services/corrections/correctionQueries';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { ErrorText } from '../../../ui/ErrorText';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { createStylesHook, radii } from '../../../ui/theme';
import { useToast } from '../../../ui/Toast';
import { CurrentValue } from './CurrentValue';
import { ProposedValueInput } from './ProposedValueInput';
import { useCorrectionForm, type CorrectedSpot } from './useCorrectionForm';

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
  const styles = useStyles();
  const showToast = useToast();
  const form = useCorrectionForm(spot, () => {
    onRequestClose();
    showToast('Correction sent. Others can now vote on it.');
  });
  const { draft, errors, isSent } = form;
  const openCorrections = useSpotCorrections(spot.id).items;
  const openCorrection = openCorrections?.find(({ field, status }) => field === draft.field && status === 'open');
  const blockingCorrection = isSent ? undefined : openCorrection;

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
        {photo}
        <View style={styles.fields}>
          {fields.map((field) => (
            <Chip
              key={field}
              label={CORRECTION_FIELD_LABELS[field]}
              isSelected={field === draft.field}
              onPress={() => form.updateDraft({ field })}
            />
          ))}
        </View>
        {!photo && <CurrentValue spot={spot} field={draft.field} />}
        {blockingCorrection ? (
          <View style={styles.notice}>
            <ListRow
              icon={PencilLine}
              title={`@${blockingCorrection.proposerHandle} already suggested ${blockingCorrection.newValueLabel}`}
              subtitle="A detail has one open correction at a time. It’s up for a vote on the spot."
            />
          </View>
        ) : (
          <>
            <ProposedValueInput key={draft.field} spot={spot} form={form} />
            <TextField
              isOnSurface
              label="Reason (optional)"
              placeholder="What gives it away?"
              returnKeyType="done"
              value={draft.reason}
              error={errors.reason}
              onChangeText={(reason) => form.updateDraft({ reason })}
            />
            <Text variant="caption" color="textSecondary">
              Other spotters vote first, then a moderator checks it.
            </Text>
          </>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  form: { gap: 14 },
  fields: { marginVertical: -5, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  notice: {
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
}));
