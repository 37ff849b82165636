import { formatNumber } from '../../ui/formatting';
import { Text } from '../../ui/Text';

export function HpFigure({ hp, variant = 'heading' }: { hp: number; variant?: 'heading' | 'tileTitle' }) {
  return (
    <Text variant={variant} numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {formatNumber(hp)}{' '}
      <Text variant="badge" color="accentText" maxFontSizeMultiplier={1.2}>
        HP
      </Text>
    </Text>
  );
}
