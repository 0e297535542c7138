/** The likeliest reason why a fund's units differ from the registrar's. The first that fits is given. */
import type { Difference } from '@shared/contracts/balances';
import { type IsoDate, toDayNumber } from '@shared/dates';
import { abs, fromUnits, sum, type Units } from '@shared/decimal';
import { formatDate, formatUnits } from '@shared/format';
import { faceValuePower, type LedgerRow, unitsAdded } from '../../valuation';
import { isCounted } from '../../valuation/rows';

/** A registrar posts a trade up to this long after its day. */
const POSTING_DAYS = 7;
/** 0.01 units. */
const ROUNDING = 100n;
/** A SIP's units move with the NAV, by less than a tenth in a month. */
const INSTALMENT_PARTS = 10n;
const SIP_GAP_DAYS = 100;

interface Comparison {
  rows: readonly LedgerRow[];
  date: IsoDate;
  ours: Units;
  theirs: Units;
  hasWaitingRows: boolean;
}

type Cause = [Difference['cause'], string];

const describeTrade = ({ kind, units, date }: LedgerRow): string =>
  `${kind === 'buy' ? 'purchase' : 'sale'} of ${formatUnits(fromUnits(units))} units on ${formatDate(date)}`;

/** Whether the first few of these rows add up to `units`. */
const startsWithSum = (rows: readonly LedgerRow[], units: Units): boolean =>
  rows.some((_, at) => sum(rows.slice(0, at + 1).map(unitsAdded)) === units);

function findInRows({ rows, date, ours, theirs }: Comparison): Cause | undefined {
  const [day, excess] = [toDayNumber(date), ours - theirs];
  const reversed = rows.findLast((row) => !isCounted(row) && row.day <= day && unitsAdded(row) === -excess);
  if (reversed) {
    const remedy = 'If it was rejected after this balance, the next one will agree.';
    return [
      'reversed_trade',
      `The registrar still counts the ${describeTrade(reversed)}, which we have as reversed. ${remedy}`,
    ];
  }

  const counted = rows.filter((row) => isCounted(row) && row.units > 0n);
  const near = counted.filter((row) => Math.abs(row.day - day) <= POSTING_DAYS);
  const [before, after] = [near.filter((row) => row.day <= day).reverse(), near.filter((row) => row.day > day)];
  if (startsWithSum(before, excess)) {
    return [
      'timing',
      `The registrar may not have posted the ${describeTrade(before[0]!)} yet. Wait for the next balances.`,
    ];
  }
  if (startsWithSum(after, -excess)) {
    return ['timing', `The registrar already counts the ${describeTrade(after[0]!)}. Check its date.`];
  }

  const extra = counted.findLast((row) => row.day <= day && unitsAdded(row) === excess);
  return (
    extra && [
      'extra_trade',
      `The ${describeTrade(extra)} is the whole difference. It may have been rejected, or entered twice.`,
    ]
  );
}

function isInstalment({ rows, date, ours, theirs }: Comparison): boolean {
  const last = rows.findLast((row) => row.origin === 'sip' && isCounted(row) && row.date <= date);
  if (!last || toDayNumber(date) - last.day > SIP_GAP_DAYS) return false;
  return abs(theirs - ours - last.units) * INSTALMENT_PARTS <= last.units;
}

export function findLikelyCause(comparison: Comparison): Cause {
  const { rows, date, ours, theirs, hasWaitingRows } = comparison;
  if (hasWaitingRows) return ['waiting_rows', 'Some of this folio’s rows are waiting. Settle them first.'];
  if (!rows.some((row) => row.date <= date)) {
    return ['no_history', 'We have no transactions to that day. Import the history, or enter an opening balance.'];
  }
  const inRows = findInRows(comparison);
  if (inRows) return inRows;
  if (ours > 0n && theirs > 0n && faceValuePower(Number(ours) / Number(theirs)) !== 0) {
    return [
      'face_value',
      'The units differ by a power of ten, as after a change of face value. Upload the NAV history.',
    ];
  }
  if (abs(ours - theirs) <= ROUNDING) {
    return [
      'rounding',
      'Units were probably rounded when they were typed or exported. Import the registrar’s history.',
    ];
  }
  const remedy = 'Import the registrar’s transactions for the days that we lack.';
  if (isInstalment(comparison)) return ['missing_instalment', `About one SIP instalment is missing. ${remedy}`];
  return ours < theirs
    ? ['missing_purchase', `A purchase, a reinvested dividend or earlier history is missing. ${remedy}`]
    : ['missing_sale', `A sale or a rejection is missing. ${remedy}`];
}
