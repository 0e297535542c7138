import { type IsoDate, toDayNumber } from '@shared/dates';
import { amountOf, type Paise, type Price, toPaise, toPrice, toUnits, type Units } from '@shared/decimal';
import type { TransactionCause, TransactionKind, TransactionOrigin } from '@shared/ledger';
import type { TaxClass } from '@shared/tax';
import type { NavHistory } from './navs';

/** A transaction as it is stored. */
export interface StoredRow {
  id: string;
  /** The order in which rows were entered. */
  seq: number;
  date: IsoDate;
  kind: TransactionKind;
  origin: TransactionOrigin;
  cause: TransactionCause | null;
  units: string;
  nav: string;
  amountInr: string;
  /** Shared by the two legs of a switch, a reinvestment or a transfer. */
  linkId: string | null;
  reversedOn: IsoDate | null;
  boughtOn?: IsoDate | null;
  withheldInr?: string | null;
}

export interface LedgerRow extends Omit<StoredRow, 'units' | 'nav' | 'amountInr' | 'withheldInr'> {
  /** The day number on which the row takes effect. */
  day: number;
  units: Units;
  nav: Price;
  amount: Paise;
  /** When an opening balance's units were bought, where that is known. */
  boughtOn?: IsoDate | null;
  /** The STT and TDS that were taken from the amount. */
  withheld?: Paise;
}

/** One holding's rows, in any order, and the NAVs of its scheme or its own. */
export interface FundLedger {
  rows: readonly LedgerRow[];
  navs: NavHistory;
  /** The kind of fund says how far its NAV can move. */
  assetClass: string | null;
  category: string | null;
}

export interface Fund extends FundLedger {
  id: string;
  holderId: string;
  name: string;
  schemeCode: string | null;
  folio: string | null;
  fundHouse: string | null;
  /** Its scheme's. */
  taxClass?: TaxClass | null;
}

export const unitsAdded = ({ kind, units }: LedgerRow): Units =>
  kind === 'buy' ? units : kind === 'sell' ? -units : 0n;

export function toLedgerRow(stored: StoredRow): LedgerRow {
  return {
    id: stored.id,
    seq: stored.seq,
    date: stored.date,
    day: toDayNumber(stored.date),
    kind: stored.kind,
    origin: stored.origin,
    cause: stored.cause,
    units: toUnits(stored.units),
    nav: toPrice(stored.nav),
    amount: toPaise(stored.amountInr),
    linkId: stored.linkId,
    reversedOn: stored.reversedOn,
    boughtOn: stored.boughtOn ?? null,
    withheld: stored.withheldInr ? toPaise(stored.withheldInr) : 0n,
  };
}

export const isCounted = (row: LedgerRow): boolean => row.reversedOn === null;

export const byDayEntered = (a: LedgerRow, b: LedgerRow): number => a.day - b.day || a.seq - b.seq;

/** Duty and STT make the two legs' values differ a little. */
const VALUE_SLACK = 0.02;

export const isSameValue = (leaving: number, arriving: number): boolean =>
  leaving > 0 && Math.abs(leaving - arriving) <= leaving * VALUE_SLACK;

/** A transfer's amount may be its cost, so its market value is taken where it has a NAV. */
export const legValueOf = ({ origin, units, nav, amount }: LedgerRow): number =>
  Number(origin === 'transfer' && nav > 0n ? amountOf(units, nav) : amount);
