import { CARD_PHOTO_BOX, CARD_QR_BOX, CARD_RADIUS, CARD_SIZE } from '@carspotting/domain/cards/cardGeometry';
import type { Box } from '@carspotting/domain/photoEdits';
import { View } from 'react-native';
import { buildCardBoxStyle, calculateCardSize } from '../../components/cards/cardStyles';
import { useTheme } from '../../ui/theme';

/** The brand, the model, the tier, the figures and the QR code, in card units. */
const PRINT_BOXES: Box[] = [
  { x: 34, y: 36, w: 150, h: 22 },
  { x: 34, y: 430, w: 260, h: 48 },
  { x: 34, y: 496, w: 150, h: 18 },
  { x: 34, y: 570, w: 200, h: 44 },
  CARD_QR_BOX,
];

/** The blocks of one loading card, for a `Skeleton`. */
export function CardBlocks({ width }: { width: number }) {
  const { colors } = useTheme();
  const scale = width / CARD_SIZE.width;
  const blockStyle = { backgroundColor: colors.surfaceRaised };
  return (
    <View style={[calculateCardSize(width), { borderRadius: CARD_RADIUS * scale, backgroundColor: colors.surface }]}>
      <View style={[buildCardBoxStyle(CARD_PHOTO_BOX, scale), blockStyle]} />
      {PRINT_BOXES.map((box) => (
        <View key={box.y} style={[buildCardBoxStyle(box, scale), blockStyle, { borderRadius: 10 * scale }]} />
      ))}
    </View>
  );
}
