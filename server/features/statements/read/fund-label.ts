/** How a statement names a fund and its folio. */
import { LONGEST_NAME } from '@shared/contracts/fields';
import { folioKey } from '@shared/folio';
import { firstCharacters } from '@shared/format';
import { createHash } from 'node:crypto';
import { isBlank, quote, readCode, readIsin, UnreadableCell } from '../../../platform/tabular';
import type { StatementRow } from './layout';
import { wordsOf } from './wording';

export interface FundLabel {
  /** The same for all rows of one scheme and folio in a file. */
  key: string;
  /** The same for this scheme in any file from the same source. Staff's choices are remembered under it. */
  schemeKey: string;
  code: string | null;
  isin: string | null;
  name: string;
  folio: string | null;
}

const MAX_FOLIO_LENGTH = 40;

const PAN = /[a-z]{5}\d{4}[a-z](?![a-z\d])/gi;

/** Text that is fit to keep: no longer than a name, and with no PAN, which registrars put even in file names. */
export const clipAndHidePan = (text: string): string =>
  firstCharacters(text.slice(0, 300).replace(PAN, '…'), LONGEST_NAME);

export const shortDigest = (text: string): string => createHash('sha256').update(text).digest('hex').slice(0, 24);

export function readFolio(cell: string | undefined): string | null {
  if (cell === undefined || isBlank(cell)) return null;
  if (/^\d(\.\d+)?e\+\d+$/i.test(cell) || cell.length > MAX_FOLIO_LENGTH) {
    throw new UnreadableCell(
      `${quote(cell)} is not a whole folio number. In a spreadsheet, format the column as text.`,
    );
  }
  return /^[\d,]+(\.0+)?$/.test(cell) ? cell.replace(/,|\.0+$/g, '') : cell;
}

/** Null where the row names no fund. */
export function readFundLabel({ cells }: StatementRow): FundLabel | null {
  // A registrar's own code, such as D180, is no AMFI code, but it tells apart names that are cut short alike.
  const isAmfiCode = /^\d[\d,]{0,8}(\.0*)?$|^SIF-\d{1,8}$/i.test(cells.code ?? '');
  const code = isAmfiCode ? readCode(cells.code) : null;
  const isin = readIsin(cells.isin) ?? readIsin(cells.code);
  const productCode = cells.productCode || (isBlank(cells.code) ? '' : (cells.code ?? ''));
  const name = clipAndHidePan(cells.name || (code ?? isin ?? productCode));
  if (!name) return null;

  const schemeKey = shortDigest(code ?? isin ?? `${wordsOf(productCode)}|${wordsOf(cells.name ?? '')}`);
  const folio = readFolio(cells.folio);
  return { key: shortDigest(`${schemeKey}|${folioKey(folio)}`), schemeKey, code, isin, name, folio };
}
