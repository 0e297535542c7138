import type { CSSProperties, ReactElement } from 'react';
import { fonts, space, typography, useColors } from '../../theme';
import { CAPTION, HALO, type PlacedCursor, RING_RADIUS } from './geometry/cursor';

const FONT = `${typography.micro.fontSize}px ${fonts.semibold}`;
const LAYER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'visible',
  pointerEvents: 'none',
  font: FONT,
  fontVariantNumeric: 'tabular-nums',
};

const ruler = document.createElement('canvas').getContext('2d')!;
ruler.font = FONT;

/** A canvas has no tabular digits, and a zero is as wide as one. */
const measureText = (text: string): number => ruler.measureText(text.replace(/\d/g, '0')).width;

/**
 * The cursor as shapes in one still drawing. A box that moves or changes size makes the browser sort the whole page
 * into layers again, which costs a quarter of each frame.
 */
export function Cursor({ cursor, caption }: { cursor: PlacedCursor; caption: string }): ReactElement {
  const { amber, card, chartLine, inputBorder, muted, text } = useColors();
  const { x, y, clearance, hasDot, ringY, rules, chartWidth } = cursor;
  const width = Math.min(measureText(caption) + 2 * space.sm, chartWidth);
  const left = Math.min(Math.max(0, x - width / 2), chartWidth - width);
  return (
    <svg aria-hidden width="100%" height="100%" fill="none" style={LAYER}>
      <path d={rules.map(({ top, height }) => `M${x} ${top}v${height}`).join('')} stroke={inputBorder} />
      {ringY !== null && (
        <circle cx={x} cy={ringY} r={RING_RADIUS - 0.75} fill={card} stroke={muted} strokeWidth={1.5} />
      )}
      <circle
        cx={x}
        cy={y}
        r={clearance + HALO.width / 2}
        stroke={amber}
        strokeWidth={HALO.width}
        strokeOpacity={HALO.opacity}
      />
      {hasDot && <circle cx={x} cy={y} r={clearance - 1} fill={chartLine} stroke={card} strokeWidth={2} />}
      <rect x={left} y={CAPTION.top} width={width} height={CAPTION.height} rx={CAPTION.radius} fill={text} />
      <text
        x={left + width / 2}
        y={CAPTION.top + CAPTION.height / 2}
        textAnchor="middle"
        dominantBaseline="central"
        textLength={width === chartWidth ? width - 2 * space.sm : undefined}
        lengthAdjust="spacingAndGlyphs"
        fill={card}
      >
        {caption}
      </text>
    </svg>
  );
}
