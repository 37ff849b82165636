import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { sizes, type ColorName } from './theme';
import { Touchable } from './Touchable';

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
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
