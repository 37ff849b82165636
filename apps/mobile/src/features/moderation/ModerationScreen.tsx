import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { refetchOpenCounts, useOpenCount } from '../../services/moderation/moderationQueries';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextButton } from '../../ui/TextButton';
import { spacing } from '../../ui/theme';
import { CorrectionQueue } from './CorrectionQueue';
import { DecisionSheet } from './DecisionSheet';
import type { PendingDecision } from './decisionWording';
import { DecisionLog } from './log/DecisionLog';
import { ReportQueue } from './reports/ReportQueue';

export function ModerationScreen({ navigation, route }: RootScreenProps<'Moderation'>) {
  const { listName } = route.params;
  const queryClient = useQueryClient();
  const [decision, setDecision] = useState<PendingDecision | null>(null);
  const segments = [
    { value: 'corrections', label: 'Corrections', count: useOpenCount('corrections') },
    { value: 'reports', label: 'Reports', count: useOpenCount('reports') },
    { value: 'log', label: 'Log' },
  ] as const;

  function openList(name: typeof listName): void {
    navigation.setParams({ listName: name });
    refetchOpenCounts(queryClient);
  }

  return (
    <Screen>
      <BackHeader title="Moderation">
        <TextButton label="New poll" onPress={() => navigation.navigate('NewPoll')} />
      </BackHeader>
      <View style={styles.segments}>
        <SegmentedControl isProportional segments={segments} value={listName} onChange={openList} />
      </View>
      {listName === 'corrections' && <CorrectionQueue onOpenLog={() => openList('log')} />}
      {listName === 'reports' && <ReportQueue onDecide={setDecision} onOpenLog={() => openList('log')} />}
      {listName === 'log' && <DecisionLog onDecide={setDecision} onOpenReports={() => openList('reports')} />}
      <DecisionSheet decision={decision} onRequestClose={() => setDecision(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: spacing.screenMargin, paddingBottom: 12 } });
