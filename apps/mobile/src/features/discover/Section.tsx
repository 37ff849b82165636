import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../ui/SectionHeading';

interface SectionProps {
  title: string;
  note?: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function Section({ title, note, onSeeAll, children }: SectionProps) {
  const action = onSeeAll && { label: 'See all', accessibilityLabel: `See all: ${title}`, onPress: onSeeAll };
  return (
    <View style={styles.section}>
      <SectionHeading title={title} note={note} action={action} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 2 } });
