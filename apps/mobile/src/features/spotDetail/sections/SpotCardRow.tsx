import { isSpecialRarity } from '@carspotting/domain/rarityTiers';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator } from 'react-native';
import type { Spot } from '../../../api/types';
import { CardPrompt } from '../../../components/cards/CardPrompt';
import { Icon } from '../../../ui/Icon';
import { Panel } from '../../../ui/Panel';
import { useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useCardAction } from '../useCardAction';

/** Prompts the owner of a special spot to make its card, and leads other viewers to a card that exists. */
export function SpotCardRow({ spot, isOwner }: { spot: Spot; isOwner: boolean }) {
  const { colors } = useTheme();
  const { isBusy, openCard } = useCardAction(spot);
  const isShown = isOwner ? !spot.hasCard && isSpecialRarity(spot.rarity) : spot.hasCard;
  if (!isShown) return null;

  const title = isOwner ? `This one is ${spot.rarity}` : 'View card';
  const message = isOwner ? 'Turn it into a foil card.' : `From the collection of @${spot.ownerHandle}`;
  return (
    <Touchable aria-label={`${title}. ${message}`} aria-busy={isBusy} disabled={isBusy} onPress={openCard}>
      <Panel>
        <CardPrompt rarity={spot.rarity} title={title} message={message}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.textSecondary} />
          ) : (
            <Icon icon={ChevronRight} color="textSecondary" />
          )}
        </CardPrompt>
      </Panel>
    </Touchable>
  );
}
