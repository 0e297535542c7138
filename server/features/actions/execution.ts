/** The one transaction that completes an action. */
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Action, Execution } from '@shared/contracts/actions';
import { inIndia } from '@shared/dates';
import { abs, toPaise } from '@shared/decimal';
import { folioKey } from '@shared/folio';
import { formatDate, formatRupees } from '@shared/format';
import type { Caller } from '../../http/caller';
import { conflict, forbidden, found, HttpError, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { createHolding } from '../holdings/service';
import { lockLedger } from '../ledger/service';
import { recordTrade } from '../ledger/typed';
import { listSchemesByCode } from '../navs/queries';
import { addHistoryEvent } from '../recommendations/history';
import { listFolios } from '../recommendations/positions';
import { recommendations } from '../recommendations/tables';

async function openHolding(db: Db, { clientId, schemeCode }: Action, { kind, folio }: Execution): Promise<string> {
  if (kind === 'sell') throw invalid({ kind: 'The client has no such holding to sell from.' });
  if (!schemeCode) throw invalid({ folio: 'This fund has no scheme code, so the advisor must add the folio first.' });
  const { name } = only(await listSchemesByCode(db, [schemeCode]));
  return (await createHolding(db, { clientId, type: 'mutual_fund', name, schemeCode, meta: { folio } })).id;
}

async function holdingFor(db: Db, action: Action, execution: Execution): Promise<string> {
  const { holdingId, folio } = execution;
  const folios = await listFolios(db, action.id);
  if (holdingId) return found(folios.filter((it) => it.holdingId === holdingId)).holdingId;
  const [match, another] = folio ? folios.filter((it) => folioKey(it.folio) === folioKey(folio)) : folios;
  if (another) throw invalid({ holdingId: 'The client holds this fund in several folios. Choose one.' });
  return match?.holdingId ?? openHolding(db, action, execution);
}

/** The rows that completed the client's actions. */
async function listExecutedRows(db: Db, clientId: string): Promise<Set<string | null>> {
  const { transactionId } = recommendations;
  const rows = await db
    .select({ id: transactionId })
    .from(recommendations)
    .where(and(eq(recommendations.clientId, clientId), isNotNull(transactionId)));
  return new Set(rows.map(({ id }) => id));
}

/** Over 10% from what the client approved, an amount is more often a slip. */
function describeAmountDoubt({ amountInr: approved }: Action, { amountInr }: Execution): string | null {
  if (approved === null || abs(toPaise(amountInr) - toPaise(approved)) * 10n <= toPaise(approved)) return null;
  return `The client approved ${formatRupees(approved)}, and this is ${formatRupees(amountInr)}.`;
}

/** The ledger's refusals tell how many units are held, which is for the advisor alone. */
function withoutFigures(error: unknown, caller: Caller, { date }: Execution): unknown {
  if (!(error instanceof HttpError) || error.status !== 422 || caller.role === 'advisor') return error;
  return invalid({ units: `Selling these on ${formatDate(date)} would take more units than are on record.` });
}

/** Gives the id of the transaction in the client's ledger. */
export async function recordExecution(db: Db, caller: Caller, action: Action, execution: Execution): Promise<string> {
  const { kind, date, units, nav, amountInr, confirmJump } = execution;
  const approvedOn = inIndia(action.decidedAt).date;
  if (caller.role === 'admin') throw forbidden('An admin cannot record transactions.');
  if (!action.isFund) throw invalid({ transaction: 'This action is not about a mutual fund.' });
  if (action.executed) throw conflict("This action's transaction is already recorded. The advisor can correct it.");
  if (date < approvedOn) throw invalid({ date: `This cannot be before the approval on ${formatDate(approvedOn)}.` });

  await lockLedger(db, action.clientId);
  const holdingId = await holdingFor(db, action, execution);
  const row = { holdingId, kind, origin: 'cash', date, units, nav, amountInr } as const;
  await addHistoryEvent(db, caller, action.id, { kind: 'recorded' });
  const executed = await listExecutedRows(db, action.clientId);
  try {
    return await recordTrade(db, action.clientId, [row], {
      confirmJump,
      doubt: describeAmountDoubt(action, execution),
      // The advisor may have typed the trade already, or a statement may have brought it as it settled.
      joins: ({ id, date, cause }) => date >= approvedOn && cause !== 'opening' && !executed.has(id),
    });
  } catch (error) {
    throw withoutFigures(error, caller, execution);
  }
}
