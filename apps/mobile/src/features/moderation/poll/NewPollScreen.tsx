import { DEFAULT_POLL_QUESTION, pollQuestionSchema } from '@carspotting/domain/polls';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api/apiError';
import type { SpotSummary } from '../../../api/types';
import { BackHeader } from '../../../components/BackHeader';
import { Screen } from '../../../components/Screen';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAdapters, useApi } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { ErrorText } from '../../../ui/ErrorText';
import { FormLayout } from '../../../ui/FormLayout';
import { FullScreenModal } from '../../../ui/FullScreenModal';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { spacing } from '../../../ui/theme';
import { useToast } from '../../../ui/Toast';
import { useModerationWrite } from '../useModerationWrite';
import { PollSpotPicker } from './PollSpotPicker';
import { PollSpotSlot } from './PollSpotSlot';

type PollSide = 'spotA' | 'spotB';

export function NewPollScreen({ navigation }: RootScreenProps<'NewPoll'>) {
  const api = useApi();
  const { dialogs } = useAdapters();
  const showToast = useToast();
  const [spots, setSpots] = useState<Partial<Record<PollSide, SpotSummary>>>({});
  const [question, setQuestion] = useState('');
  const [pickedSide, setPickedSide] = useState<PollSide>('spotA');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { spotA, spotB } = spots;
  const questionError = pollQuestionSchema.safeParse(question).error?.issues[0]?.message;

  const creation = useModerationWrite(
    (spotIds: { spotAId: string; spotBId: string }) =>
      api.POST('/v1/moderation/polls', { body: { ...spotIds, question } }),
    {
      onSuccess() {
        showToast('Your poll is open in Discover.');
        if (navigation.isFocused()) navigation.goBack();
      },
    },
  );

  const hasUnsentInput = !!(spotA || spotB || question) && (creation.isIdle || creation.isError);
  usePreventRemove(hasUnsentInput, async ({ data }) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard this poll?',
      message: 'It hasn’t been opened yet.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  function openPicker(side: PollSide): void {
    setPickedSide(side);
    setIsPickerVisible(true);
  }

  function selectSpot(spot: SpotSummary): void {
    setSpots({ ...spots, [pickedSide]: spot });
    setIsPickerVisible(false);
  }

  const footer = (
    <>
      <ErrorText message={creation.error && getErrorMessage(creation.error)} />
      <Button
        label="Open poll"
        isBusy={creation.isPending || creation.isSuccess}
        isDisabled={!spotA || !spotB || !!questionError}
        onPress={() => spotA && spotB && creation.mutate({ spotAId: spotA.id, spotBId: spotB.id })}
      />
    </>
  );

  return (
    <Screen>
      <BackHeader title="New poll" />
      <FormLayout footer={footer}>
        <Text color="textSecondary">
          Put two public spots head to head. Everyone can vote in Discover for 24 hours.
        </Text>
        <View style={styles.slots}>
          <PollSpotSlot label="First spot" spot={spotA} onPress={() => openPicker('spotA')} />
          <PollSpotSlot label="Second spot" spot={spotB} onPress={() => openPicker('spotB')} />
        </View>
        <TextField
          label="Question (optional)"
          placeholder={DEFAULT_POLL_QUESTION}
          maxFontSizeMultiplier={1.5}
          value={question}
          error={questionError}
          onChangeText={setQuestion}
        />
      </FormLayout>
      <FullScreenModal
        accessibilityLabel="Spot picker"
        isVisible={isPickerVisible}
        onRequestClose={() => setIsPickerVisible(false)}
      >
        <PollSpotPicker
          excludedSpotId={(pickedSide === 'spotA' ? spotB : spotA)?.id}
          onSelect={selectSpot}
          onCancel={() => setIsPickerVisible(false)}
        />
      </FullScreenModal>
    </Screen>
  );
}

const styles = StyleSheet.create({ slots: { paddingVertical: 8, flexDirection: 'row', gap: spacing.gridGap } });
