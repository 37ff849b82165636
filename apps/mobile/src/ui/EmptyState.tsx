import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from './Button';
import { ParkingBayIllustration } from './ParkingBayIllustration';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { spacing } from './theme';
import { useHasLargeText } from './useTextScaledWidth';

/** Below this window height, divided by the text scale, the full-size drawing pushes the action off the screen. */
const MIN_FULL_SIZE_HEIGHT = 740;
/** Below this height, the compact drawing does so too. */
const MIN_ILLUSTRATION_HEIGHT = 420;
const COMPACT_ILLUSTRATION_SCALE = 0.68;
const MAX_MESSAGE_WIDTH = 290;
const CONTENT_MARGIN = 32;

interface EmptyStateAction {
  label: string;
  icon?: LucideIcon;
  isBusy?: boolean;
  onPress: () => void;
}

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

/** Fills the content area when it is empty, has failed to load or is not available. */
export function EmptyState({ icon, title, message, action, secondaryAction }: EmptyStateProps) {
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_SIZE_HEIGHT;
  const hasIllustration = height / fontScale >= MIN_ILLUSTRATION_HEIGHT;
  // Derived from the window, so that it is the same in parents with and without a screen margin.
  const contentWidth = width - 2 * (useHasLargeText() ? spacing.screenMargin : CONTENT_MARGIN);
  return (
    <View style={[styles.container, isCompact && styles.compactContainer, { maxWidth: contentWidth }]}>
      {hasIllustration && (
        <View style={{ marginBottom: isCompact ? 10 : 20 }}>
          <ParkingBayIllustration icon={icon} scale={isCompact ? COMPACT_ILLUSTRATION_SCALE : 1} />
        </View>
      )}
      <Text role="heading" variant="figure" align="center" maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={{ maxWidth: MAX_MESSAGE_WIDTH * fontScale }}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    paddingVertical: 32,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  compactContainer: { paddingVertical: 16 },
  action: { marginTop: 14, width: '100%', maxWidth: 326 },
});
