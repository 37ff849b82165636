import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radii, useTheme, type ColorName } from './theme';

const COLORS_BY_VARIANT = {
  onPhoto: { fill: 'photoScrim', content: 'onPhoto' },
  accent: { fill: 'accent', content: 'onAccent' },
  danger: { fill: 'dangerFill', content: 'onPhoto' },
  neutral: { fill: 'surfaceRaised', content: 'text' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof COLORS_BY_VARIANT;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, icon, variant = 'onPhoto', style }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, content } = COLORS_BY_VARIANT[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon icon={icon} size={13} color={content} />}
      <Text variant="badge" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
});
