/** The columns of a CAS's transactions, which are known by where their titles stand. */
import { leastBy } from '@shared/collections';
import type { TextLine, Word } from '../../../../platform/tabular/pdf-text';

const FIGURE_TITLES = { amount: /^amount/i, units: /^units$/i, nav: /^(price|nav)/i, balance: /^balance$/i };
type FigureColumn = keyof typeof FIGURE_TITLES;

const TITLE_WORD = /^(date|transaction|amount|units?|price|nav|balance|\(?inr\)?)(\(inr\))?$/i;
/** The titles stand on up to four baselines, within this many points of the Date's. */
const HEADER_HEIGHT = 16;
const DATE = /^\d{1,2}-[a-z]{3}-\d{4}$/i;
const FIGURE = /^[(-]?[\d,]*\d\.\d+\)?$/;

export interface Columns {
  descriptionLeft: number;
  /** The Amount is the first of the figures. */
  figuresLeft: number;
  rightEdges: [FigureColumn, number][];
}

export interface LineCells {
  date: string;
  description: string;
  /** Where the description begins. */
  left: number;
  figures: Partial<Record<FigureColumn, string>>;
}

export const isTitleLine = ({ words }: TextLine): boolean => words.every(({ text }) => TITLE_WORD.test(text));

/** The columns of the header that `line` is part of, once all its titles are found. Old statements have no Price. */
export function readColumns(line: TextLine, page: readonly TextLine[]): Columns | null {
  const titles = page.filter((it) => Math.abs(it.y - line.y) <= HEADER_HEIGHT && isTitleLine(it));
  const find = (title: RegExp): Word | undefined =>
    titles.flatMap(({ words }) => words).find(({ text }) => title.test(text));
  const [description, amount] = [find(/^transaction$/i), find(FIGURE_TITLES.amount)];
  if (!description || !amount || !find(FIGURE_TITLES.units) || !find(FIGURE_TITLES.balance)) return null;
  const rightEdges = Object.entries(FIGURE_TITLES).flatMap(([column, title]): Columns['rightEdges'] => {
    const word = find(title);
    return word ? [[column as FigureColumn, word.right]] : [];
  });
  return { descriptionLeft: description.left, figuresLeft: amount.left, rightEdges };
}

/** Figures are right-aligned, so each belongs to the title that ends nearest to it. */
export function readLineCells({ words }: TextLine, { figuresLeft, rightEdges }: Columns): LineCells {
  const date = DATE.test(words[0]?.text ?? '') ? words[0]!.text : '';
  const figures: LineCells['figures'] = {};
  const described: Word[] = [];
  for (const word of words.slice(date ? 1 : 0)) {
    const isFigure = word.right > figuresLeft && FIGURE.test(word.text);
    const [column] = (isFigure && leastBy(rightEdges, ([, edge]) => Math.abs(edge - word.right))) || [];
    // Two figures in one column stay together, which makes the row a problem.
    if (column) figures[column] = [figures[column], word.text].filter(Boolean).join(' ');
    else described.push(word);
  }
  return { date, figures, description: described.map(({ text }) => text).join(' '), left: described[0]?.left ?? 0 };
}
