export const HP_REASONS = ['spot', 'extraPhotos', 'firstAppearance', 'like'] as const;
export type HpReason = (typeof HP_REASONS)[number];

export const HP_PER_SPOT = 10;
export const HP_PER_FIRST_APPEARANCE = 20;
export const HP_PER_LIKE = 2;
export const HP_PER_EXTRA_PHOTO = 5;
const MAX_COUNTED_EXTRA_PHOTOS = 4;
const LEVEL_HP_FACTOR = 50;

export interface LevelProgress {
  level: number;
  hpToNextLevel: number;
  /** Completed share of the current level, from 0 to 1. */
  fraction: number;
}

export function calculateExtraPhotoHp(photoCount: number): number {
  return Math.min(Math.max(photoCount - 1, 0), MAX_COUNTED_EXTRA_PHOTOS) * HP_PER_EXTRA_PHOTO;
}

export function calculateLevel(hp: number): number {
  return Math.floor(Math.sqrt(hp / LEVEL_HP_FACTOR)) + 1;
}

export function calculateLevelProgress(hp: number): LevelProgress {
  const level = calculateLevel(hp);
  const levelStartHp = LEVEL_HP_FACTOR * (level - 1) ** 2;
  const nextLevelHp = LEVEL_HP_FACTOR * level ** 2;
  return { level, hpToNextLevel: nextLevelHp - hp, fraction: (hp - levelStartHp) / (nextLevelHp - levelStartHp) };
}
