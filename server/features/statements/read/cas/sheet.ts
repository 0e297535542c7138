/** Opens the detailed consolidated account statement of CAMS or KFintech as a table like any other. */
import { today } from '@shared/dates';
import { readDate, UnreadableCell, UnreadableFile } from '../../../../platform/tabular';
import { readPdfPages, type TextLine } from '../../../../platform/tabular/pdf-text';
import { HEADER_SEARCH_ROWS, type Sheet } from '../../../../platform/tabular/sheet';
import { CLOSING_BALANCE, OPENING_BALANCE } from '../balances';
import { type CasScheme, PAGE_NUMBER, PERIOD, readSchemes } from './schemes';

const HEADER = [
  ...['Investor Name', 'PAN', 'Folio No', 'Product Code', 'Scheme Name', 'ISIN'],
  ...['Date', 'Transaction Description', 'Amount', 'Units', 'Price', 'Unit Balance'],
];

const ASK_FOR =
  'Ask CAMS or KFintech for the detailed consolidated account statement, from before the first purchase and with folios that have no balance, and upload the PDF as it comes.';

/** What else a PDF may be, by the words on its first pages. The first match decides. */
const OTHER_STATEMENTS: [RegExp, string][] = [
  [/Consolidated Account Summary/i, 'This is a summary CAS, which has balances and no transactions.'],
  [/\bMF ?Central/i, "This is MF Central's PDF, which cannot be read. Its Excel statement can."],
  [/\bNSDL\b|National Securities Depository/i, "This is NSDL's statement, which lacks the funds' history."],
  [/\bCDSL\b|Central Depository Services/i, "This is CDSL's statement, which lacks the funds' history."],
];

const refusal = (cause: string): UnreadableFile => new UnreadableFile(`${cause} ${ASK_FOR}`);

/** A detailed CAS may mention the others, so their names count only where its own lines are missing. */
function requireDetailedCas(pages: readonly TextLine[][]): void {
  const lines = pages.flat();
  if (lines.length === 0) throw refusal('This PDF is a scan or a photograph, and has no text to read.');
  const hasLine = (pattern: RegExp, among = lines): boolean => among.some(({ text }) => pattern.test(text));
  const hasSchemes = hasLine(/Opening Unit Balance/i);
  const other = OTHER_STATEMENTS.find(([pattern]) => hasLine(pattern, pages.slice(0, 2).flat()));
  if (other && !(hasSchemes && hasLine(PERIOD))) throw refusal(other[1]);
  if (!hasSchemes) throw refusal('This PDF is not a detailed CAS.');
  const printed = Number(lines.map(({ text }) => PAGE_NUMBER.exec(text)?.[1]).find(Boolean));
  if (printed > pages.length) throw refusal(`This PDF has only ${pages.length} of the statement's ${printed} pages.`);
}

/** A statement can be asked for up to a day that has not come. */
function isPast(cell: string): boolean {
  try {
    return readDate(cell, 'day') <= today();
  } catch (error) {
    if (error instanceof UnreadableCell) return false;
    throw error;
  }
}

function recordsOf(scheme: CasScheme, from: string, to: string): string[][] {
  const { holder, pan, folio, productCode, name, isin, opening, closing, valuedOn, rows } = scheme;
  return [
    [from, OPENING_BALANCE, '', '', '', opening],
    ...rows.map(({ date, description, figures: { amount = '', units = '', nav = '', balance = '' } }) => [
      ...[date, description, amount, units, nav, balance],
    ]),
    [isPast(to) ? to : valuedOn, CLOSING_BALANCE, '', '', '', closing],
  ].map((cells) => [holder, pan, folio, productCode, name, isin, ...cells]);
}

export async function openCas(bytes: Uint8Array, password?: string): Promise<Sheet> {
  const pages = await readPdfPages(bytes, password);
  requireDetailedCas(pages);
  const [, from = '', to = ''] = pages[0]?.map(({ text }) => PERIOD.exec(text)).find(Boolean) ?? [];
  const records = [HEADER, ...readSchemes(pages).flatMap((scheme) => recordsOf(scheme, from, to))];
  return {
    name: '',
    firstRecords: records.slice(0, HEADER_SEARCH_ROWS),
    cellsCanShift: false,
    eachRecord: async (take) => records.forEach((cells, at) => take(cells, at + 1)),
  };
}
