import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FirstLineAdornment } from '../../../ui/FirstLineAdornment';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/useTextScaledWidth';

const MIN_MESSAGE_WIDTH = 112;
const ICON_SIZE = 16;
const ICON_GAP = 8;

interface StatusLineProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  textColor?: ColorName;
  text: ReactNode;
  hint?: string;
  /** The trailing button. With large text it wraps to its own line. */
  children?: ReactNode;
}

export function StatusLine({ icon, iconColor = 'textSecondary', textColor, text, hint, children }: StatusLineProps) {
  const minWidth = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.line}>
      <View aria-live="polite" style={[styles.message, { minWidth }]}>
        <FirstLineAdornment variant="caption">
          <Icon icon={icon} size={ICON_SIZE} color={iconColor} />
        </FirstLineAdornment>
        <View style={styles.texts}>
          <Text variant="caption" color={textColor}>
            {text}
          </Text>
          {hint && (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
        </View>
      </View>
      {children && <View style={hasLargeText && styles.wrappedButton}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  message: { flex: 1, paddingVertical: 6, flexDirection: 'row', gap: ICON_GAP },
  texts: { flex: 1 },
  wrappedButton: { marginLeft: ICON_SIZE + ICON_GAP },
});
