/** The file that is being imported, as a source of the ledger's rows. */
import type { IsoDate } from '@shared/dates';
import { addSource, type DraftRow } from '../../ledger/draft/rows';
import { pickTradeFigures, type Source, type TradeSource } from '../../ledger/draft/sources';
import type { Movement } from '../read/movement';

export interface FileSource extends Pick<Source, 'quality' | 'unitPlaces'> {
  importId: string;
}

export const toTradeSource = (file: FileSource, movement: Movement): TradeSource => ({
  importId: file.importId,
  quality: file.quality,
  unitPlaces: file.unitPlaces,
  trade: pickTradeFigures(movement),
  line: movement.line,
  transactionNumber: movement.transactionNumber ?? undefined,
  stampDuty: movement.stampDuty,
  stt: movement.stt || undefined,
  tds: movement.tds || undefined,
});

/** What the file says of a row, to be added to. */
export function sourceIn(row: DraftRow, file: FileSource): Source {
  const known = row.sources.find(({ importId }) => importId === file.importId);
  if (known) return known;
  const source = { ...file };
  addSource(row, source);
  return source;
}

/** The line on which the file has the row's trade, if it does. */
export const lineOf = ({ sources }: DraftRow): number | undefined => sources.find(({ line }) => line)?.line;

/** The row's day as the file has it, which staff may have changed since. */
export const dateOnFile = ({ sources, date }: DraftRow): IsoDate =>
  sources.find(({ line }) => line)?.trade?.date ?? date;

/** How many rows above `line` a row came in the file. Any that did not comes last. */
export function linesBefore(line: number, row: DraftRow): number {
  const own = lineOf(row);
  if (own === undefined) return Number.MAX_SAFE_INTEGER;
  return own < line ? line - own : Number.MAX_SAFE_INTEGER - 1;
}
