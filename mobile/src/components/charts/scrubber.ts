/** Which day of a chart is being read. It lives outside React, so that a move reaches only the cursor. */
import type { ReactNode } from 'react';
import { createSignal, type Signal } from '../../lib/signal';
import { space } from '../../theme';
import { type ChartData, describeReading, PARTS, type Reading } from './data';
import { placeCursor, type PlacedCursor } from './geometry/cursor';
import { type ChartLayout, snapIndex } from './geometry/layout';
import { placeMarks } from './geometry/marks';

export const FINGER_REACH = 6;
export const MOUSE_REACH = 3;
export const MOST_FONT_SCALE = 1.3;
const FIGURE_CHARACTER_WIDTH = 8;

export interface Scrubber {
  data: ChartData;
  layout: ChartLayout;
  lastIndex: number;
  /** A long step: Page Up and Page Down, or a screen reader's swipe. */
  stride: number;
  /** Null at rest. */
  index: Signal<number | null>;
  /** Takes an index out of range as the nearer end. */
  moveTo: (index: number) => void;
  /** `reach` is how far off the pointer may be from a mark that it aims at. */
  pointAt: (x: number, reach: number) => void;
  rest: () => void;
  show: (index: number) => { reading: Reading; cursor: PlacedCursor };
  /** The day in words, to the paisa. */
  describe: (index: number) => string;
}

export interface ScrubSurfaceProps {
  scrubber: Scrubber;
  height: number;
  children: ReactNode;
}

export interface CursorProps {
  scrubber: Scrubber;
  legendHeight: number;
}

function longestFigure({ points, read }: ChartData): number {
  const peak = Math.max(...points.map(({ line }) => line));
  const readings = [points.findIndex(({ line }) => line === peak), points.length - 1].map((at) => read(at, 'whole'));
  return Math.max(...readings.flatMap((reading) => PARTS.map((part) => reading[part].length)));
}

export function createScrubber(data: ChartData, layout: ChartLayout, textScale: number): Scrubber {
  const lastIndex = data.points.length - 1;
  const index = createSignal<number | null>(null);
  const discs = placeMarks(data.marks, layout).filter(({ isLarge }) => isLarge);
  const magnets = layout.xs.flatMap((x, at) => (discs.some((disc) => disc.x === x) ? at : []));
  const fits = longestFigure(data) * FIGURE_CHARACTER_WIDTH * textScale + space.xs <= layout.width / PARTS.length;

  function moveTo(target: number): void {
    const next = Math.min(Math.max(target, 0), lastIndex);
    if (next !== index.get()) index.set(next);
  }

  return {
    data,
    layout,
    lastIndex,
    stride: Math.max(1, Math.round(lastIndex / 12)),
    index,
    moveTo,
    pointAt: (x, reach) => moveTo(snapIndex(layout.xs, magnets, x, reach)),
    rest: () => index.set(null),
    show(at) {
      const reading = data.read(at, fits ? 'whole' : 'short');
      const spot = { x: layout.xs[at]!, point: data.points[at]!, isOnMark: magnets.includes(at) };
      return { reading, cursor: placeCursor(layout, spot, reading.caption) };
    },
    describe: (at) => describeReading(data, data.read(at, 'rupees')),
  };
}
