import { StyleSheet, View } from 'react-native';
import type { Spot } from '../../../api/types';
import { VoteButton } from '../../../components/carOfDay/VoteButton';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Panel } from '../../../ui/Panel';
import { Text } from '../../../ui/Text';
import { sizes } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useHasLargeText } from '../../../ui/useTextScaledWidth';

/** Renders nothing unless the viewer can vote for `spot` today. */
export function CarOfDayVote({ spot }: { spot: Spot }) {
  const navigation = useAppNavigation();
  const isStacked = useHasLargeText();
  const isVoted = spot.carOfDayVote === 'cast';
  if (!isVoted && spot.carOfDayVote !== 'available') return null;
  return (
    <Panel style={isStacked ? styles.stackedPanel : styles.panel}>
      <Touchable
        onPress={() => navigation.navigate('CarOfDayBallot')}
        style={[styles.texts, !isStacked && styles.inlineTexts]}
      >
        <Text variant="tileTitle" maxFontSizeMultiplier={1.7}>
          Car of the Day
        </Text>
        <Text variant="caption" color="textSecondary">
          {isVoted ? 'This one has your vote' : 'On today’s ballot'}
        </Text>
      </Touchable>
      <View>
        <VoteButton spot={spot} isVoted={isVoted} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  stackedPanel: { gap: 10 },
  inlineTexts: { flex: 1 },
  texts: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
