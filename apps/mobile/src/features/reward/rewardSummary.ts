import {
  HP_PER_EXTRA_PHOTO,
  HP_PER_FIRST_APPEARANCE,
  HP_PER_LIKE,
  HP_PER_SPOT,
  HP_REASONS,
  type HpReason,
} from '@carspotting/domain/hp';
import type { Spot, SpotReward } from '../../api/types';
import { formatCount } from '../../ui/formatting';

interface RewardedSpot {
  spot: Pick<Spot, 'modelName'>;
  reward: SpotReward;
}

export interface RewardSummary {
  spotCount: number;
  lines: { label: string; amount: number }[];
  earnedHp: number;
  /** The owner's HP, `earnedHp` included. */
  totalHp: number;
}

function sumAmounts(entries: { amount: number }[]): number {
  return entries.reduce((sum, entry) => sum + entry.amount, 0);
}

function buildLabel(reason: HpReason, amount: number, modelName: string | null | undefined): string {
  switch (reason) {
    case 'spot':
      return amount === HP_PER_SPOT ? 'New spot' : formatCount(amount / HP_PER_SPOT, 'new spot');
    case 'extraPhotos':
      return formatCount(amount / HP_PER_EXTRA_PHOTO, 'extra photo');
    case 'firstAppearance':
      return amount === HP_PER_FIRST_APPEARANCE
        ? `First ${modelName} in the community`
        : `${formatCount(amount / HP_PER_FIRST_APPEARANCE, 'first')} in the community`;
    case 'like':
      return formatCount(amount / HP_PER_LIKE, 'like');
  }
}

/** Merges the rewards of `rewardedSpots`, oldest first, into one line per reason. */
export function summarizeRewards(rewardedSpots: RewardedSpot[]): RewardSummary {
  const entries = rewardedSpots.flatMap(({ spot, reward }) => reward.entries.map((entry) => ({ ...entry, spot })));
  const lines = HP_REASONS.map((reason) => {
    const reasonEntries = entries.filter((entry) => entry.reason === reason);
    const amount = sumAmounts(reasonEntries);
    return { label: buildLabel(reason, amount, reasonEntries[0]?.spot.modelName), amount };
  });
  return {
    spotCount: rewardedSpots.length,
    lines: lines.filter((line) => line.amount > 0),
    earnedHp: sumAmounts(entries),
    totalHp: rewardedSpots.at(-1)?.reward.totalHp ?? 0,
  };
}
