import { useTextScaledWidth } from '../../ui/useTextScaledWidth';

/** Below this text-scaled width, a model name beside its photo would break inside a word. */
const MIN_WIDE_TILE_WIDTH = 320;

export function useCanFitWideTile(): boolean {
  return useTextScaledWidth() >= MIN_WIDE_TILE_WIDTH;
}
