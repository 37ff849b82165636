import { StyleSheet } from 'react-native';
import { FollowRequestButtons } from '../../components/people/FollowRequestButtons';
import type { UserReference } from '../../services/people/peopleQueries';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';

export function FollowRequestPanel({ user }: { user: UserReference }) {
  return (
    <Panel style={styles.panel}>
      <Text variant="bodyStrong">Wants to follow you</Text>
      <FollowRequestButtons isFullWidth user={user} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: 10 } });
