import type { ChartLayout } from './layout';
import type { ChartPoint } from './outline';

export const CAPTION = { height: 21, top: 4, radius: 6 };
export const HALO = { width: 4.5, opacity: 0.22 };
export const RING_RADIUS = 4.5;
const DOT_RADIUS = 5.5;
const MARK_RADIUS = 9;

export interface PlacedCursor {
  x: number;
  y: number;
  /** The radius that the rule and the halo leave clear around the main line's point. */
  clearance: number;
  hasDot: boolean;
  /** Where the base line is ringed, unless that is under the dot. */
  ringY: number | null;
  /** The upright line, above and below the dot. */
  rules: { top: number; height: number }[];
  chartWidth: number;
}

/** On a marked day the dot is left out, so that the mark shows. */
export function placeCursor(layout: ChartLayout, x: number, point: ChartPoint, isOnMark: boolean): PlacedCursor {
  const { scale, width, plotBottom } = layout;
  const baseY = scale.y(point.base ?? point.line);
  const y = point.isUnknown ? baseY : scale.y(point.line);
  const clearance = isOnMark ? MARK_RADIUS : DOT_RADIUS;
  const between = (top: number, bottom: number): PlacedCursor['rules'][0] => ({
    top,
    height: Math.max(0, bottom - top),
  });
  return {
    x,
    y,
    clearance,
    hasDot: !isOnMark && !point.isUnknown,
    ringY: Math.abs(baseY - y) > clearance ? baseY : null,
    rules: [between(CAPTION.height, y - clearance), between(y + clearance, plotBottom)],
    chartWidth: width,
  };
}
