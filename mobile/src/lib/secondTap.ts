/**
 * The second tap of a double tap lands on whatever the first one brought there: a confirmation, the next card, another
 * button. So the spot of a tap takes no other for a moment. A tap anywhere else is never held up.
 */
import type { GestureResponderEvent } from 'react-native';
import { HOLD_MS, isOnSpot, type Spot } from './tapSpot';

let held: { spot: Spot; until: number } | undefined;

/** Whether a press counts. One that does holds its spot, unless the control is harmless to repeat. */
export function acceptPress(event: GestureResponderEvent | undefined, isRepeatable: boolean): boolean {
  // A screen reader's or a keyboard's press has no place.
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX === undefined || pageY === undefined) return true;
  const spot = { pageX, pageY };
  if (held && performance.now() < held.until && isOnSpot(held.spot, spot)) return false;
  held = isRepeatable ? undefined : { spot, until: performance.now() + HOLD_MS };
  return true;
}

/** Holds the last tap's spot afresh, since a slow response moves things long after the tap. */
export function holdLastTap(): void {
  held &&= { ...held, until: performance.now() + HOLD_MS };
}
