import { type CSSProperties, type KeyboardEvent, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { radius } from '../../theme';
import { FINGER_REACH, MOUSE_REACH, type ScrubSurfaceProps, strideOf } from './scrub';

// The browser keeps vertical drags for scrolling, and cancels the pointer when it takes one.
const SURFACE: CSSProperties = {
  position: 'relative',
  touchAction: 'pan-y pinch-zoom',
  userSelect: 'none',
  cursor: 'crosshair',
  borderRadius: radius.control,
  outlineOffset: 4,
};

export function ScrubSurface(props: ScrubSurfaceProps): ReactElement {
  const { children, height, label, valueText, index, lastIndex, onPoint, onIndex } = props;
  const rest = (): void => onIndex(lastIndex);

  const surface = useRef<HTMLDivElement>(null);

  function follow({ clientX, pointerType }: Pick<PointerEvent, 'clientX' | 'pointerType'>): void {
    const left = surface.current?.getBoundingClientRect().left ?? 0;
    onPoint(clientX - left, pointerType === 'mouse' ? MOUSE_REACH : FINGER_REACH);
  }

  // Moves are taken at the window, since React and react-native-web would each walk the whole tree for every one.
  const takeMove = useEffectEvent((event: Event) => {
    if (!surface.current?.contains(event.target as Node)) return;
    event.stopPropagation();
    if (event instanceof PointerEvent) follow(event);
  });
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: true, signal: listening.signal };
    for (const type of ['pointermove', 'touchmove']) window.addEventListener(type, (event) => takeMove(event), options);
    return () => listening.abort();
  }, []);

  function step(event: KeyboardEvent): void {
    const stride = strideOf(lastIndex);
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
    onIndex(target);
  }

  return (
    <div
      ref={surface}
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={index}
      aria-valuetext={valueText}
      style={SURFACE}
      onPointerUp={follow}
      onPointerCancel={rest}
      onPointerLeave={({ pointerType }) => pointerType === 'mouse' && rest()}
      onKeyDown={step}
    >
      {/* A fixed size and a layer of its own keep each move's layout and painting from spreading to the page. */}
      <div style={{ height, contain: 'size layout', willChange: 'transform' }}>{children}</div>
    </div>
  );
}
