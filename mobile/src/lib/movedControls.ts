/**
 * A refresh that nobody asked for can put one control where another was, just as that one is being tapped. Such a
 * control takes no tap for a moment. One that stayed where it was, or moved into empty space, is never held up.
 */
import type { View } from 'react-native';
import { HOLD_MS } from './tapSpot';

interface Place {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A shift of this much leaves a tap on the control that it was meant for. */
const SLACK = 8;

const controls = new Set<View>();
const heldUntil = new WeakMap<View, number>();
let noted: { places: Map<View, Place>; until: number } | undefined;

/** Gives the function that forgets it. */
export function trackControl(control: View): () => void {
  controls.add(control);
  return () => void controls.delete(control);
}

function measureControls(): Map<View, Place> {
  const places = new Map<View, Place>();
  for (const control of controls) {
    const place: Place | undefined = control.getBoundingClientRect?.();
    if (place?.width) places.set(control, place);
  }
  return places;
}

const isSamePlace = (a: Place, b: Place): boolean => Math.abs(a.x - b.x) <= SLACK && Math.abs(a.y - b.y) <= SLACK;

const overlap = (a: Place, b: Place): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** Call it when a background refresh has arrived, and before it is drawn. */
export function noteControlPlaces(): void {
  noted = { places: measureControls(), until: performance.now() + HOLD_MS };
}

/** Call it on a press. What appears after that, such as a sheet, was asked for, and is not the refresh's doing. */
export function forgetControlPlaces(): void {
  noted = undefined;
}

/** Call it once new data is drawn. */
export function holdMovedControls(): void {
  if (!noted || performance.now() > noted.until) return;
  const [before, after] = [noted.places, measureControls()];
  const hasStayed = (control: View): boolean => {
    const [was, is] = [before.get(control), after.get(control)];
    return was !== undefined && is !== undefined && isSamePlace(was, is);
  };
  const vacated = [...before].filter(([control]) => !hasStayed(control));
  for (const [control, place] of after) {
    if (!hasStayed(control) && vacated.some(([other, was]) => other !== control && overlap(was, place))) {
      heldUntil.set(control, performance.now() + HOLD_MS);
    }
  }
  noted.places = after;
}

export const hasJustMoved = (control: View | null): boolean =>
  control !== null && performance.now() < (heldUntil.get(control) ?? 0);
