import { StyleSheet } from 'react-native';
import { FollowRequestButtons } from '../../components/people/FollowRequestButtons';
import type { UserReference } from '../../services/people/peopleQueries';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';

export function FollowRequestPanel({ user }: { user: UserReference }) {
  return (
    <Panel style={styles.panel}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.text}>
        Wants to follow you
      </Text>
      <FollowRequestButtons user={user} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
