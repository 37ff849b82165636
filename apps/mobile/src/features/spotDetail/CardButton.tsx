import { isSpecialRarity } from '@carspotting/domain/rarityTiers';
import Layers from 'lucide-react-native/icons/layers';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { Spot } from '../../api/types';
import { Button } from '../../ui/Button';
import { useCardAction } from './useCardAction';

/** The owner's button in the action bar. */
export function CardButton({ spot }: { spot: Spot }) {
  const { isBusy, openCard } = useCardAction(spot);
  return (
    <Button
      label={spot.hasCard ? 'View card' : 'Make card'}
      icon={spot.hasCard ? Layers : Sparkles}
      variant={!spot.hasCard && isSpecialRarity(spot.rarity) ? 'primary' : 'secondary'}
      isCompact
      isBusy={isBusy}
      onPress={openCard}
    />
  );
}
