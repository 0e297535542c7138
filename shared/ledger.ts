/** The vocabulary of a fund's ledger. */
import { type Paise, type Price, type Units, unitsOf } from './decimal';

export const TRANSACTION_KINDS = ['buy', 'sell', 'dividend'] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

export const TRANSACTION_ORIGINS = ['cash', 'sip', 'switch', 'reinvest', 'transfer'] as const;
export type TransactionOrigin = (typeof TRANSACTION_ORIGINS)[number];

/** Why units moved at cost (the first four) or arrived at none (the next two), or why a payout is no dividend. */
export const TRANSACTION_CAUSES = [
  'merger',
  'gift',
  'face_value',
  'opening',
  'bonus',
  'segregation',
  'residual',
] as const;
export type TransactionCause = (typeof TRANSACTION_CAUSES)[number];

/** Where a row's figures come from, best first. */
export const SOURCE_QUALITIES = ['registrar', 'file', 'typed'] as const;
export type SourceQuality = (typeof SOURCE_QUALITIES)[number];

export interface TransactionClass {
  kind: TransactionKind;
  origin: TransactionOrigin;
  cause: TransactionCause | null;
}

const stored = (
  name: string,
  kind: TransactionKind,
  origin: TransactionOrigin,
  cause?: TransactionCause,
): { name: string; row: TransactionClass } => ({
  name,
  row: { kind, origin, cause: cause ?? null },
});

/** Everything that can happen in a fund, with its name and the row that stores it (the first, where it takes two). */
export const EVENTS = {
  purchase: stored('Purchase', 'buy', 'cash'),
  sip: stored('SIP instalment', 'buy', 'sip'),
  redemption: stored('Redemption', 'sell', 'cash'),
  residual: stored('Residual payment', 'dividend', 'cash', 'residual'),
  dividend_payout: stored('Dividend paid out', 'dividend', 'cash'),
  dividend_reinvest: stored('Dividend reinvested', 'buy', 'reinvest'),
  switch_out: stored('Switch out', 'sell', 'switch'),
  switch_in: stored('Switch in', 'buy', 'switch'),
  opening: stored('Opening balance', 'buy', 'transfer', 'opening'),
  bonus: stored('Bonus units', 'buy', 'cash', 'bonus'),
  segregation: stored('Segregated units', 'buy', 'cash', 'segregation'),
  merger_out: stored('Merged out', 'sell', 'transfer', 'merger'),
  merger_in: stored('Merged in', 'buy', 'transfer', 'merger'),
  gift_out: stored('Gift given', 'sell', 'transfer', 'gift'),
  gift_in: stored('Gift received', 'buy', 'transfer', 'gift'),
  transfer_out: stored('Transfer out', 'sell', 'transfer'),
  transfer_in: stored('Transfer in', 'buy', 'transfer'),
  face_value: stored('Change of face value', 'sell', 'transfer', 'face_value'),
};

export type LedgerEventKind = keyof typeof EVENTS;
export const LEDGER_EVENT_KINDS = Object.keys(EVENTS) as LedgerEventKind[];

type Classified = TransactionClass & { amountInr: string };

/** What a stored row records. */
export function eventKindOf({ kind, origin, cause, amountInr }: Classified): LedgerEventKind {
  if (origin === 'reinvest') return 'dividend_reinvest';
  if (kind === 'dividend' && !cause) return 'dividend_payout';
  const way = kind === 'buy' ? 'in' : 'out';
  if (cause) return cause === 'merger' || cause === 'gift' ? `${cause}_${way}` : cause;
  if (origin === 'switch' || origin === 'transfer') return `${origin}_${way}`;
  if (kind === 'sell') return 'redemption';
  if (Number(amountInr) === 0) return 'bonus';
  return origin === 'sip' ? 'sip' : 'purchase';
}

/** A row in plain words, such as `SIP instalment, reversed`. The two rows of one event are told apart. */
export function transactionName(row: Classified & { reversedOn?: string | null }): string {
  const event = eventKindOf(row);
  let name = EVENTS[event].name;
  if (event === 'dividend_reinvest' && row.kind === 'dividend') name = 'Dividend declared';
  if (event === 'face_value') name = `Face value change, ${row.kind === 'sell' ? 'old' : 'new'} units`;
  return row.reversedOn ? `${name}, reversed` : name;
}

/** The units that an amount buys, to the three decimals that registrars allot. */
export const unitsAllotted = (amount: Paise, nav: Price): Units => unitsOf(amount, nav * 10n) * 10n;
