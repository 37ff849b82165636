import { FULL_BOX, type Box } from '@carspotting/domain/photoEdits';
import { intersectBoxes } from '@carspotting/domain/thumbnailFrame';

const CLASS_COUNT = 24;
const CAR_CLASS_INDEX = 23;
const MIN_SCORE = 0.3;
const GRID_SIZES = [19, 10, 5, 3, 2, 1];
const FIRST_LAYER_SCALE = 0.2;
const LAYER_SCALE_STEP = 0.15;
const POSITION_DIVISOR = 10;
const SIZE_DIVISOR = 5;

/** The output tensors of SSD MobileNetV2. */
export interface ModelOutput {
  /** Per anchor: y, x, height and width, relative to the anchor. */
  boxOffsets: Float32Array;
  /** Per anchor: one logit per class. */
  classLogits: Float32Array;
}

interface Anchor {
  centerX: number;
  centerY: number;
  w: number;
  h: number;
}

function listAnchorShapes(layerIndex: number): { scale: number; ratio: number }[] {
  const scale = FIRST_LAYER_SCALE + layerIndex * LAYER_SCALE_STEP;
  if (layerIndex === 0) return [{ scale: 0.1, ratio: 1 }, ...[2, 0.5].map((ratio) => ({ scale, ratio }))];
  const nextScale = Math.min(1, scale + LAYER_SCALE_STEP);
  return [
    ...[1, 2, 0.5, 3, 0.3333].map((ratio) => ({ scale, ratio })),
    { scale: Math.sqrt(scale * nextScale), ratio: 1 },
  ];
}

/** Lists the anchors in the model's order: layer, row, column, shape. */
function listAnchors(): Anchor[] {
  return GRID_SIZES.flatMap((gridSize, layerIndex) =>
    Array.from({ length: gridSize * gridSize }).flatMap((_, cellIndex) =>
      listAnchorShapes(layerIndex).map(({ scale, ratio }) => ({
        centerX: ((cellIndex % gridSize) + 0.5) / gridSize,
        centerY: (Math.floor(cellIndex / gridSize) + 0.5) / gridSize,
        w: scale * Math.sqrt(ratio),
        h: scale / Math.sqrt(ratio),
      })),
    ),
  );
}

const ANCHORS = listAnchors();

function decodeBox(anchor: Anchor, [y = 0, x = 0, height = 0, width = 0]: Float32Array): Box | null {
  const w = Math.exp(width / SIZE_DIVISOR) * anchor.w;
  const h = Math.exp(height / SIZE_DIVISOR) * anchor.h;
  const centerX = anchor.centerX + (x / POSITION_DIVISOR) * anchor.w;
  const centerY = anchor.centerY + (y / POSITION_DIVISOR) * anchor.h;
  return intersectBoxes({ x: centerX - w / 2, y: centerY - h / 2, w, h }, FULL_BOX);
}

/** Returns the detected car with the highest score × area, or null when no score reaches `MIN_SCORE`. */
export function selectMainCar({ boxOffsets, classLogits }: ModelOutput): Box | null {
  let mainCar: Box | null = null;
  let highestWeight = 0;
  for (const [index, anchor] of ANCHORS.entries()) {
    const logit = classLogits[index * CLASS_COUNT + CAR_CLASS_INDEX] ?? -Infinity;
    const score = 1 / (1 + Math.exp(-logit));
    if (score < MIN_SCORE) continue;

    const box = decodeBox(anchor, boxOffsets.subarray(index * 4, index * 4 + 4));
    const weight = box ? score * box.w * box.h : 0;
    if (weight > highestWeight) {
      mainCar = box;
      highestWeight = weight;
    }
  }
  return mainCar;
}
