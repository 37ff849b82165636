import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { sizes } from './theme';

interface SectionHeadingProps {
  title: string;
  /** Drawn directly after the title, such as a count. */
  badge?: ReactNode;
  note?: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export function SectionHeading({ title, badge, note, action }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <View style={styles.titleGroup}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {badge}
      </View>
      {note && (
        <Text variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.note}>
          {note}
        </Text>
      )}
      {action && <TextButton {...action} variant="captionStrong" color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
  },
  titleGroup: { paddingVertical: 4, flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
  // Keeps a note that has wrapped clear of the content below.
  note: { paddingVertical: 5 },
});
