import type { ChartMark } from '@shared/contracts/portfolio';
import { toDayNumber } from '@shared/dates';
import type { ChartLayout } from './layout';
import type { ChartPoint } from './outline';

export type MarkKind = ChartMark['kind'];
export type Mark = ChartPoint & { kind: MarkKind };

export interface PlacedMark {
  kind: MarkKind;
  x: number;
  y: number;
  /** A disc with its sign, where there is room for one; otherwise a dot. */
  isLarge: boolean;
}

const ROOM_FOR_DISC = 18;
const ROOM_FOR_DOT = 6;

/** Instalments sit on the base line, which they raise; buys and sales on the main one. Dots that would merge are left out. */
export function placeMarks(marks: readonly Mark[], { scale }: Pick<ChartLayout, 'scale'>): PlacedMark[] {
  return (['sip', 'buy', 'sell'] as const).flatMap((kind) => {
    const spots = marks
      .filter((mark) => mark.kind === kind)
      .map(({ date, line, base, isUnknown }) => ({
        x: scale.x(toDayNumber(date)),
        y: scale.y(kind === 'sip' || isUnknown ? (base ?? line) : line),
      }));
    let freeFrom = -Infinity;
    return spots.flatMap(({ x, y }, index) => {
      if (x < freeFrom) return [];
      freeFrom = x + ROOM_FOR_DOT;
      const room = Math.min(x - (spots[index - 1]?.x ?? -Infinity), (spots[index + 1]?.x ?? Infinity) - x);
      return { kind, x, y, isLarge: kind !== 'sip' && room >= ROOM_FOR_DISC };
    });
  });
}
