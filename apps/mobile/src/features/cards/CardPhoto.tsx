import { calculateCardPhotoBoxes, CARD_PHOTO_BOX } from '@carspotting/domain/cards/cardGeometry';
import { View } from 'react-native';
import { buildCardBoxStyle } from '../../components/cards/cardStyles';
import { RemoteImage } from '../../components/RemoteImage';
import type { Card, CardSummary } from '../../services/cards/cardQueries';

function FullSizePhoto({ card, scale }: { card: Card; scale: number }) {
  const { clipBox, imageBox } = calculateCardPhotoBoxes(card.photoFrame);
  const relativeBox = { ...imageBox, x: imageBox.x - clipBox.x, y: imageBox.y - clipBox.y };
  return (
    <View style={[buildCardBoxStyle(clipBox, scale), { overflow: 'hidden' }]}>
      <RemoteImage url={card.photoUrl} contentFit="fill" style={buildCardBoxStyle(relativeBox, scale)} />
    </View>
  );
}

/** The thumbnail shows at once and holds the blurred fill. The same area of the full photo then sharpens it. */
export function CardPhoto({ card, scale }: { card: Card | CardSummary; scale: number }) {
  return (
    <>
      <RemoteImage
        url={card.thumbnailUrl}
        thumbHash={card.thumbHash}
        style={buildCardBoxStyle(CARD_PHOTO_BOX, scale)}
      />
      {'photoUrl' in card && <FullSizePhoto card={card} scale={scale} />}
    </>
  );
}
