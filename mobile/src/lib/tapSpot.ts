export interface Spot {
  pageX: number;
  pageY: number;
}

/** Longer than a slow double tap, and shorter than it takes to read what has appeared. */
export const HOLD_MS = 1000;
/** How far a finger strays between two taps. */
export const SPOT_RADIUS = 24;

export const isOnSpot = (spot: Spot, { pageX, pageY }: Spot): boolean =>
  Math.hypot(pageX - spot.pageX, pageY - spot.pageY) <= SPOT_RADIUS;
