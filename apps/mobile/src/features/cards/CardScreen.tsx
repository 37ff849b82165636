import { useQuery } from '@tanstack/react-query';
import CarFront from 'lucide-react-native/icons/car-front';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isNotFoundError } from '../../api/apiError';
import { CARD_ASPECT_RATIO } from '../../components/cards/cardStyles';
import { NotAvailableState } from '../../components/NotAvailableState';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import { isSpotBelow } from '../../navigation/isSpotBelow';
import type { RootScreenProps } from '../../navigation/routes';
import { buildCardQuery } from '../../services/cards/cardQueries';
import { useApi } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { FOOTER_FADE_HEIGHT, FooterFade } from '../../ui/FooterFade';
import { HeaderBar } from '../../ui/HeaderBar';
import { IconButton } from '../../ui/IconButton';
import { Skeleton } from '../../ui/Skeleton';
import { sizes, spacing } from '../../ui/theme';
import { useTextScaledWidth } from '../../ui/useTextScaledWidth';
import { CardBlocks } from './CardBlocks';
import { CardGlow } from './CardGlow';
import { CardReasons } from './CardReasons';
import { CardReasonsPlaceholder } from './CardReasonsPlaceholder';
import { TiltingCard } from './TiltingCard';
import { useCardReveal } from './useCardReveal';
import { useCardSharing } from './useCardSharing';
import { useCardTilt } from './useCardTilt';

const CARD_SIDE_MARGIN = 36;
const MAX_CARD_HEIGHT_FRACTION = 0.53;
/** The header, the reasons, the buttons and the space between them. */
const RESERVED_HEIGHT = 284;
/** Below this text-scaled width, two labelled buttons do not fit one row. */
const MIN_TWO_LABEL_WIDTH = 310;

export function CardScreen({ route, navigation }: RootScreenProps<'Card'>) {
  const { spotId, summary, shouldReveal = false } = route.params;
  const { data: card, error, refetch } = useQuery(buildCardQuery(useApi(), spotId));
  const displayedCard = isNotFoundError(error) ? undefined : (card ?? summary);
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const cardTilt = useCardTilt();
  const revealProgress = useCardReveal(shouldReveal, cardTilt.playSweep);
  const revealStyle = useAnimatedStyle(() => ({ opacity: Math.min(revealProgress.get(), 1) }));
  const { isSharing, shareCard } = useCardSharing();
  const hasRoomForTwoLabels = useTextScaledWidth() >= MIN_TWO_LABEL_WIDTH;
  const availableHeight = windowSize.height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const maxCardHeight = Math.min(availableHeight, windowSize.height * MAX_CARD_HEIGHT_FRACTION);
  const cardWidth = Math.round(Math.min(windowSize.width - 2 * CARD_SIDE_MARGIN, maxCardHeight * CARD_ASPECT_RATIO));

  function openSpot(): void {
    if (isSpotBelow(navigation.getState(), spotId)) navigation.goBack();
    else navigation.push('SpotDetail', { spotId });
  }

  function renderContent(): ReactNode {
    if (isNotFoundError(error)) return <NotAvailableState subject="card" />;
    if (!displayedCard && error) return <RetryState title="Couldn’t load this card" error={error} onRetry={refetch} />;
    return (
      <>
        <View style={styles.stage}>
          {displayedCard ? (
            <TiltingCard card={displayedCard} width={cardWidth} cardTilt={cardTilt} revealProgress={revealProgress} />
          ) : (
            <Skeleton>
              <CardBlocks width={cardWidth} />
            </Skeleton>
          )}
        </View>
        <Animated.View style={revealStyle}>
          {card ? <CardReasons card={card} /> : <CardReasonsPlaceholder error={error} onRetry={refetch} />}
        </Animated.View>
      </>
    );
  }

  const closeButton = <IconButton icon={X} label="Close" variant="plain" onPress={() => navigation.goBack()} />;
  const tiltButton = displayedCard && !isMotionReduced && (
    <IconButton icon={Rotate3d} label="Tilt card" variant="plain" onPress={cardTilt.playSweep} />
  );
  const backdrop = (
    <Animated.View style={[styles.backdrop, revealStyle]}>
      {displayedCard && <CardGlow rarity={displayedCard.rarity} />}
    </Animated.View>
  );
  return (
    <Screen backdrop={backdrop}>
      <HeaderBar title={shouldReveal ? 'New card' : 'Card'} leading={closeButton} trailing={tiltButton} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {renderContent()}
      </ScrollView>
      {(displayedCard || !error) && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>
          <FooterFade />
          {hasRoomForTwoLabels ? (
            <Button label="View spot" variant="secondary" onPress={openSpot} style={styles.spotButton} />
          ) : (
            <IconButton icon={CarFront} label="View spot" variant="raised" diameter={sizes.button} onPress={openSpot} />
          )}
          <Button
            label="Share card"
            icon={Share}
            isBusy={isSharing}
            isDisabled={!card}
            onPress={() => card && shareCard(card)}
            style={styles.shareButton}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingBottom: FOOTER_FADE_HEIGHT },
  stage: { flexGrow: 1, paddingTop: 8, paddingBottom: 16, alignItems: 'center', justifyContent: 'center' },
  footer: { paddingHorizontal: spacing.screenMargin, paddingTop: 2, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  spotButton: { flexGrow: 1 },
  shareButton: { flexGrow: 8 },
});
