import { type CSSProperties, type ReactElement, useLayoutEffect, useRef } from 'react';
import { type Colors, fonts, typography, useColors } from '../../theme';
import { PARTS } from './data';
import { CAPTION, DOT_RADIUS, RING_RADIUS } from './geometry/cursor';
import type { CursorProps, Scrubber } from './scrubber';

const LAYER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'visible',
  pointerEvents: 'none',
  fontVariantNumeric: 'tabular-nums',
};
const NAME = { fontFamily: fonts.regular, fontSize: typography.caption.fontSize, y: 13 };
const FIGURE = { fontFamily: fonts.semibold, fontSize: typography.strong.fontSize, y: 31 };
const LABEL = { fontFamily: fonts.semibold, fontSize: typography.micro.fontSize };

type Shapes = Record<string, SVGElement>;

function update(shape: SVGElement | undefined, attributes: Record<string, string | number>, text?: string): void {
  if (!shape) return;
  for (const [name, value] of Object.entries(attributes)) {
    if (shape.getAttribute(name) !== String(value)) shape.setAttribute(name, String(value));
  }
  if (text === undefined || text === shape.textContent) return;
  if (shape.firstChild) shape.firstChild.nodeValue = text;
  else shape.append(text);
}

function draw(shapes: Shapes, scrubber: Scrubber, colors: Colors): void {
  const index = scrubber.index.get();
  const { reading, cursor } = scrubber.show(index ?? scrubber.lastIndex);
  const { x, dotY, ringY, rules, caption, cover } = cursor;
  // No figure is left in the page at rest, where "Hide amounts" would miss it.
  const shown = (text: string): string => (index === null ? '' : text);

  update(shapes.scrubbed, { display: index === null ? 'none' : 'inline' });
  update(shapes.line, {}, shown(reading.line));
  update(shapes.base, {}, shown(reading.base));
  update(shapes.gap, { fill: colors[reading.gapColor] }, shown(reading.gap));
  update(shapes.cover, { x: cover.left, width: cover.width });
  update(shapes.rule, { d: rules.map(({ top, height }) => `M${x} ${top}v${height}`).join('') });
  update(shapes.ring, { cx: x, cy: ringY ?? 0, r: ringY === null ? 0 : RING_RADIUS - 0.75 });
  update(shapes.dot, { cx: x, cy: dotY ?? 0, r: dotY === null ? 0 : DOT_RADIUS - 0.5 });
  update(shapes.pill, { x: caption.left, width: caption.width });
  update(shapes.caption, { x: caption.left + caption.width / 2 }, shown(reading.caption));
}

/**
 * The cursor and its read-out, as shapes in one still drawing that each move updates in place. A render by React, or a
 * box that moves or changes size, would each cost a quarter of a slow phone's frame.
 */
export function Cursor({ scrubber, legendHeight }: CursorProps): ReactElement {
  const colors = useColors();
  const svg = useRef<SVGSVGElement>(null);
  useLayoutEffect(() => {
    const found = [...svg.current!.querySelectorAll<SVGElement>('[data-shape]')];
    const shapes: Shapes = Object.fromEntries(found.map((shape) => [shape.dataset.shape, shape]));
    const redraw = (): void => draw(shapes, scrubber, colors);
    redraw();
    return scrubber.index.subscribe(redraw);
  }, [scrubber, colors]);

  const { card, chartLine, muted, text } = colors;
  const { width, height } = scrubber.layout;
  const columns = { line: { x: 0 }, base: { x: width * 0.36 }, gap: { x: width, textAnchor: 'end' } } as const;
  const onAxis = { y: height - CAPTION.height, height: CAPTION.height };
  const overPlot = `translate(0 ${legendHeight})`;
  return (
    <svg ref={svg} aria-hidden width="100%" height="100%" style={LAYER}>
      <g data-shape="scrubbed">
        <g data-testid="chart-readout">
          <rect width={width} height={legendHeight} fill={card} />
          {PARTS.map((part) => (
            <g key={part}>
              <text {...NAME} {...columns[part]} fill={muted}>
                {scrubber.data.names[part]}
              </text>
              <text data-shape={part} {...FIGURE} {...columns[part]} fill={text} />
            </g>
          ))}
        </g>
        <g transform={overPlot}>
          <rect data-shape="cover" {...onAxis} fill={card} />
          <path data-shape="rule" stroke={muted} />
          <circle data-shape="ring" fill={card} stroke={muted} strokeWidth={1.5} />
          <rect data-shape="pill" {...onAxis} rx={CAPTION.radius} fill={text} />
          <text data-shape="caption" {...LABEL} y={height - 6.5} textAnchor="middle" fill={card} />
        </g>
      </g>
      <circle data-shape="dot" transform={overPlot} fill={chartLine} stroke={card} strokeWidth={2} />
    </svg>
  );
}
