import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook, radii, sizes } from './theme';
import { Touchable } from './Touchable';

/** The label cannot wrap, and at twice its size a few words overflow a small phone. */
const MAX_FONT_SCALE = 1.5;

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  onPress?: () => void;
}

export function Chip({ label, accessibilityLabel, icon, leading, trailingIcon, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  const chip = (
    <View style={[styles.chip, isSelected && styles.selectedChip]}>
      {icon ? <Icon icon={icon} size={15} color={color} /> : leading}
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{chip}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={styles.target}
    >
      {chip}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    paddingHorizontal: 13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
