import type { Paper } from './paper';
import { lineHeightOf, PAGE, type TextStyle, TYPE } from './style';

interface TextCell extends Partial<TextStyle> {
  text: string;
  /** A small grey tag after the text, such as a fund's plan. */
  tag?: string | null;
}
/** Draws itself, given its column and the middle of its row. */
type DrawnCell = (x: number, middle: number, width: number) => void;
export type Cell = string | TextCell | DrawnCell;

export interface Column<Item> {
  title: string;
  cell(item: Item): Cell;
  total?: Cell;
  /** One column takes the room that the others leave. They are as wide as their text, up to `widest`, and then wrap. */
  grows?: boolean;
  widest?: number;
  align?: 'right';
}

interface Table<Item> {
  title: string;
  aside?: string;
  columns: (Column<NoInfer<Item>> | false)[];
  items: readonly Item[];
}

interface LaidCell {
  lines: number;
  draw(top: number): void;
}

const GAP = 17;
const PADDING = 5.5;
/** A table of no more rows than this stays on one page, and a longer one starts with at least three. */
const SHORT_TABLE = 6;
const LINE = lineHeightOf(TYPE.cell);
const TITLES_HEIGHT = 17;
const TAG = { ...TYPE.small, weight: 'medium' } as const;
const TAG_PADDING = 4;

const toTextCell = (cell: string | TextCell): TextCell & TextStyle => ({
  ...TYPE.cell,
  ...(typeof cell === 'string' ? { text: cell } : cell),
});

function layCell(paper: Paper, cell: Cell, x: number, width: number, align: 'left' | 'right'): LaidCell {
  if (typeof cell === 'function') return { lines: 1, draw: (top) => cell(x, top + LINE / 2, width) };
  const { text, tag, ...style } = toTextCell(cell);
  const lines = paper.wrap(text, width, style);
  const tagWidth = tag ? paper.measure(tag, TAG) + 2 * TAG_PADDING : 0;
  if (tag && paper.measure(lines.at(-1)!, style) + 5 + tagWidth > width) lines.push('');
  return {
    lines: lines.length,
    draw(top) {
      const ends = lines.map((line, index) =>
        paper.write(line, align === 'right' ? x + width : x, top + index * LINE + 9, style, align),
      );
      if (!tag) return;
      const [left, y] = [lines.at(-1) ? ends.at(-1)! + 5 : x, top + (lines.length - 1) * LINE];
      paper.bar(left, y + 0.3, tagWidth, 11.4, 'well', 3);
      paper.write(tag, left + TAG_PADDING, y + 8.5, TAG);
    },
  };
}

function measureColumns<Item>(paper: Paper, columns: Column<Item>[], rows: Cell[][]): number[] {
  const widthOf = (cell: Cell): number =>
    typeof cell === 'function' ? 0 : paper.measure(toTextCell(cell).text, toTextCell(cell));
  const widths = columns.map(({ title, grows, widest = Infinity }, index) =>
    grows
      ? 0
      : Math.min(widest, Math.max(paper.measure(title, TYPE.label), ...rows.map((row) => widthOf(row[index]!)))),
  );
  const left = widths.reduce((room, width) => room - width - GAP, PAGE.width + GAP);
  return columns.map(({ grows }, index) => (grows ? left : widths[index]!));
}

/** Runs over as many pages as it needs, with its titles on each. A row is never split, and a total never stands alone. */
export function drawTable<Item>(paper: Paper, table: Table<Item>): void {
  const { title, aside, items } = table;
  if (items.length === 0) return;
  const columns = table.columns.filter((column) => column !== false);
  const hasTotal = columns.some(({ total }) => total);
  const embolden = (cell: Cell): Cell => (typeof cell === 'function' ? cell : { ...toTextCell(cell), weight: 'bold' });
  const cells = items.map((item) => columns.map(({ cell }) => cell(item)));
  if (hasTotal) cells.push(columns.map(({ total = '' }) => embolden(total)));

  const widths = measureColumns(paper, columns, cells);
  const lefts = widths.map((_, index) => widths.slice(0, index).reduce((x, width) => x + width + GAP, PAGE.left));
  const layRow = (row: Cell[]): LaidCell[] =>
    row.map((cell, index) => layCell(paper, cell, lefts[index]!, widths[index]!, columns[index]!.align ?? 'left'));
  const rows = cells.map(layRow);
  const heights = rows.map((row) => Math.max(...row.map(({ lines }) => lines)) * LINE + 2 * PADDING);
  const roomFor = (index: number): number =>
    heights[index]! + (hasTotal && index === rows.length - 2 ? heights.at(-1)! : 0);

  function drawTitles(heading: string, height: number): void {
    paper.startSection(heading, TITLES_HEIGHT + height, aside);
    for (const { draw } of layRow(columns.map((column) => ({ ...TYPE.label, text: column.title })))) draw(paper.y);
    paper.y += TITLES_HEIGHT;
  }

  drawTitles(
    title,
    heights.slice(0, rows.length > SHORT_TABLE ? 3 : undefined).reduce((total, height) => total + height),
  );
  rows.forEach((row, index) => {
    if (paper.makeRoom(roomFor(index))) drawTitles(`${title}, continued`, 0);
    paper.rule(paper.y, hasTotal && index === rows.length - 1 ? 'grey' : 'hairline');
    for (const { draw } of row) draw(paper.y + PADDING);
    paper.y += heights[index]!;
  });
  paper.y -= PADDING;
}
