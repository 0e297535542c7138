/** What one row of a statement does, from its wording, its figures and their signs. */
import type { DateOrder } from '@shared/contracts/statement-reading';
import { type IsoDate, today } from '@shared/dates';
import { abs, type Paise, type Price, type Units } from '@shared/decimal';
import { EVENTS, type TransactionClass, type TransactionOrigin } from '@shared/ledger';
import { isBlank, quote, readCell, readDate, UnreadableCell } from '../../../platform/tabular';
import { type RowFigures, completePrices, readAmount, readNav, readUnits } from './figures';
import type { StatementRow } from './layout';
import type { Meaning } from './wording';

/** Its figures are never negative. A reversal, and a reinstatement that takes one back, have the kind of their trade. */
export interface Movement extends TransactionClass {
  line: number;
  date: IsoDate;
  effect: 'trade' | 'reversal' | 'reinstatement' | 'duty';
  units: Units;
  nav: Price;
  amount: Paise;
  /** The units held after the row, where the file says. */
  balance: Units | null;
  /** Where the row gives it in a column of its own. It is on top of the amount. */
  stampDuty?: Paise;
  /** Taxes that were taken out of a sale or a dividend. Its amount is what was left. */
  stt: Paise;
  tds: Paise;
  /** The registrar's own number for the trade. */
  transactionNumber: string | null;
  warning: string | null;
}

/** What only the whole file can say of a row. */
export interface Conventions {
  dateOrder: DateOrder;
  /** Some row has negative units, so a minus is how this file cancels a purchase. */
  hasNegativeUnits: boolean;
  /** The sorts of sale that the file writes with a minus. */
  negativeSales: TransactionOrigin[];
}

export interface Tax {
  name: 'stt' | 'tds';
  amount: Paise;
}

export type RowResult = { movement: Movement; isNegative: boolean } | { skipped: string; tax?: Tax };

/** The row's words do not say what it does. Staff's answer serves every row with those words. */
export class UnclearWording extends UnreadableCell {}

type Action = Pick<Movement, 'effect'> & TransactionClass;

const PURCHASE = EVENTS.purchase.row;
const PAYOUT = EVENTS.dividend_payout.row;

const NOTICES = {
  pledge: 'Pledged units are still held.',
  'pre-rejection': 'The order was turned away before it bought or sold units.',
  refund: 'Refunded money bought no units.',
};

function withoutUnits({ trade, isReversal, isReinstatement, isRemainder, charge }: Meaning, amount: Paise): Action {
  if (charge === 'duty') return { ...PURCHASE, effect: 'duty' };
  if (trade?.kind === 'dividend') {
    if (isReinstatement && amount > 0n) return { ...PAYOUT, effect: 'reinstatement' };
    return { ...PAYOUT, effect: isReversal || amount < 0n ? 'reversal' : 'trade' };
  }
  if (trade?.kind === 'sell' && isRemainder && !isReversal) return { ...EVENTS.residual.row, effect: 'trade' };
  if ((!trade || trade.origin === 'reinvest') && amount < 0n) return { ...PAYOUT, effect: 'reversal' };
  throw new UnreadableCell('has an amount and no units.');
}

/** Where a file has signs, a reversal has the opposite one to its trade, and a reinstatement the same. */
function cancellation({ trade, isUndirected, isReinstatement }: Meaning, units: Units, file: Conventions): Action {
  const named = trade?.kind === 'dividend' || isUndirected ? null : trade;
  if (named?.kind === 'sell') {
    const isTakenBack = file.negativeSales.includes(named.origin) ? units < 0n : isReinstatement && units > 0n;
    return { ...named, effect: isTakenBack ? 'reinstatement' : 'reversal' };
  }
  if (units < 0n) return { ...PURCHASE, effect: 'reversal' };
  if (named) return { ...named, effect: file.hasNegativeUnits || isReinstatement ? 'reinstatement' : 'reversal' };
  if (file.hasNegativeUnits) return { ...EVENTS.redemption.row, effect: 'reversal' };
  throw new UnclearWording('does not say clearly what it reverses.');
}

