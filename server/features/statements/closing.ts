/** A statement's closing balances, which are the registrar's word on each fund. */
import type { StatementProblem } from '@shared/contracts/statements';
import { fromUnits } from '@shared/decimal';
import { folioKey } from '@shared/folio';
import { formatUnits } from '@shared/format';
import type { NewBalance } from '../balances/store';
import type { Plan } from './plan';
import type { IdentifiedFund } from './plan/placement';

/** A fund with no rows in the statement's period is not planned, but the client may hold it. */
function findHoldingId(fund: IdentifiedFund, { byFund, holdings }: Plan): string | undefined {
  const isIt = ({ stored, schemeCode, folio }: Plan['holdings'][number]): boolean =>
    stored !== null && schemeCode === fund.scheme?.schemeCode && folioKey(folio) === folioKey(fund.folio);
  return byFund.get(fund)?.holding.id ?? fund.holdingId ?? holdings.find(isIt)?.id;
}

/** One for each holding that is stored, or is about to be. Funds that staff put in one holding add up. */
export function listClosingBalances(funds: readonly IdentifiedFund[], plan: Plan): Omit<NewBalance, 'importId'>[] {
  const kept = new Set(plan.holdings.flatMap(({ id, stored, rows }) => (stored || rows.length > 0 ? id : [])));
  const balances = new Map<string, Omit<NewBalance, 'importId'>>();
  for (const fund of funds) {
    const holdingId = findHoldingId(fund, plan);
    if (!fund.closing || !holdingId || !kept.has(holdingId)) continue;
    const units = fund.closing.units + (balances.get(holdingId)?.units ?? 0n);
    balances.set(holdingId, { holdingId, date: fund.closing.date, units });
  }
  return [...balances.values()];
}

/** Units that the registrar shows must not drop out of the portfolio unseen. */
export function findUnheldBalance(fund: IdentifiedFund, plan: Plan): StatementProblem | null {
  if (!fund.closing?.units || findHoldingId(fund, plan)) return null;
  const held = `The statement shows ${formatUnits(fromUnits(fund.closing.units))} units, all bought before its period.`;
  const message = `${held} Ask for a statement from before the first purchase, or leave this fund out.`;
  return { row: fund.closing.line, message, fundKey: fund.key, settleWith: 'omission' };
}
