import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UserSummary } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../ui/Text';

/** `children` is the trailing control. */
export function OwnerRow({ owner, children }: { owner: UserSummary; children?: ReactNode }) {
  return (
    <View style={styles.row}>
      <Avatar user={owner} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          @{owner.handle}
        </Text>
        {owner.level !== null && (
          <Text variant="caption" color="textSecondary">
            Level {owner.level}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});
