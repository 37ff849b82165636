import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { fixedColors, spacing, useTheme } from '../../ui/theme';

/** Covers the screen, and takes its touches, while the spot is being deleted. */
export function DeletionOverlay() {
  const { colors } = useTheme();
  return (
    <View style={styles.overlay}>
      <Panel accessible aria-live="polite" style={[styles.panel, { backgroundColor: colors.surfaceRaised }]}>
        <ActivityIndicator aria-hidden color={colors.accentText} />
        <Text variant="bodyStrong">Deleting spot…</Text>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    padding: spacing.screenMargin,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.backdrop,
  },
  panel: { paddingHorizontal: 24, paddingVertical: 20, alignItems: 'center', gap: 12 },
});
