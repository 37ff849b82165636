import { CARD_SIZE } from '@carspotting/domain/cards/cardGeometry';
import { describeCard } from '@carspotting/domain/cards/cardLayout';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { CardBack } from '../../components/cards/CardBack';
import { CardPrint } from '../../components/cards/CardPrint';
import { calculateCardSize } from '../../components/cards/cardStyles';
import { CardSurface } from '../../components/cards/CardSurface';
import type { Card, CardSummary } from '../../services/cards/cardQueries';
import { CardPhoto } from './CardPhoto';
import { FoilCanvas } from './foil/FoilCanvas';
import { GyroscopeListener } from './GyroscopeListener';
import { MAX_TILT_DEGREES } from './tilt';
import type { CardTilt } from './useCardTilt';

const PERSPECTIVE = 900;
const FACE_DOWN_SCALE = 0.8;

interface TiltingCardProps {
  card: Card | CardSummary;
  width: number;
  cardTilt: CardTilt;
  revealProgress: SharedValue<number>;
}

export function TiltingCard({ card, width, cardTilt, revealProgress }: TiltingCardProps) {
  const { tilt, sensorTilt, dragGesture } = cardTilt;
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const size = calculateCardSize(width);

  const rotationStyle = useAnimatedStyle(() => {
    const faceDownFraction = isMotionReduced ? 0 : 1 - revealProgress.get();
    return {
      transform: [
        { perspective: PERSPECTIVE },
        { rotateX: `${-tilt.get().y * MAX_TILT_DEGREES}deg` },
        { rotateY: `${tilt.get().x * MAX_TILT_DEGREES - 180 * faceDownFraction}deg` },
        { scale: 1 - (1 - FACE_DOWN_SCALE) * faceDownFraction },
      ],
    };
  });
  // The back covers the face until the card is edge-on. With reduced motion it fades instead.
  const backStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? 1 - revealProgress.get() : Number(revealProgress.get() < 0.5),
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      {/* This view flattens the rotation. Without it, iOS hides the far half of the card behind its siblings. */}
      <View collapsable={false} accessible role="img" aria-label={describeCard(card)} style={size}>
        {isFocused && !isMotionReduced && <GyroscopeListener sensorTilt={sensorTilt} />}
        <Animated.View style={[size, styles.card, rotationStyle]}>
          <CardSurface rarity={card.rarity} width={width} />
          <CardPhoto card={card} scale={width / CARD_SIZE.width} />
          <FoilCanvas rarity={card.rarity} width={width} tilt={tilt} />
          <CardPrint card={card} width={width} />
          <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
            <CardBack rarity={card.rarity} width={width} />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ card: { pointerEvents: 'none' } });