function withUnits(meaning: Meaning, units: Units, file: Conventions): Action {
  const { trade, isReversal, isUndirected } = meaning;
  if (isReversal) return cancellation(meaning, units, file);
  if (!trade || trade.kind === 'dividend')
    throw new UnreadableCell('has units, and does not say that it was reinvested.');
  if (units > 0n && trade.kind === 'sell' && file.negativeSales.includes(trade.origin)) {
    throw new UnreadableCell("has positive units, where the file's other sales have negative ones.");
  }
  if (units > 0n) return { ...trade, effect: 'trade' };
  if (trade.kind === 'sell' || isUndirected) return { ...trade, kind: 'sell', effect: 'trade' };
  if (trade.origin === 'reinvest') return { ...trade, effect: 'reversal' };
  throw new UnreadableCell('has negative units, and does not say that it is a reversal.');
}

function interpret(
  meaning: Meaning,
  signed: RowFigures,
  cells: StatementRow['cells'],
  file: Conventions,
): Action & Pick<Movement, 'units' | 'nav' | 'amount' | 'warning'> {
  const isKnown = meaning.trade !== null || meaning.isReversal || (meaning.charge !== null && signed.units === 0n);
  if (!isKnown) throw new UnclearWording('is not a wording that is known.');
  if (meaning.isUndirected && !meaning.isReversal && signed.units > 0n && meaning.trade?.cause !== 'face_value') {
    throw new UnclearWording('does not say whether units came in or went out.');
  }

  const size = { units: abs(signed.units), nav: signed.nav, amount: signed.amount && abs(signed.amount) };
  const figures = { ...size, amount: size.amount ?? 0n, warning: null };
  if (signed.units === 0n) {
    const payout = withoutUnits(meaning, signed.amount ?? 0n);
    const warning = payout.cause
      ? 'Money that came with no units is stored as more proceeds of an earlier sale.'
      : null;
    return { ...payout, ...figures, nav: 0n, warning };
  }
  const action = withUnits(meaning, signed.units, file);
  if (action.effect !== 'trade') return { ...action, ...figures };
  if (meaning.isRemainder && action.kind === 'buy' && !size.amount) {
    return {
      ...action,
      ...EVENTS.bonus.row,
      ...figures,
      warning: 'Units that came with no amount are stored at no cost.',
    };
  }
  return { ...action, units: size.units, ...completePrices(action, size, cells) };
}

export const wordingOf = (cells: StatementRow['cells']): string => cells.description || cells.type || '';

/** The row's movement, or the reason why it is skipped. Throws `UnreadableCell` for a row with a problem. */
export function readMovement({ line, cells }: StatementRow, meaning: Meaning, file: Conventions): RowResult {
  const units = readCell('units figure', cells.units, readUnits) ?? 0n;
  const amount = readCell('amount', cells.amount, readAmount);
  const { notice, charge } = meaning;
  if (notice && (notice !== 'refund' || units === 0n)) return { skipped: NOTICES[notice] };
  const wording = wordingOf(cells);
  if (units === 0n && !amount) {
    const isPricedTrade = meaning.trade !== null && /[1-9]/.test(cells.nav ?? '');
    if (isPricedTrade && isBlank(cells.units)) throw new UnreadableCell(`${quote(wording)} has a NAV and no units.`);
    return { skipped: 'It moves no money or units.' };
  }
  if (!wording && !meaning.trade && !charge) {
    throw new UnclearWording('This row has units or money, and does not say what happened.');
  }
  if (units === 0n && (charge === 'stt' || charge === 'tds')) {
    const tax = meaning.isReversal ? undefined : { name: charge, amount: abs(amount ?? 0n) };
    return { skipped: 'The tax is already out of the amount received.', tax };
  }
  if (units === 0n && charge === 'duty' && (meaning.isReversal || (amount ?? 0n) < 0n)) {
    return { skipped: 'Duty on a reversed purchase goes with the purchase.' };
  }

  const date = readCell('date', cells.date, (cell) => readDate(cell, file.dateOrder));
  if (date > today()) throw new UnreadableCell(`The date ${quote(cells.date ?? '')} is after today.`);
  const nav = abs(readCell('NAV', cells.nav, readNav) ?? 0n);
  const balance = readCell('balance', cells.balance, readUnits);
  const transactionNumber = isBlank(cells.transactionNumber) ? null : (cells.transactionNumber?.slice(0, 40) ?? null);
  try {
    const said = interpret(meaning, { units, nav, amount }, cells, file);
    const movement = { line, date, balance, stt: 0n, tds: 0n, transactionNumber, ...said };
    return { movement, isNegative: (units || (amount ?? 0n)) < 0n };
  } catch (error) {
    if (error instanceof UnreadableCell) error.message = `${wording ? quote(wording) : 'This row'} ${error.message}`;
    throw error;
  }
}
