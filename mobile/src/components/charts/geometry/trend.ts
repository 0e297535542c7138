interface TrendPoint {
  x: number;
  y: number;
}

/** Spreads values evenly across a box, `inset` from its edges. A flat or single value lies across the middle. */
export function trendPoints(values: readonly number[], width: number, height: number, inset: number): TrendPoint[] {
  const drawn = values.length === 1 ? [...values, ...values] : values;
  const low = Math.min(...drawn);
  const high = Math.max(...drawn);
  // Small moves stay small, so that a liquid fund doesn't look as lively as an equity fund.
  const spread = Math.max(high - low, Math.abs(high) * 0.15) || 1;
  return drawn.map((value, index) => ({
    x: inset + (index / (drawn.length - 1)) * (width - 2 * inset),
    y: height / 2 - ((value - (low + high) / 2) / spread) * (height - 2 * inset),
  }));
}

export const pathThrough = (points: readonly TrendPoint[]): string =>
  points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
