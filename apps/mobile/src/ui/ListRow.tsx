import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useTextScaledWidth';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron of a row with `onPress`; null removes it. */
  trailing?: ReactNode;
  color?: ColorName;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, leading, trailing, color, onPress }: ListRowProps) {
  const chevron = onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />;
  // With large text, the words take the icon's room, and the subtitle also runs below `trailing`.
  const hasLargeText = useHasLargeText();
  const hasFullWidthSubtitle = hasLargeText && !leading;
  const subtitleText = subtitle && (
    <Text variant="caption" color="textSecondary" style={hasFullWidthSubtitle && styles.fullWidth}>
      {subtitle}
    </Text>
  );
  const rowStyle = [styles.row, hasFullWidthSubtitle && styles.wrappingRow];
  const content = (
    <>
      {icon ? !hasLargeText && <Icon icon={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {!hasFullWidthSubtitle && subtitleText}
      </View>
      {trailing === undefined ? chevron : trailing}
      {hasFullWidthSubtitle && subtitleText}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  fullWidth: { width: '100%' },
  texts: { flex: 1 },
});
