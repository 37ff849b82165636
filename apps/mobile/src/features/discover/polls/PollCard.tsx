import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api/apiError';
import { ErrorText } from '../../../ui/ErrorText';
import { formatCount, joinDetails } from '../../../ui/formatting';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { Section } from '../Section';
import { PollOption } from './PollOption';
import { usePoll, type Poll } from './usePoll';

function formatHint(results: Poll['results'], isClosed: boolean): string {
  if (!results) return isClosed ? 'Voting has ended' : 'Pick one to see how others voted';
  return joinDetails([formatCount(results.voteCount, 'vote'), isClosed ? 'Voting has ended' : 'Tap to change yours']);
}

export function PollCard({ poll }: { poll: Poll }) {
  const { status, timeLabel, choice, results, voteError, castVote } = usePoll(poll);
  const isClosed = status === 'closed';

  if (status === 'withdrawn') {
    return (
      <Section title={poll.question}>
        <Notice icon={EyeOff} title="This poll was withdrawn" message="One of its spots is no longer available." />
      </Section>
    );
  }

  const options = [
    { value: 'A', spot: poll.spotA, percentage: results?.percentageA },
    { value: 'B', spot: poll.spotB, percentage: results?.percentageB },
  ] as const;
  return (
    <Section title={poll.question} note={timeLabel}>
      <View role="radiogroup" aria-label={poll.question} style={styles.options}>
        {options.map(({ value, spot, percentage }) => (
          <PollOption
            key={value}
            spot={spot}
            percentage={percentage}
            isChosen={choice === value}
            isDisabled={isClosed}
            onChoose={() => castVote(value)}
          />
        ))}
      </View>
      {voteError ? (
        <ErrorText message={`Couldn’t save your vote. ${getErrorMessage(voteError)}`} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {formatHint(results, isClosed)}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ options: { marginBottom: 6, flexDirection: 'row', gap: spacing.gridGap } });
