import CheckCheck from 'lucide-react-native/icons/check-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useSpotCorrections } from '../../services/corrections/correctionQueries';
import { useViewerId } from '../../services/session/sessionHooks';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { TextButton } from '../../ui/TextButton';
import { CorrectionList } from './CorrectionList';

/** The open corrections of one spot. The owner's notification of a proposal opens this screen. */
export function SpotCorrectionsScreen({ navigation, route }: RootScreenProps<'SpotCorrections'>) {
  const { spotId } = route.params;
  const corrections = useSpotCorrections(spotId);
  const isOwner = useViewerId() === corrections.items?.[0]?.spot.ownerId;

  const ownerNotice = (
    <View style={styles.notice}>
      <Notice icon={PencilLine} title="It’s your spot" message="Vote like anyone else, or change the detail yourself.">
        <TextButton label="Edit spot" onPress={() => navigation.navigate('SpotForm', { spotId })} />
      </Notice>
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={CheckCheck}
      title="No open corrections"
      message="Everything that was suggested for this spot has been settled."
      action={{ label: 'Open spot', onPress: () => navigation.replace('SpotDetail', { spotId }) }}
    />
  );

  return (
    <Screen>
      <BackHeader title="Corrections" />
      <CorrectionList query={corrections} header={isOwner && ownerNotice} emptyState={emptyState} />
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: 14 } });
