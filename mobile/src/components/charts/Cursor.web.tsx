import type { CSSProperties, ReactElement } from 'react';
import { fonts, space, typography, useColors } from '../../theme';
import { CAPTION, HALO, type PlacedCursor, RING_RADIUS } from './geometry/cursor';

const LAYER: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' };
const DRAWING: CSSProperties = { flex: 'none', height: 1, overflow: 'visible' };
const BOX: CSSProperties = { maxWidth: '100%', marginTop: CAPTION.top - 1, display: 'flex', justifyContent: 'center' };
const LABEL: CSSProperties = {
  padding: `0 ${space.sm}px`,
  borderRadius: CAPTION.radius,
  font: `${typography.micro.fontSize}px/${CAPTION.height}px ${fonts.semibold}`,
  fontVariantNumeric: 'tabular-nums',
};

/**
 * The cursor as plain shapes in one still layer. A part that moved by a transform, or had its own position, opacity,
 * clip or solid background, would make the browser sort the whole page into layers again in every frame.
 */
export function Cursor({ cursor, caption }: { cursor: PlacedCursor; caption: string }): ReactElement {
  const { amber, card, chartLine, inputBorder, muted, text } = useColors();
  const { x, y, clearance, hasDot, ringY, rules, captionBox } = cursor;
  return (
    <div aria-hidden style={LAYER}>
      <svg fill="none" style={DRAWING}>
        <path d={rules.map(({ top, height }) => `M${x} ${top}v${height}`).join('')} stroke={inputBorder} />
        {ringY !== null && <circle cx={x} cy={ringY} r={RING_RADIUS - 0.75} fill={card} stroke={muted} strokeWidth={1.5} />}
        <circle cx={x} cy={y} r={clearance + HALO.width / 2} stroke={amber} strokeWidth={HALO.width} strokeOpacity={HALO.opacity} />
        {hasDot && <circle cx={x} cy={y} r={clearance - 1} fill={chartLine} stroke={card} strokeWidth={2} />}
      </svg>
      <div style={{ ...BOX, ...captionBox }}>
        <div style={{ ...LABEL, color: card, boxShadow: `inset 0 0 0 ${2 * CAPTION.height}px ${text}` }}>{caption}</div>
      </div>
    </div>
  );
}
