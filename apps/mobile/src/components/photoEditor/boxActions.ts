import { dragBox, moveBox, scaleBox, type BoxConstraints } from '@carspotting/domain/cropGeometry';
import type { Box } from '@carspotting/domain/photoEdits';

const MOVE_STEP = 0.05;
const SCALE_STEP = 1.2;

/** The screen reader's equivalents of dragging and pinching a box. */
export const BOX_ACTIONS = [
  { name: 'moveLeft', label: 'Move left' },
  { name: 'moveRight', label: 'Move right' },
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'enlarge', label: 'Make larger' },
  { name: 'shrink', label: 'Make smaller' },
];

export const FREE_BOX_ACTIONS = [
  ...BOX_ACTIONS,
  { name: 'widen', label: 'Make wider' },
  { name: 'narrow', label: 'Make narrower' },
];

export function applyBoxAction(box: Box, actionName: string, constraints: BoxConstraints): Box {
  switch (actionName) {
    case 'moveLeft':
      return moveBox(box, -MOVE_STEP, 0, constraints.bounds);
    case 'moveRight':
      return moveBox(box, MOVE_STEP, 0, constraints.bounds);
    case 'moveUp':
      return moveBox(box, 0, -MOVE_STEP, constraints.bounds);
    case 'moveDown':
      return moveBox(box, 0, MOVE_STEP, constraints.bounds);
    case 'enlarge':
      return scaleBox(box, SCALE_STEP, constraints);
    case 'shrink':
      return scaleBox(box, 1 / SCALE_STEP, constraints);
    case 'widen':
      return dragBox(box, { horizontal: 1, vertical: 0 }, MOVE_STEP, 0, constraints);
    case 'narrow':
      return dragBox(box, { horizontal: 1, vertical: 0 }, -MOVE_STEP, 0, constraints);
    default:
      return box;
  }
}

export function describeBox({ x, y, w, h }: Box): string {
  const [left, top, width, height] = [x, y, w, h].map((fraction) => Math.round(fraction * 100));
  return `${width}% wide, ${height}% high, ${left}% from the left, ${top}% from the top`;
}
