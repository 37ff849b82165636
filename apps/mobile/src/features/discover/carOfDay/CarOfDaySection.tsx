import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DETAIL_SEPARATOR, preventLineBreaks } from '../../../ui/formatting';
import { SectionHeading } from '../../../ui/SectionHeading';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { Carousel } from '../Carousel';
import { useCountdown } from '../useCountdown';
import { CandidateTile } from './CandidateTile';
import { WinnerCard, type Winner } from './WinnerCard';

/** The limit of the button on the same line. */
const MAX_FONT_SCALE = 1.4;

interface CarOfDaySectionProps {
  winner: Winner | null;
  ballot: Schemas['CarOfDaySection']['ballot'];
}

export function CarOfDaySection({ winner, ballot: { items, votedSpot, closesAt } }: CarOfDaySectionProps) {
  const navigation = useAppNavigation();
  const countdown = useCountdown(closesAt);
  const isVotedSpotUnlisted = votedSpot && !items.some(({ id }) => id === votedSpot.id);
  const candidates = isVotedSpotUnlisted ? [votedSpot, ...items] : items;
  const winnersAction = { label: 'Past winners', onPress: () => navigation.navigate('CarOfDayWinners') };

  return (
    <View style={styles.section}>
      <SectionHeading title="Car of the Day" action={winnersAction} />
      {winner && <WinnerCard winner={winner} title={countdown.hasEnded ? 'Winner' : 'Yesterday’s winner'} />}
      {candidates.length > 0 && (
        <View>
          <View style={[styles.ballotHeading, winner && styles.belowWinner]}>
            <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.ballotTitle}>
              Today’s ballot
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {DETAIL_SEPARATOR + preventLineBreaks(countdown.label)}
              </Text>
            </Text>
            <TextButton
              label="See all"
              accessibilityLabel="See all: Today’s ballot"
              variant="captionStrong"
              color="textSecondary"
              onPress={() => navigation.navigate('CarOfDayBallot')}
            />
          </View>
          <Carousel
            items={candidates}
            widthFraction={0.43}
            getKey={(spot) => spot.id}
            renderItem={(spot) => <CandidateTile spot={spot} isVoted={spot.id === votedSpot?.id} />}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  ballotHeading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  belowWinner: { marginTop: 4 },
  ballotTitle: { flex: 1, paddingVertical: 8 },
});
