/** What one row of a statement does, from its wording, its figures and their signs. */
import { WHOLE_DIGITS } from '@shared/contracts/fields';
import { type IsoDate, today } from '@shared/dates';
import {
  abs,
  AMOUNT_PLACES,
  amountOf,
  fromPaise,
  navOf,
  type Paise,
  type Price,
  PRICE_PLACES,
  UNIT_PLACES,
  type Units,
} from '@shared/decimal';
import { formatRupees } from '@shared/format';
import { EVENTS, type TransactionClass } from '@shared/ledger';
import { quote, readCell, readDate, readNumber, UnreadableCell } from '../../../platform/tabular';
import type { StatementRow } from './layout';
import { type Meaning, meaningOf } from './wording';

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
  warning: string | null;
}

interface Figures {
  units: Units;
  nav: Price;
  amount: Paise | null;
}

const PURCHASE = EVENTS.purchase.row;
const PAYOUT = EVENTS.dividend_payout.row;
const MAX_AMOUNT = 10n ** BigInt(WHOLE_DIGITS.amount + AMOUNT_PLACES);
export const MAX_NAV = 10n ** BigInt(WHOLE_DIGITS.price + PRICE_PLACES);

const readUnits = (cell?: string): Units | null => readNumber(cell, UNIT_PLACES, WHOLE_DIGITS.units);
const readNav = (cell?: string): Price | null => readNumber(cell, PRICE_PLACES, WHOLE_DIGITS.price);
const readAmount = (cell?: string): Paise | null => readNumber(cell, AMOUNT_PLACES, WHOLE_DIGITS.amount);

function withoutUnits(
  { trade, isReversal, charge }: Meaning,
  amount: Paise,
): Pick<Movement, 'effect'> & TransactionClass {
  if (charge === 'duty') return { ...PURCHASE, effect: 'duty' };
  if (trade?.kind === 'dividend') return { ...PAYOUT, effect: isReversal || amount < 0n ? 'reversal' : 'trade' };
  if (!trade && amount < 0n) return { ...PAYOUT, effect: 'reversal' };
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

/** Fills in the NAV or the amount from the other two figures, and compares the three where all are given. */
function priced(
  trade: TransactionClass,
  { units, nav, amount }: Figures,
  cells: StatementRow['cells'],
): Pick<Movement, 'nav' | 'amount' | 'warning'> {
  if (trade.cause === 'bonus' || trade.cause === 'segregation') return { nav, amount: 0n, warning: null };
  const product = amountOf(units, nav);
  const figures = { nav: nav || navOf(amount ?? 0n, units), amount: amount ?? product };
  if (figures.amount >= MAX_AMOUNT || figures.nav >= MAX_NAV)
    throw new UnreadableCell('has figures that are too large.');
  if (trade.origin === 'transfer') return { ...figures, nav, warning: null };
  if (figures.amount === 0n && (amount === null || product > 0n || trade.kind === 'buy')) {
    throw new UnreadableCell('has units and no amount.');
  }

  const worked = `Units × NAV is ${formatRupees(fromPaise(product))}`;
  if (amount === null)
    return { ...figures, warning: cells.amount === undefined ? null : `No amount is given. ${worked}.` };
  // Duty, loads and tax explain a gap, and so does rounding on a few rupees.
  if (nav === 0n || abs(product - amount) <= amount / 5n + 10_00n) return { ...figures, warning: null };
  if (
    [cells.units, cells.nav, cells.amount].some((cell) => /^[^.]*,[^.]*$/.test(cell ?? '')) &&
    product > amount * 100n
  ) {
    throw new UnreadableCell(`does not add up. ${worked}. If a comma stands for the decimal point, write a point.`);
  }
  return { ...figures, warning: `${worked}, far from the amount. The amount is what is stored.` };
}

function interpret(
  meaning: Meaning,
  signed: Figures,
  cells: StatementRow['cells'],
): Omit<Movement, 'line' | 'date' | 'balance'> {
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
  return { ...action, units: size.units, ...priced(action, size, cells) };
}

/** The row's movement, or the reason why it is skipped. Throws `UnreadableCell` for a row with a problem. */
export function readMovement({ line, cells }: StatementRow): Movement | { skipped: string } {
  const units = readCell('units figure', cells.units, readUnits) ?? 0n;
  const amount = readCell('amount', cells.amount, readAmount);
  if (units === 0n && !amount) return { skipped: 'It moves no money or units.' };

  const wording = cells.type || cells.description;
  if (!wording)
    throw new UnreadableCell('This row has units or money, and does not say what kind of transaction it is.');
  const meaning = meaningOf(wording, cells.description);
  if (units === 0n && meaning.charge === 'tax') return { skipped: 'The tax is already out of the amount received.' };
  if (units === 0n && meaning.charge === 'duty' && (meaning.isReversal || (amount ?? 0n) < 0n)) {
    return { skipped: 'Duty on a reversed purchase goes with the purchase.' };
  }

  const date = readCell('date', cells.date, readDate);
  if (date > today()) throw new UnreadableCell(`The date ${quote(cells.date ?? '')} is after today.`);
  const nav = abs(readCell('NAV', cells.nav, readNav) ?? 0n);
  const balance = readCell('balance', cells.balance, readUnits);
  try {
    return { line, date, balance, ...interpret(meaning, { units, nav, amount }, cells) };
  } catch (error) {
    throw error instanceof UnreadableCell ? new UnreadableCell(`${quote(wording)} ${error.message}`) : error;
  }
}
