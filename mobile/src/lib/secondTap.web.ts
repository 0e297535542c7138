/** In a browser, a clear shield lies over the spot of a tap. It keeps a second one from fields and links too. */
import type { GestureResponderEvent } from 'react-native';
import { HOLD_MS, isOnSpot, type Spot, SPOT_RADIUS } from './tapSpot';

const shield = document.createElement('div');
shield.style.cssText = `position: fixed; z-index: 2147483647; padding: ${SPOT_RADIUS}px; margin: -${SPOT_RADIUS}px;
  border-radius: 50%; cursor: pointer; -webkit-tap-highlight-color: transparent`;
// The focus stays in the field that a sheet has just opened with.
shield.addEventListener('mousedown', (event) => event.preventDefault());

let lastTap: Spot | undefined;
let lastKeyPress: { target: EventTarget | null; at: number } | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

function releaseSpot(): void {
  lastTap = undefined;
  shield.remove();
}

// Moving away, scrolling or pressing another key shows that the next press is meant.
addEventListener('pointerdown', ({ target }) => target !== shield && releaseSpot(), true);
// Not passive, so that the browser picks what to scroll only once the shield has gone.
shield.addEventListener('wheel', releaseSpot, { passive: false });
addEventListener(
  'pointermove',
  (event) => event.pointerType === 'mouse' && lastTap && !isOnSpot(lastTap, event) && releaseSpot(),
  true,
);
addEventListener(
  'keydown',
  (event) => {
    if (event.key !== 'Enter' && event.key !== ' ') lastKeyPress = undefined;
    // A key that is held down would press a button again and again.
    else if (event.repeat && event.target instanceof HTMLButtonElement) event.preventDefault();
  },
  true,
);

/** A button keeps the focus while it turns from Start into Done, so it takes one key press at a time. */
function acceptKeyPress(target: EventTarget | null): boolean {
  if (lastKeyPress?.target === target && performance.now() < lastKeyPress.at + HOLD_MS) return false;
  lastKeyPress = target instanceof HTMLButtonElement ? { target, at: performance.now() } : undefined;
  return true;
}

export function acceptPress(event: GestureResponderEvent | undefined, isRepeatable: boolean): boolean {
  const click: unknown = event?.nativeEvent;
  if (isRepeatable || !(click instanceof MouseEvent)) return true;
  if (click.detail === 0) return acceptKeyPress(click.target);
  lastTap = { pageX: click.pageX, pageY: click.pageY };
  holdLastTap();
  return true;
}

export function holdLastTap(): void {
  if (!lastTap) return;
  shield.style.left = `${lastTap.pageX - scrollX}px`;
  shield.style.top = `${lastTap.pageY - scrollY}px`;
  if (!shield.isConnected) document.body.append(shield);
  clearTimeout(timer);
  timer = setTimeout(() => shield.remove(), HOLD_MS);
}
