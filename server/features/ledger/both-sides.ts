/** Keeps the two funds' sides of a switch or a transfer from parting. */
import type { LedgerEvent } from '@shared/contracts/ledger';
import { hasOtherFund, type LedgerEventFields } from '@shared/contracts/ledger-events';
import type { Problems } from '@shared/contracts/problems';
import { amountOf, fromPaise, type Paise, toPaise, toPrice, toUnits } from '@shared/decimal';
import { formatRupees } from '@shared/format';
import { EVENTS } from '@shared/ledger';
import { isSameValue } from '../../valuation/rows';
import { isNear } from './draft/same-trade';

const SIDES = [
  { units: 'units', nav: 'nav', amount: 'amountInr' },
  { units: 'otherUnits', nav: 'otherNav', amount: 'otherAmountInr' },
] as const;
type Side = (typeof SIDES)[number];

const isSwitch = ({ event }: LedgerEventFields): boolean => EVENTS[event].row.origin === 'switch';
const worthOf = (event: LedgerEventFields, { units, nav }: Side): Paise =>
  amountOf(toUnits(event[units] ?? '0'), toPrice(event[nav] ?? '0'));
const amountIn = (event: LedgerEventFields, { amount }: Side): Paise => toPaise(event[amount] ?? '0');

/** Stamp duty and STT explain a small gap between a switch's amounts, and nothing explains a large one. */
export function switchProblems(event: LedgerEventFields): Problems {
  if (!hasOtherFund(event) || !isSwitch(event)) return {};
  const [own, other] = [amountIn(event, SIDES[0]), amountIn(event, SIDES[1])];
  if (isSameValue(Number(own), Number(other))) return {};
  const [here, there] = [own, other].map((amount) => formatRupees(fromPaise(amount)));
  return { otherAmountInr: `A switch moves one sum, but this is ${here} in one fund and ${there} in the other.` };
}

/** An edit of what one fund moves needs the other's figures too, unless the two still agree. */
export function oneSidedProblems(stored: LedgerEvent, changes: Partial<LedgerEventFields>): Problems {
  const edited = { ...stored, ...changes };
  if (!hasOtherFund(edited) || edited.otherHoldingId !== stored.otherHoldingId) return {};
  const isKept = (before: bigint, after: bigint): boolean => before === after || isNear(before, after);

  for (const [side, opposite] of [SIDES, [SIDES[1], SIDES[0]]] as const) {
    if (changes[opposite.units] !== undefined) continue;
    const keepsUnits = isKept(toUnits(stored[side.units] ?? '0'), toUnits(edited[side.units] ?? '0'));
    const keepsWorth = keepsUnits || isNear(worthOf(stored, side), worthOf(edited, side));
    const keepsAmount = !isSwitch(edited) || isKept(amountIn(stored, side), amountIn(edited, side));
    const agree = (valueOf: typeof worthOf): boolean => isNear(valueOf(edited, side), valueOf(edited, opposite));
    if ((keepsWorth || agree(worthOf)) && (keepsAmount || agree(amountIn))) continue;
    return {
      [opposite.units]: 'The other side has changed. Correct this one too, or save it as it is if it is right.',
    };
  }
  return {};
}
