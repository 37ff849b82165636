import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { radii, sizes, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

const COLORS_BY_VARIANT = {
  plain: { fill: null, content: 'text' },
  surface: { fill: 'surface', content: 'text' },
  raised: { fill: 'surfaceRaised', content: 'text' },
  accent: { fill: 'accent', content: 'onAccent' },
  onPhoto: { fill: 'photoScrim', content: 'onPhoto' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  /** Size of the disc. The touch target is never below 44 points. */
  diameter?: number;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, variant = 'surface', diameter = 40, isFilled, isDisabled } = props;
  const { colors } = useTheme();
  const { fill, content } = COLORS_BY_VARIANT[variant];
  const discStyle = { width: diameter, height: diameter, backgroundColor: fill ? colors[fill] : undefined };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => props.onPress()}
      style={[styles.target, isDisabled && styles.disabled, props.style]}
    >
      <View style={[styles.disc, discStyle]}>
        <Icon icon={icon} size={diameter * (fill ? 0.5 : 0.6)} color={props.color ?? content} isFilled={isFilled} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
