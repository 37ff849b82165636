import type { LucideIcon } from 'lucide-react-native';
import { Switch } from 'react-native';
import { ListRow } from './ListRow';
import { useTheme } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, isDisabled, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      disabled={isDisabled}
      hitSlop={12}
      onValueChange={onChange}
      trackColor={{ false: colors.border, true: colors.accent }}
      ios_backgroundColor={colors.border}
      thumbColor={colors.onPhoto}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}
