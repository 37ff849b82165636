import { CORRECTION_QUORUM } from '@carspotting/domain/corrections';
import CheckCheck from 'lucide-react-native/icons/check-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useOwnCorrections, useVotableCorrections } from '../../services/corrections/correctionQueries';
import { EmptyState } from '../../ui/EmptyState';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import { CorrectionList } from './CorrectionList';
import { ListCaption } from './ListCaption';
import { NeedsModelGrid } from './NeedsModelGrid';

const SEGMENTS = [
  { value: 'votable', label: 'Vote' },
  { value: 'needsModel', label: 'Needs a model' },
  { value: 'own', label: 'Mine' },
] as const;

interface ListProps {
  onOpenNeedsModel: () => void;
}

export function CorrectionsScreen({ navigation, route }: RootScreenProps<'Corrections'>) {
  const listName = route.params?.listName ?? 'votable';
  const openNeedsModel = () => navigation.setParams({ listName: 'needsModel' });
  return (
    <Screen>
      <BackHeader title="Corrections" />
      <View style={styles.segments}>
        <SegmentedControl
          isProportional
          segments={SEGMENTS}
          value={listName}
          onChange={(value) => navigation.setParams({ listName: value })}
        />
      </View>
      {listName === 'votable' && <VotableList onOpenNeedsModel={openNeedsModel} />}
      {listName === 'needsModel' && (
        <NeedsModelGrid onOpenVotes={() => navigation.setParams({ listName: 'votable' })} />
      )}
      {listName === 'own' && <OwnList onOpenNeedsModel={openNeedsModel} />}
    </Screen>
  );
}

function VotableList({ onOpenNeedsModel }: ListProps) {
  return (
    <CorrectionList
      query={useVotableCorrections({ staleTime: 0 })}
      header={<ListCaption text={`After ${CORRECTION_QUORUM} votes, mostly yes, a moderator decides.`} />}
      emptyState={
        <EmptyState
          icon={CheckCheck}
          title="Nothing to vote on"
          message="When someone spots a wrong detail, you get your say here."
          action={{ label: 'Help name a car', onPress: onOpenNeedsModel }}
        />
      }
    />
  );
}

function OwnList({ onOpenNeedsModel }: ListProps) {
  return (
    <CorrectionList
      query={useOwnCorrections()}
      emptyState={
        <EmptyState
          icon={PencilLine}
          title="No corrections yet"
          message="See a wrong model or year? Tap Suggest correction on the spot, and follow it here."
          action={{ label: 'Help name a car', onPress: onOpenNeedsModel }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: spacing.screenMargin, paddingBottom: 12 } });
