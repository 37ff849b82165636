import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/IconButton';
import { SectionHeading } from '../../../ui/SectionHeading';
import type { NewSpots } from './newSpotsRequests';
import { StackCard } from './StackCard';
import { StackEnd } from './StackEnd';
import { CARD_OFFSET } from './useCardMotion';
import { useMarkAllRead } from './useMarkAllRead';
import { useSpotStack } from './useSpotStack';

const VISIBLE_CARD_COUNT = 3;
const MAX_BADGE_COUNT = 99;

export function NewSpotsSection({ newSpots }: { newSpots: NewSpots }) {
  const stack = useSpotStack(newSpots);
  const { markAllRead, isPending } = useMarkAllRead();
  const { unreadSpots, lastReadSpot, unreadCount } = stack;
  const hasCards = unreadSpots.length > 0;
  const hasUnreadSpots = hasCards || stack.hasMoreSpots;
  const countText = newSpots.isCountCapped ? `${MAX_BADGE_COUNT}+` : String(unreadCount);

  // Ordered from the bottom card up. The card that was read last stays mounted, so that it can leave and return.
  const cards = unreadSpots
    .slice(0, VISIBLE_CARD_COUNT)
    .map((spot, depth) => ({ spot, depth }))
    .reverse();
  if (lastReadSpot) cards.push({ spot: lastReadSpot, depth: -1 });

  const badge = (
    <View accessible role="img" aria-label={`${countText} unread`}>
      <Badge label={countText} variant={hasUnreadSpots ? 'accent' : 'neutral'} />
    </View>
  );
  const action = { label: 'Mark all read', isBusy: isPending, onPress: markAllRead };

  return (
    <View style={styles.section}>
      <SectionHeading title="New spots" badge={badge} action={hasUnreadSpots ? action : undefined} />
      <View style={hasCards && styles.stack}>
        {!hasCards && <StackEnd stack={stack} />}
        {cards.map(({ spot, depth }) => (
          <StackCard key={spot.id} spot={spot} depth={depth} onRead={() => stack.markRead(spot.id)} />
        ))}
        {hasCards && lastReadSpot && (
          <IconButton icon={Undo2} label="Undo" variant="onPhoto" onPress={stack.undoRead} style={styles.undo} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  stack: { marginBottom: CARD_OFFSET * (VISIBLE_CARD_COUNT - 1) - 6 },
  undo: { position: 'absolute', top: 8, left: 8 },
});
