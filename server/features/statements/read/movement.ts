/** What one row of a statement does, from its wording, its figures and their signs. */
import { type IsoDate, today } from '@shared/dates';
import { abs, type Paise, type Price, type Units } from '@shared/decimal';
import { EVENTS, type TransactionClass } from '@shared/ledger';
import { isBlank, quote, readCell, readDate, UnreadableCell } from '../../../platform/tabular';
import { type RowFigures, completePrices, readAmount, readNav, readUnits } from './figures';
import type { StatementRow } from './layout';
import type { Meaning } from './wording';

/** Its figures are never negative. A reversal has the kind of the row that it cancels. */
export interface Movement extends TransactionClass {
  line: number;
  date: IsoDate;
  effect: 'trade' | 'reversal' | 'duty';
  units: Units;
  nav: Price;
  amount: Paise;
  /** The units held after the row, where the file says. */
  balance: Units | null;
  /** Taxes that were taken out of a sale or a dividend. Its amount is what was left. */
  stt: Paise;
  tds: Paise;
  /** The registrar's own number for the trade. */
  transactionNumber: string | null;
  warning: string | null;
}

const PURCHASE = EVENTS.purchase.row;
const PAYOUT = EVENTS.dividend_payout.row;

function withoutUnits(
  { trade, isReversal, charge }: Meaning,
  amount: Paise,
): Pick<Movement, 'effect'> & TransactionClass {
  if (charge === 'duty') return { ...PURCHASE, effect: 'duty' };
  if (trade?.kind === 'dividend') return { ...PAYOUT, effect: isReversal || amount < 0n ? 'reversal' : 'trade' };
  if ((!trade || trade.origin === 'reinvest') && amount < 0n) return { ...PAYOUT, effect: 'reversal' };
  throw new UnreadableCell('has an amount and no units.');
}

function withUnits(
  { trade, isReversal, isUndirected }: Meaning,
  units: Units,
): Pick<Movement, 'effect'> & TransactionClass {
  if (isReversal) {
    // Registrars give a reversal the opposite sign to the row it cancels, whatever they call it.
    const named = trade?.kind === 'dividend' || isUndirected ? null : trade;
    if (named?.kind !== 'sell' && units < 0n) return { ...PURCHASE, effect: 'reversal' };
    if (named && units > 0n) return { ...named, effect: 'reversal' };
    throw new UnreadableCell(
      'does not say clearly what it reverses. Word it as Purchase Reversal or Redemption Reversal.',
    );
  }
  if (!trade || trade.kind === 'dividend') throw new UnreadableCell('has units. Leave them at 0 if it was paid out.');
  if (units > 0n) return { ...trade, effect: 'trade' };
  if (trade.kind === 'sell' || isUndirected) return { ...trade, kind: 'sell', effect: 'trade' };
  if (trade.origin === 'reinvest') return { ...trade, effect: 'reversal' };
  throw new UnreadableCell('has negative units, and does not say that it is a reversal.');
}

function interpret(
  meaning: Meaning,
  signed: RowFigures,
  cells: StatementRow['cells'],
): Omit<Movement, 'line' | 'date' | 'balance' | 'stt' | 'tds' | 'transactionNumber'> {
  const isKnown = meaning.trade !== null || meaning.isReversal || (meaning.charge !== null && signed.units === 0n);
  if (!isKnown)
    throw new UnreadableCell('is not a wording that is known. Change it to Purchase, Redemption or another.');
  if (meaning.isUndirected && !meaning.isReversal && signed.units > 0n && meaning.trade?.cause !== 'face_value') {
    throw new UnreadableCell('does not say whether units came in or went out.');
  }

  const size = { units: abs(signed.units), nav: signed.nav, amount: signed.amount && abs(signed.amount) };
  if (signed.units === 0n) {
    return {
      ...withoutUnits(meaning, signed.amount ?? 0n),
      units: 0n,
      nav: 0n,
      amount: size.amount ?? 0n,
      warning: null,
    };
  }
  const action = withUnits(meaning, signed.units);
  if (action.effect === 'reversal') return { ...action, ...size, amount: size.amount ?? 0n, warning: null };
  return { ...action, units: size.units, ...completePrices(action, size, cells) };
}

/** The row's movement, or the reason why it is skipped. Throws `UnreadableCell` for a row with a problem. */
export function readMovement({ line, cells }: StatementRow, meaning: Meaning): Movement | { skipped: string } {
  const units = readCell('units figure', cells.units, readUnits) ?? 0n;
  const amount = readCell('amount', cells.amount, readAmount);
  const wording = cells.type || cells.description || '';
  if (units === 0n && !amount) {
    const isPricedTrade = meaning.trade !== null && /[1-9]/.test(cells.nav ?? '');
    if (isPricedTrade && isBlank(cells.units)) throw new UnreadableCell(`${quote(wording)} has a NAV and no units.`);
    return { skipped: 'It moves no money or units.' };
  }
  if (!wording) throw new UnreadableCell('This row has units or money, and does not say what happened.');
  if (units === 0n && meaning.charge === 'tax') return { skipped: 'The tax is already out of the amount received.' };
  if (units === 0n && meaning.charge === 'duty' && (meaning.isReversal || (amount ?? 0n) < 0n)) {
    return { skipped: 'Duty on a reversed purchase goes with the purchase.' };
  }

  const date = readCell('date', cells.date, readDate);
  if (date > today()) throw new UnreadableCell(`The date ${quote(cells.date ?? '')} is after today.`);
  const nav = abs(readCell('NAV', cells.nav, readNav) ?? 0n);
  const balance = readCell('balance', cells.balance, readUnits);
  try {
    return {
      line,
      date,
      balance,
      stt: 0n,
      tds: 0n,
      transactionNumber: null,
      ...interpret(meaning, { units, nav, amount }, cells),
    };
  } catch (error) {
    throw error instanceof UnreadableCell ? new UnreadableCell(`${quote(wording)} ${error.message}`) : error;
  }
}
