import {
  REPORT_REASONS_BY_TARGET_TYPE,
  reportTextSchema,
  type ReportReason,
  type ReportTargetType,
} from '@carspotting/domain/reports';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import { useApi } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { TextField } from '../../ui/TextField';
import { ReportConfirmation } from './ReportConfirmation';
import { ReportReasonRow } from './ReportReasonRow';

const TITLES: Record<ReportTargetType, string> = {
  spot: 'Report this spot',
  comment: 'Report this comment',
  user: 'Report this account',
};

export interface ReportTarget {
  type: ReportTargetType;
  id: string;
}

interface ReportSheetProps {
  /** The sheet is open while this is not null. */
  target: ReportTarget | null;
  onRequestClose: () => void;
}

/** Keeps its input while closed, until the report is sent or another target is reported. */
export function ReportSheet({ target, onRequestClose }: ReportSheetProps) {
  const [latestTarget, setLatestTarget] = useState(target);
  if (target && target.id !== latestTarget?.id) setLatestTarget(target);
  if (!latestTarget) return null;
  return (
    <ReportSteps
      key={latestTarget.id}
      target={latestTarget}
      isVisible={target !== null}
      onRequestClose={onRequestClose}
    />
  );
}

function ReportSteps(props: { target: ReportTarget; isVisible: boolean; onRequestClose: () => void }) {
  const { target, isVisible, onRequestClose } = props;
  const api = useApi();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [text, setText] = useState('');
  const textError = reportTextSchema.safeParse(text).error?.issues[0]?.message;
  const report = useMutation({
    mutationFn: (chosenReason: ReportReason) =>
      api.POST('/v1/reports', {
        body: { targetType: target.type, targetId: target.id, reason: chosenReason, text: text.trim() || null },
      }),
  });

  function resetSentReport(): void {
    if (!report.isSuccess) return;
    report.reset();
    setReason(null);
    setText('');
  }

  function renderStep(): ReactNode {
    if (report.isSuccess) return <ReportConfirmation onDone={onRequestClose} />;
    if (!reason) {
      return (
        <>
          <Text color="textSecondary" style={styles.prompt}>
            What’s wrong? They won’t know it was you.
          </Text>
          {REPORT_REASONS_BY_TARGET_TYPE[target.type].map((option) => (
            <ReportReasonRow key={option} reason={option} onPress={() => setReason(option)} />
          ))}
        </>
      );
    }
    const changeButton = (
      <TextButton label="Change" accessibilityLabel="Change reason" onPress={() => setReason(null)} />
    );
    return (
      <View style={styles.form}>
        <ReportReasonRow reason={reason} trailing={changeButton} />
        <TextField
          isOnSurface
          multiline
          label="Details (optional)"
          placeholder="Anything a moderator should know"
          value={text}
          error={textError}
          onChangeText={setText}
        />
        <ErrorText message={report.error && getErrorMessage(report.error)} />
        <Button
          label="Send report"
          isBusy={report.isPending}
          isDisabled={!!textError}
          onPress={() => report.mutate(reason)}
        />
      </View>
    );
  }

  return (
    <Sheet
      accessibilityLabel="Report sent"
      isVisible={isVisible}
      title={report.isSuccess ? undefined : TITLES[target.type]}
      onRequestClose={onRequestClose}
      onClosed={resetSentReport}
    >
      {renderStep()}
    </Sheet>
  );
}

const styles = StyleSheet.create({ prompt: { marginBottom: 6 }, form: { marginTop: -12, gap: 12 } });
