import type { Rarity } from '../rarityTiers';
import { CARD_SIZE } from './cardGeometry';

/** A card looks the same in both themes. */
export const CARD_COLORS = { text: '#F5F6F8', textSecondary: '#C3C7D0', qrDark: '#0C0D10', qrLight: '#FFFFFF' };

export interface CardMaterial {
  accentColor: string;
  /** Evenly spaced gradient stops from the top left corner to the bottom right one. */
  frameColors: readonly [string, string, string, string, string];
  bodyColors: readonly [string, string];
}

export const CARD_MATERIALS: Record<Rarity, CardMaterial> = {
  common: {
    accentColor: '#B4B9C4',
    frameColors: ['#4E535E', '#454A54', '#3D414B', '#373B44', '#31353D'],
    bodyColors: ['#111317', '#2A2C32'],
  },
  uncommon: {
    accentColor: '#4FD69C',
    frameColors: ['#B5E6CC', '#4C9478', '#2B6B55', '#B9E2CD', '#2F7159'],
    bodyColors: ['#0F1315', '#17332A'],
  },
  rare: {
    accentColor: '#6DB8FF',
    frameColors: ['#4DA8FF', '#A8F0FF', '#6C72FF', '#CDBFFF', '#3F8EE8'],
    bodyColors: ['#101319', '#132F4F'],
  },
  epic: {
    accentColor: '#C9A6FF',
    frameColors: ['#B98CFF', '#FF9AD5', '#86E8FF', '#9DFFCF', '#A877FF'],
    bodyColors: ['#131119', '#2F2150'],
  },
  legendary: {
    accentColor: '#FFC61A',
    frameColors: ['#9A6A08', '#FFE9A0', '#D19A12', '#FFF3C8', '#B98309'],
    bodyColors: ['#14120D', '#3D2F08'],
  },
};

const HATCH_SPACING = 9;
const HATCH_SLANT = 350;

/** Diagonal lines that stand in for the foil where no shader runs. */
export const CARD_HATCH = {
  path: Array.from(
    { length: Math.ceil((CARD_SIZE.width + HATCH_SLANT) / HATCH_SPACING) },
    (_, index) => `M${index * HATCH_SPACING - HATCH_SLANT} 0l${HATCH_SLANT} ${CARD_SIZE.height}`,
  ).join(''),
  strokeWidth: 1.4,
  opacity: 0.11,
};
