import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import type { Me } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function AccountCard({ me, onPress }: { me: Me; onPress: () => void }) {
  return (
    <Touchable aria-label={`Edit profile, @${me.handle}`} onPress={() => onPress()}>
      <Panel style={styles.card}>
        <Avatar user={me} size={60} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={1}>
            @{me.handle}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {me.email ?? 'Signed in with Apple'}
          </Text>
          <Text variant="captionStrong" color="accentText">
            Edit profile
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
