import { differenceInHours } from 'date-fns/differenceInHours';
import { parseISO } from 'date-fns/parseISO';
import { formatCount, formatNumber } from '../../ui/formatting';
import type { Leaderboard, LeaderboardEntry } from './useLeaderboard';

export function formatEntryLabel({ rank, user, hp }: LeaderboardEntry): string {
  return `Rank ${rank}, @${user.handle}, ${formatNumber(hp)} HP`;
}

/** Formats as `Resets in 3 days` or `Resets in 5 h`. A cached leaderboard can be of a week that has ended. */
export function formatWeekEnd(weekEndsAt: string, now = new Date()): string {
  const hourCount = differenceInHours(parseISO(weekEndsAt), now, { roundingMethod: 'ceil' });
  if (hourCount <= 0) return 'This week has ended';
  return `Resets in ${hourCount < 24 ? `${hourCount} h` : formatCount(Math.floor(hourCount / 24), 'day')}`;
}

/** Names the nearest goal of the viewer. */
export function formatViewerGoal({ items, viewerRank, viewerHp }: Leaderboard): string {
  if (viewerRank === null) return 'Add a spot to get on the board';
  const nextEntry = items.filter(({ hp }) => hp > viewerHp).at(-1);
  return nextEntry ? `${formatNumber(nextEntry.hp - viewerHp)} HP behind #${nextEntry.rank}` : 'You’re in the lead';
}

/** Formats as `@apex_hunter`, with a zero-width space before each underscore, at which a long handle wraps. */
export function formatWrappingHandle(handle: string): string {
  return `@${handle.replaceAll('_', '\u200b_')}`;
}
