import type { ReactNode } from 'react';
import { ScrollingRow } from '../../ui/ScrollingRow';

const PANEL_PADDING = 14;

/** A row of `Chip`s that scrolls to the edges of its panel. */
export function ChipRow({ children }: { children: ReactNode }) {
  return <ScrollingRow parentPadding={PANEL_PADDING}>{children}</ScrollingRow>;
}
