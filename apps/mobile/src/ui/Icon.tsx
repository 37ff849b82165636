import type { LucideIcon } from 'lucide-react-native';
import { useTheme, type ColorName } from './theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon; the control around it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled = false }: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />;
}
