import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';

const COLUMN_COUNT = 4;
const GAP = 8;

export interface CellLayout {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Lays out the photo at `index`. The cover takes two columns at 3:2, and the rows below it are square. */
export function getCellLayout(index: number, gridWidth: number): CellLayout {
  'worklet';
  const columnWidth = (gridWidth - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT;
  const coverWidth = 2 * columnWidth + GAP;
  const firstRowHeight = coverWidth / THUMBNAIL_ASPECT_RATIO;
  if (index === 0) return { left: 0, top: 0, width: coverWidth, height: firstRowHeight };

  const rowIndex = Math.floor((index + 1) / COLUMN_COUNT);
  const left = ((index + 1) % COLUMN_COUNT) * (columnWidth + GAP);
  if (rowIndex === 0) return { left, top: 0, width: columnWidth, height: firstRowHeight };
  const top = firstRowHeight + GAP + (rowIndex - 1) * (columnWidth + GAP);
  return { left, top, width: columnWidth, height: columnWidth };
}

/** Returns the index of the cell that contains the point, or -1. */
export function findCellIndex(x: number, y: number, cellCount: number, gridWidth: number): number {
  'worklet';
  for (let index = 0; index < cellCount; index++) {
    const { left, top, width, height } = getCellLayout(index, gridWidth);
    if (x >= left && x <= left + width && y >= top && y <= top + height) return index;
  }
  return -1;
}
