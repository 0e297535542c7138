import { type IsoDate, toDayNumber } from '@shared/dates';

/** One day of a chart: the main line, and the line that it is measured against. Floats, for drawing only. */
export interface ChartPoint {
  date: IsoDate;
  line: number;
  base: number | null;
  /** The main line has no true figure for the day, and is not drawn. */
  isUnknown?: boolean;
}

/**
 * How the base line moves. `flows` steps, and carries the main line with it, as a deposit does. `steps` steps alone,
 * as an average cost does. `drifts` moves a little every day.
 */
export type BaseMotion = 'flows' | 'steps' | 'drifts';

export interface Vertex {
  day: number;
  line: number;
  base: number | null;
  isUnknown?: boolean;
}

/** Where the two lines meet between two vertices, if they change places there. */
function crossing(from: Vertex, to: Vertex): Vertex[] {
  if (from.base === null || to.base === null) return [];
  const before = from.line - from.base;
  const after = to.line - to.base;
  if (before * after >= 0) return [];
  const part = before / (before - after);
  const level = from.line + (to.line - from.line) * part;
  return [{ day: from.day + (to.day - from.day) * part, line: level, base: level }];
}

/** The moment before a day's step. Without it a deposit would slope in from the last point and look like gain. */
function beforeStep(previous: Vertex, next: Vertex, motion: BaseMotion): Vertex[] {
  if (motion === 'drifts' || previous.base === null || previous.base === next.base) return [];
  const flow = motion === 'flows' && next.base !== null ? next.base - previous.base : 0;
  return [{ day: next.day, line: Math.max(0, next.line - flow), base: previous.base }];
}

/** The vertices of both lines, split where they cross, so that each shaded area is all gain or all loss. */
export function outline(points: readonly ChartPoint[], motion: BaseMotion): Vertex[] {
  const vertices: Vertex[] = [];
  for (const { date, ...levels } of points) {
    const next = { day: toDayNumber(date), ...levels };
    const previous = vertices.at(-1);
    const steps = previous ? beforeStep(previous, next, motion) : [];
    if (previous?.isUnknown || next.isUnknown) {
      vertices.push(...steps.map((step) => ({ ...step, isUnknown: true })), next);
      continue;
    }
    for (const vertex of [...steps, next]) {
      vertices.push(...crossing(vertices.at(-1) ?? vertex, vertex), vertex);
    }
  }
  return vertices;
}
