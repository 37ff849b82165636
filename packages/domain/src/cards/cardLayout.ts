// The one layout of a card's face. The app's views, the shared image and the web page all draw it.
import { convertKwToHorsepower } from '../power';
import { getRarityRank, type Rarity } from '../rarityTiers';
import { formatModelName } from '../spotFields';
import { CARD_LOGO_BOX } from './cardGeometry';
import { CARD_COLORS, CARD_MATERIALS } from './cardMaterials';
import { buildDiamondShape, buildQrShapes, DIAMOND_SIZE, type CardShape } from './cardShapes';
import { fitCardText, type CardText } from './cardText';

const LEFT = 34;
const RIGHT = 466;
const BRAND_NAME_RIGHT = 340;
const OWNER_LINE_WIDTH = 296;
const FIGURE_WIDTH = 132;
const COMPACT_FIGURE_WIDTH = 106;

export interface CardContent {
  brandName: string;
  brandLogo: object | null;
  modelName: string | null;
  trim: string | null;
  year: number | null;
  powerCombustionKw: number | null;
  powerElectricKw: number | null;
  rarity: Rarity;
  serialNumber: number;
  ownerHandle: string;
  spottedAt: string;
  deepLink: string;
}

/** What is drawn over the material, the photo and the logo. */
export interface CardLayout {
  texts: CardText[];
  shapes: CardShape[];
}

interface Figure {
  label: string;
  value: string;
  unit?: string;
  detail?: string;
}

/** Formats as `No. 007`. */
function formatSerialNumber(serialNumber: number): string {
  return `No. ${String(serialNumber).padStart(3, '0')}`;
}

/** Names a card for a screen reader: `Ferrari F40, legendary card No. 007`. */
export function describeCard(card: CardContent): string {
  return `${card.brandName} ${formatModelName(card)}, ${card.rarity} card ${formatSerialNumber(card.serialNumber)}`;
}

function listPowerFigures(label: string, powerKw: number | null): Figure[] {
  if (powerKw === null) return [];
  return [{ label, value: String(convertKwToHorsepower(powerKw)), unit: 'hp', detail: `${Math.round(powerKw)} kW` }];
}

/** Lists the specifications that are known, or the year of the sighting when none is. */
function listCardFigures(card: CardContent): Figure[] {
  const figures = [
    ...listPowerFigures('Engine', card.powerCombustionKw),
    ...listPowerFigures('Electric', card.powerElectricKw),
    ...(card.year === null ? [] : [{ label: 'Year', value: String(card.year) }]),
  ];
  return figures.length > 0 ? figures : [{ label: 'Spotted in', value: card.spottedAt.slice(0, 4) }];
}

function buildFigureTexts(figures: Figure[]): CardText[] {
  const isCompact = figures.length > 2;
  const width = isCompact ? COMPACT_FIGURE_WIDTH : FIGURE_WIDTH;
  const color = CARD_COLORS.textSecondary;
  return figures.flatMap(({ label, value, unit, detail }, index): CardText[] => {
    const box = { x: LEFT + index * width, width };
    const size = isCompact ? 42 : 50;
    const suffix = unit ? { text: ` ${unit}`, size: 24, color } : undefined;
    return [
      { ...box, y: 537, text: label.toUpperCase(), font: 'semiBold', size: 13, letterSpacing: 1.5, color },
      { ...box, y: 600 - size, text: value, font: 'condensed', size, color: CARD_COLORS.text, suffix },
      ...(detail ? [{ ...box, y: 608, text: detail, font: 'regular', size: 17, color } as const] : []),
    ];
  });
}

export function buildCardLayout(card: CardContent): CardLayout {
  const { accentColor } = CARD_MATERIALS[card.rarity];
  const { text: color, textSecondary } = CARD_COLORS;
  const rank = getRarityRank(card.rarity);
  const label = { font: 'semiBold', size: 19, letterSpacing: 1.9, color: accentColor } as const;
  const brandX = card.brandLogo ? CARD_LOGO_BOX.x + CARD_LOGO_BOX.w + 12 : LEFT;
  const rarityX = LEFT + rank * DIAMOND_SIZE + 10;

  const brandBox = { x: brandX, y: 35, width: BRAND_NAME_RIGHT - brandX };
  const serialBox = { x: BRAND_NAME_RIGHT - 20, y: 35, width: RIGHT - BRAND_NAME_RIGHT + 20 };
  const titleBox = { x: LEFT, y: 412, width: RIGHT - LEFT };
  const ownerBox = { x: LEFT, y: 646, width: OWNER_LINE_WIDTH };
  const ownerText = `Spotted by @${card.ownerHandle}`;
  return {
    texts: [
      fitCardText({ ...label, ...brandBox, text: card.brandName.toUpperCase(), color }, 14),
      { ...label, ...serialBox, text: formatSerialNumber(card.serialNumber).toUpperCase(), align: 'right' },
      fitCardText({ ...titleBox, text: formatModelName(card), font: 'condensed', size: 64, color }, 30),
      { ...label, x: rarityX, y: 491, width: RIGHT - rarityX, text: card.rarity.toUpperCase() },
      ...buildFigureTexts(listCardFigures(card)),
      fitCardText({ ...ownerBox, text: ownerText, font: 'regular', size: 17, color: textSecondary }, 14),
    ],
    shapes: [buildDiamondShape(rank, accentColor, LEFT, 494), ...buildQrShapes(card.deepLink)],
  };
}
