import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../ui/theme';

/** Fills the screen below its header with a loading, error or not-available state, which scrolls with large text. */
export function PlaceholderScrollView({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>{children}</ScrollView>;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin } });
