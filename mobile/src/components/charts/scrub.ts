import type { ReactNode } from 'react';

export interface ScrubSurfaceProps {
  children: ReactNode;
  /** The children's height at the default text size. */
  height: number;
  /** The chart in words. */
  label: string;
  /** The day under the cursor in words. */
  valueText: string;
  index: number;
  lastIndex: number;
  /** `reach` is how far off the pointer may be from a mark that it aims at. */
  onPoint: (x: number, reach: number) => void;
  /** The index may be out of range, so the receiver clamps it. */
  onIndex: (index: number) => void;
}

export const FINGER_REACH = 6;
export const MOUSE_REACH = 3;

/** A long step: Page Up and Page Down, or a screen reader's swipe. */
export const strideOf = (lastIndex: number): number => Math.max(1, Math.round(lastIndex / 12));
