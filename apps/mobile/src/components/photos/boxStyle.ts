import type { Box } from '@carspotting/domain/photoEdits';
import type { ViewStyle } from 'react-native';

/** Positions a view at `box`, in fractions of its parent. */
export function buildBoxStyle({ x, y, w, h }: Box): ViewStyle {
  return { position: 'absolute', left: `${x * 100}%`, top: `${y * 100}%`, width: `${w * 100}%`, height: `${h * 100}%` };
}
