import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSpotCount } from '../../ui/formatting';
import { Text } from '../../ui/Text';

interface CategoryHeadingProps {
  title: string;
  /** A flag or a logo. */
  emblem: ReactNode;
  count: { spotCount: number; isCountCapped: boolean } | undefined;
}

export function CategoryHeading({ title, emblem, count }: CategoryHeadingProps) {
  return (
    <View style={styles.row}>
      {emblem}
      <View style={styles.texts}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {count ? formatSpotCount(count) : ' '}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
