import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** In a browser, the arrow keys move the focus round a set of tabs or choices. */
export function moveWithArrows(event: KeyboardEvent): void {
  const step = STEPS[event.key];
  const control = event.target as HTMLElement;
  const set = control.closest('[role=tablist], [role=radiogroup]');
  if (!step || !set || event.altKey || event.metaKey) return;
  event.preventDefault();
  const peers = [...set.querySelectorAll<HTMLElement>('[role=tab], [role=radio]')];
  peers.at((peers.indexOf(control) + step) % peers.length)?.focus();
}
