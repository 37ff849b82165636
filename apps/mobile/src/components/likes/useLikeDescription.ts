import type { ReactionSpot } from '../../services/reactions/spotReactions';
import { useSpotReactions } from '../../services/reactions/useSpotReactions';
import { formatCount } from '../../ui/formatting';

/**
 * Returns what a screen reader says about the likes of `spot`, or undefined when it has none. A labelled button hides
 * its children from screen readers, so a tile passes this as its accessibility value.
 */
export function useLikeDescription(spot: ReactionSpot): string | undefined {
  const { isLiked, likeCount } = useSpotReactions(spot);
  if (likeCount === 0) return undefined;
  return `${formatCount(likeCount, 'like')}${isLiked ? ', liked by you' : ''}`;
}
