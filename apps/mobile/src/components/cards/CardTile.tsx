import { CARD_PHOTO_BOX, CARD_SIZE } from '@carspotting/domain/cards/cardGeometry';
import { describeCard } from '@carspotting/domain/cards/cardLayout';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { CardSummary } from '../../services/cards/cardQueries';
import { Touchable } from '../../ui/Touchable';
import { RemoteImage } from '../RemoteImage';
import { CardPrint } from './CardPrint';
import { buildCardBoxStyle, calculateCardSize } from './cardStyles';
import { CardSurface } from './CardSurface';

/** A static card for lists, which opens Card View. */
export function CardTile({ card, width }: { card: CardSummary; width: number }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={describeCard(card)}
      onPress={() => navigation.navigate('Card', { spotId: card.spotId, summary: card })}
      style={calculateCardSize(width)}
    >
      <CardSurface rarity={card.rarity} width={width} />
      <RemoteImage
        url={card.thumbnailUrl}
        thumbHash={card.thumbHash}
        style={buildCardBoxStyle(CARD_PHOTO_BOX, width / CARD_SIZE.width)}
      />
      <CardPrint card={card} width={width} />
    </Touchable>
  );
}
