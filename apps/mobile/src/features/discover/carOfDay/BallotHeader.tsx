import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { SpotRow } from '../../../components/SpotRow';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { Icon } from '../../../ui/Icon';
import { RowPanel } from '../../../ui/Panel';
import { SectionHeading } from '../../../ui/SectionHeading';
import { Text } from '../../../ui/Text';
import { useHasLargeText } from '../../../ui/useTextScaledWidth';
import { useCountdown } from '../useCountdown';

export function BallotHeader({ ballot: { closesAt, votedSpot } }: { ballot: Schemas['CarOfDayBallot'] }) {
  const navigation = useAppNavigation();
  const countdown = useCountdown(closesAt);
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      <View>
        <SectionHeading title="Today’s ballot" note={countdown.label} />
        <Text variant="caption" color="textSecondary">
          One vote, which you can move. The count is secret until the ballot closes.
        </Text>
      </View>
      <RowPanel>
        {votedSpot ? (
          <SpotRow
            spot={votedSpot}
            caption="Your vote"
            onPress={() => navigation.navigate('SpotDetail', { spotId: votedSpot.id })}
          />
        ) : (
          <View style={styles.prompt}>
            {!hasLargeText && <Icon icon={Trophy} size={28} color="accentText" />}
            <View style={styles.promptTexts}>
              <Text variant="tileTitle" maxFontSizeMultiplier={1.7}>
                Which one deserves the day?
              </Text>
              <Text variant="caption" color="textSecondary">
                You haven’t voted yet
              </Text>
            </View>
          </View>
        )}
      </RowPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 16, gap: 12 },
  // As tall as the row that replaces it, so that a vote does not move the grid.
  prompt: { minHeight: 80, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 14 },
  promptTexts: { flex: 1 },
});
