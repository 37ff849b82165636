import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowPanel } from './Panel';
import { Text } from './Text';

/** A panel of rows under a small heading. */
export function RowSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      <RowPanel>{children}</RowPanel>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8 } });
