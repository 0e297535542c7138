import type { CSSProperties, KeyboardEvent, PointerEvent, ReactElement } from 'react';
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

  function follow({ clientX, currentTarget, pointerType }: PointerEvent): void {
    onPoint(clientX - currentTarget.getBoundingClientRect().left, pointerType === 'mouse' ? MOUSE_REACH : FINGER_REACH);
  }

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
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={index}
      aria-valuetext={valueText}
      style={SURFACE}
      onPointerMove={follow}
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
