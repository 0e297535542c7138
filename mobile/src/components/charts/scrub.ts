import type { ReactNode } from 'react';

export interface ScrubSurfaceProps {
  children: ReactNode;
  /** Of the children, at the usual text size. */
  height: number;
  /** The chart in words. */
  label: string;
  /** The day under the cursor in words. */
  valueText: string;
  index: number;
  lastIndex: number;
  /** `reach` is how far off the pointer may be from a mark that it aims at. */
  onPoint: (x: number, reach: number) => void;
  /** May be past either end. */
  onIndex: (index: number) => void;
}

export const FINGER_REACH = 6;
export const MOUSE_REACH = 3;

/** A long step: Page Up and Page Down, or a screen reader's swipe. */
export const strideOf = (lastIndex: number): number => Math.max(1, Math.round(lastIndex / 12));
