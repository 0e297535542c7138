import { LABEL_CHARACTER_WIDTH } from '@shared/charts/date-axis';
import type { ChartLayout } from './layout';
import type { ChartPoint } from './outline';

export const CAPTION = { height: 21, radius: 6, padding: 8 };
export const DOT_RADIUS = 5.5;
export const RING_RADIUS = 4.5;
const MARK_RADIUS = 9;
const CAPTION_CHARACTER_WIDTH = 6.2;
const LABEL_CLEARANCE = 3;

interface Stretch {
  left: number;
  width: number;
}

export interface PlacedCursor {
  x: number;
  /** The main line's point. Null on a marked day, so that the mark shows, and where the line is unknown. */
  dotY: number | null;
  /** Where the base line is ringed, unless that is under the dot. */
  ringY: number | null;
  /** The upright line, above and below the dot. */
  rules: { top: number; height: number }[];
  /** The day's label, on the date axis. */
  caption: Stretch & { top: number };
  /** The part of the axis to blank, so that no date is left half hidden by the caption. */
  cover: Stretch;
}

function coverFor({ left, width }: Stretch, { dateTicks }: ChartLayout): Stretch {
  const touched = dateTicks.flatMap(({ x, label, anchor }) => {
    const size = label.length * LABEL_CHARACTER_WIDTH;
    const from = x - size * { start: 0, middle: 0.5, end: 1 }[anchor] - LABEL_CLEARANCE;
    const to = from + size + 2 * LABEL_CLEARANCE;
    return to > left && from < left + width ? [from, to] : [];
  });
  const start = Math.min(left, ...touched);
  return { left: start, width: Math.max(left + width, ...touched) - start };
}

export function placeCursor(
  layout: ChartLayout,
  { x, point, isOnMark }: { x: number; point: ChartPoint; isOnMark: boolean },
  caption: string,
): PlacedCursor {
  const { scale, plotBottom } = layout;
  const baseY = scale.y(point.base ?? point.line);
  const y = point.isUnknown ? baseY : scale.y(point.line);
  const clearance = isOnMark ? MARK_RADIUS : 0;
  const between = (top: number, bottom: number): PlacedCursor['rules'][0] => ({
    top,
    height: Math.max(0, bottom - top),
  });
  const width = Math.min(caption.length * CAPTION_CHARACTER_WIDTH + 2 * CAPTION.padding, layout.width);
  const label = { left: Math.min(Math.max(0, x - width / 2), layout.width - width), width };
  const top = layout.height - CAPTION.height;
  return {
    x,
    dotY: isOnMark || point.isUnknown ? null : y,
    ringY: Math.abs(baseY - y) > Math.max(clearance, DOT_RADIUS) ? baseY : null,
    rules: [between(0, y - clearance), between(y + clearance, Math.max(top, plotBottom))],
    caption: { ...label, top },
    cover: coverFor(label, layout),
  };
}
