import { StyleSheet, View } from 'react-native';
import type { SpotSummary } from '../../../api/types';
import { VoteButton } from '../../../components/carOfDay/VoteButton';
import { SpotTile } from '../../../components/tiles/SpotTile';

export function CandidateTile({ spot, isVoted }: { spot: SpotSummary; isVoted: boolean }) {
  return (
    <View style={styles.tile}>
      <SpotTile spot={spot} />
      <VoteButton spot={spot} isVoted={isVoted} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { gap: 8 } });
