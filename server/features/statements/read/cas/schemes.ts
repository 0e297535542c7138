/** Walks a CAS's pages, and gathers each scheme: its heading, opening balance, rows and closing balance. */
import { UnreadableFile } from '../../../../platform/tabular';
import type { TextLine } from '../../../../platform/tabular/pdf-text';
import { type Columns, isTitleLine, type LineCells, readColumns, readLineCells } from './columns';
import { readSchemeHeading, type SchemeHeading } from './heading';

export const PERIOD = /^(\d\d-[a-z]{3}-\d{4}) to (\d\d-[a-z]{3}-\d{4})$/i;
export const PAGE_NUMBER = /^Page \d+ of (\d+)$/i;
const TITLE = /^Consolidated Account Statement$/i;
const OPENING = /\bOpening Unit Balance ?:? ?(\S*)/i;
const CLOSING = /\bClosing Unit Balance ?:? ?(\S*)/i;
const VALUED_ON = /\b(?:Value|Valuation|NAV) on (\d\d-[a-z]{3}-\d{4})/i;
/** How far, in points, a description's later lines may begin from its first. */
const INDENT = 8;

export interface CasScheme extends SchemeHeading {
  opening: string;
  rows: LineCells[];
  /** Empty where the statement breaks off. */
  closing: string;
  valuedOn: string;
}

const hasFigures = ({ figures }: LineCells): boolean => Object.keys(figures).length > 0;

/** A line with no date is the rest of the row above, a notice of its own, or the page's furniture. */
function addLine(rows: LineCells[], cells: LineCells, { descriptionLeft }: Columns): void {
  const above = rows.at(-1);
  if (cells.date) return void rows.push(cells);
  const isUnderDescription = [descriptionLeft, above?.left ?? NaN].some((left) => Math.abs(cells.left - left) < INDENT);
  if (cells.description && !isUnderDescription) return;
  if (hasFigures(cells) && (!above || hasFigures(above))) return void rows.push(cells);
  if (!above || /^\*{3}.*\w/.test(cells.description)) return;
  above.description = `${above.description} ${cells.description}`.trim();
  Object.assign(above.figures, cells.figures);
}

const unreadable = (what: string, page: number): UnreadableFile =>
  new UnreadableFile(
    `${what} on page ${page + 1} cannot be read. Upload the registrar's Excel statement in place of this PDF.`,
  );

export function readSchemes(pages: readonly TextLine[][]): CasScheme[] {
  const schemes: CasScheme[] = [];
  let columns: Columns | null = null;
  let open: CasScheme | null = null;
  let heading: TextLine[] = [];

  for (const [page, lines] of pages.entries()) {
    for (const line of lines) {
      const { text } = line;
      if (TITLE.test(text) || PERIOD.test(text) || PAGE_NUMBER.test(text)) continue;
      const [opening, closing] = [OPENING.exec(text), CLOSING.exec(text)];
      const header = isTitleLine(line) && readColumns(line, lines);
      if (header) columns = header;
      else if (opening) {
        const named = readSchemeHeading(heading, schemes.at(-1));
        if (!named) throw unreadable("A scheme's name or folio", page);
        open = { ...named, opening: opening[1] ?? '', rows: [], closing: '', valuedOn: '' };
        schemes.push(open);
        heading = [];
      } else if (closing) {
        if (!open) throw unreadable("A scheme's opening balance", page);
        Object.assign(open, { closing: closing[1], valuedOn: VALUED_ON.exec(text)?.[1] ?? '' });
        open = null;
      } else if (!open) heading.push(line);
      else if (columns) addLine(open.rows, readLineCells(line, columns), columns);
      else throw unreadable('The titles of the columns', page);
    }
  }
  return schemes;
}
