/**
 * What each source said of a row, and the figures that stand.
 *
 *   figures  the best source's: a registrar's, then another file's, then typed. Staff's edit stands until a better one comes
 *   amount   that source's, plus stamp duty from any source where it does not hold the duty already
 *   sort     the most specific that any source gives, since platforms call a SIP or a switch a purchase
 *
 * A row is always the result of its sources, in whatever order they came, so taking one away undoes it.
 */
import { leastBy } from '@shared/collections';
import type { IsoDate } from '@shared/dates';
import { abs, type Paise } from '@shared/decimal';
import { SOURCE_QUALITIES, type SourceQuality, type TransactionOrigin } from '@shared/ledger';
import type { LedgerRow } from '../../../valuation';

export type TradeFigures = Pick<LedgerRow, 'date' | 'origin' | 'cause' | 'units' | 'nav' | 'amount'>;

export interface Source {
  /** Null for what staff typed. */
  importId: string | null;
  quality: SourceQuality;
  /** Staff's correction of a row that has other sources. It has the quality of the best of those. */
  isEdit?: boolean;
  /** Absent where the source has only the trade's stamp duty or its reversal. */
  trade?: TradeFigures;
  /** The decimals to which the file gives units. */
  unitPlaces?: number;
  transactionNumber?: string;
  /** On top of the trade's amount. */
  stampDuty?: Paise;
  stt?: Paise;
  tds?: Paise;
  /** STT and TDS together, as staff type them. */
  withheld?: Paise;
  /** What staff said that units from outside had cost. */
  cost?: Paise;
  boughtOn?: IsoDate;
  reversedOn?: IsoDate;
  /** The day on which a reversal was taken back. */
  reinstatedOn?: IsoDate;
  /** For an opening balance that was entered with a statement, the statement's first day. */
  coversBefore?: IsoDate;
  /** Staff said that this is no other row's trade, and no part of an opening balance. */
  isSeparate?: boolean;
  /** The file's line, while it is being imported. */
  line?: number;
}

export type TradeSource = Source & { trade: TradeFigures };
export type StandingFigures = TradeFigures & Pick<LedgerRow, 'reversedOn' | 'boughtOn' | 'withheld'>;

export const hasTrade = (source: Source): source is TradeSource => source.trade !== undefined;
export const isFromFile = (source: Source): source is TradeSource => source.importId !== null && hasTrade(source);
export const isTyped = ({ importId, isEdit }: Source): boolean => importId === null && !isEdit;

export const pickTradeFigures = ({ date, origin, cause, units, nav, amount }: TradeFigures): TradeFigures => ({
  date,
  origin,
  cause,
  units,
  nav,
  amount,
});

export const findBestSource = (sources: readonly Source[]): TradeSource | undefined =>
  leastBy(
    sources.filter(hasTrade),
    ({ quality }) => SOURCE_QUALITIES.indexOf(quality),
    ({ isEdit }) => Number(!isEdit),
    ({ unitPlaces = 0 }) => -unitPlaces,
    ({ stampDuty }) => Number(stampDuty === undefined),
  );

const SPECIFICITY: Record<TransactionOrigin, number> = { cash: 0, sip: 1, switch: 2, reinvest: 2, transfer: 3 };

function amountWithDuty(best: TradeSource, sources: readonly Source[]): Paise {
  const { amount } = best.trade;
  if (best.stampDuty !== undefined) return amount + best.stampDuty;
  const { stampDuty, trade } = sources.find((source) => source.stampDuty !== undefined) ?? {};
  // A typed amount is what the client paid.
  if (stampDuty === undefined || best.importId === null) return amount;
  const holdsDuty = trade && abs(amount - trade.amount - stampDuty) < abs(amount - trade.amount);
  return holdsDuty ? amount : amount + stampDuty;
}

function findReversal(sources: readonly Source[]): IsoDate | null {
  const edit = sources.find(({ isEdit }) => isEdit);
  const reversedOn = sources
    .flatMap((source) => source.reversedOn ?? [])
    .sort()
    .at(-1);
  if (edit?.reversedOn || !reversedOn) return edit?.reversedOn ?? null;
  return sources.some(({ reinstatedOn }) => reinstatedOn && reinstatedOn >= reversedOn) ? null : reversedOn;
}

/** At least one of `sources` has the trade. */
export function combineSources(sources: readonly Source[]): StandingFigures {
  const best = findBestSource(sources)!;
  const edit = sources.find(({ isEdit }) => isEdit);
  const { origin, cause } = leastBy(
    [best, ...sources.filter(hasTrade)],
    (source) => Number(source !== edit),
    ({ trade }) => -SPECIFICITY[trade.origin],
  )!.trade;
  const given = (field: 'cost' | 'stt' | 'tds' | 'withheld'): Paise | undefined =>
    edit?.[field] ?? best[field] ?? sources.find((source) => source[field] !== undefined)?.[field];
  const taxesOnFile = (given('stt') ?? 0n) + (given('tds') ?? 0n);
  return {
    date: best.trade.date,
    origin,
    cause,
    units: best.trade.units,
    nav: best.trade.nav,
    amount: (origin === 'transfer' ? given('cost') : undefined) ?? amountWithDuty(best, sources),
    reversedOn: findReversal(sources),
    boughtOn: best.boughtOn ?? null,
    withheld: edit?.withheld ?? (taxesOnFile || given('withheld') || 0n),
  };
}
