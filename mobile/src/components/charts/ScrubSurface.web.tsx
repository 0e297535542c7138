import { type CSSProperties, type KeyboardEvent, type ReactElement, useLayoutEffect, useRef } from 'react';
import { radius } from '../../theme';
import { FINGER_REACH, MOUSE_REACH, type ScrubSurfaceProps } from './scrubber';

// The browser keeps vertical drags for scrolling, and cancels the pointer when it takes one.
const SURFACE: CSSProperties = {
  position: 'relative',
  touchAction: 'pan-y pinch-zoom',
  userSelect: 'none',
  cursor: 'crosshair',
  borderRadius: radius.control,
  outlineOffset: 4,
};

export function ScrubSurface({ scrubber, height, children }: ScrubSurfaceProps): ReactElement {
  const { lastIndex, stride, rest } = scrubber;
  const surface = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const element = surface.current!;
    function announce(): void {
      const index = scrubber.index.get() ?? scrubber.lastIndex;
      element.setAttribute('aria-valuenow', String(index));
      element.setAttribute('aria-valuetext', scrubber.describe(index));
    }
    announce();
    return scrubber.index.subscribe(announce);
  }, [scrubber]);

  // Moves are taken at the window, since React and react-native-web would each walk the whole tree for every one.
  useLayoutEffect(() => {
    const element = surface.current!;
    function follow(event: Event): void {
      if (!element.contains(event.target as Node)) return;
      if (event.type !== 'pointerdown') event.stopPropagation();
      if (!(event instanceof PointerEvent)) return;
      const reach = event.pointerType === 'mouse' ? MOUSE_REACH : FINGER_REACH;
      scrubber.pointAt(event.clientX - element.getBoundingClientRect().left, reach);
    }
    const listening = new AbortController();
    const options = { capture: true, passive: true, signal: listening.signal };
    for (const type of ['pointerdown', 'pointermove', 'touchmove']) window.addEventListener(type, follow, options);
    return () => listening.abort();
  }, [scrubber]);

  function step(event: KeyboardEvent): void {
    const index = scrubber.index.get() ?? lastIndex;
    const target = {
      ArrowLeft: index - 1,
      ArrowDown: index - 1,
      ArrowRight: index + 1,
      ArrowUp: index + 1,
      PageDown: index - stride,
      PageUp: index + stride,
      Home: 0,
      End: lastIndex,
    }[event.key];
    if (target === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    scrubber.moveTo(target);
  }

  return (
    <div
      ref={surface}
      role="slider"
      tabIndex={0}
      aria-label={scrubber.data.summary}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      style={SURFACE}
      onPointerLeave={rest}
      onBlur={rest}
      onKeyDown={step}
    >
      {/* A fixed size and a layer of its own keep each move's layout and painting from spreading to the page. */}
      <div style={{ height, contain: 'size layout', willChange: 'transform' }}>{children}</div>
    </div>
  );
}
