import { CARD_LOGO_BOX, CARD_SIZE } from '@carspotting/domain/cards/cardGeometry';
import { buildCardLayout } from '@carspotting/domain/cards/cardLayout';
import { CARD_COLORS } from '@carspotting/domain/cards/cardMaterials';
import { CARD_LINE_HEIGHT, type CardText } from '@carspotting/domain/cards/cardText';
import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { CardSummary } from '../../services/cards/cardQueries';
import { fontFamilies } from '../../ui/typography';
import { BrandLogo } from '../BrandLogo';
import { buildCardBoxStyle, calculateCardSize } from './cardStyles';

/** A card is a picture, so its text does not follow the system's text size. */
function CardTextLine({ line, scale }: { line: CardText; scale: number }) {
  const { text, x, y, width, align, font, size, color, letterSpacing = 0, suffix } = line;
  const style = {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    fontFamily: fontFamilies[font],
    fontSize: size * scale,
    lineHeight: size * CARD_LINE_HEIGHT * scale,
    letterSpacing: letterSpacing * scale,
    textAlign: align ?? 'left',
    includeFontPadding: false,
    color,
  } as const;
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={style}>
      {text}
      {suffix && (
        <Text allowFontScaling={false} style={{ fontSize: suffix.size * scale, color: suffix.color }}>
          {suffix.text}
        </Text>
      )}
    </Text>
  );
}

/** The top layer of a card: its logo, text and QR code. The view around it carries the label. */
export function CardPrint({ card, width }: { card: CardSummary; width: number }) {
  const { texts, shapes } = useMemo(() => buildCardLayout(card), [card]);
  const scale = width / CARD_SIZE.width;
  return (
    <View aria-hidden style={styles.layer}>
      {card.brandLogo && (
        <View style={buildCardBoxStyle(CARD_LOGO_BOX, scale)}>
          <BrandLogo brandId={card.brandId} size={CARD_LOGO_BOX.w * scale} tintColor={CARD_COLORS.text} />
        </View>
      )}
      {texts.map((line, index) => (
        <CardTextLine key={index} line={line} scale={scale} />
      ))}
      <Svg {...calculateCardSize(width)} viewBox={`0 0 ${CARD_SIZE.width} ${CARD_SIZE.height}`}>
        {shapes.map((shape, index) => (
          <Path
            key={index}
            d={shape.path}
            fill={shape.color}
            transform={`translate(${shape.x} ${shape.y}) scale(${shape.scale})`}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
