/** The one transaction that completes an action. */
import { and, eq, gte, isNull, notExists, sql } from 'drizzle-orm';
import type { Action, Execution } from '@shared/contracts/actions';
import { inIndia, type IsoDate, toDayNumber } from '@shared/dates';
import { toPaise, toUnits } from '@shared/decimal';
import { formatDate } from '@shared/format';
import type { Caller } from '../../http/caller';
import { conflict, forbidden, found, HttpError, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { type LedgerRow, toLedgerRow } from '../../valuation';
import { createHolding, folioKey } from '../holdings/service';
import { isSameTrade } from '../ledger/same-trade';
import { lockLedger, type NewTransaction, writeLedger } from '../ledger/service';
import { fundTransactions } from '../ledger/tables';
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

/** The advisor may have entered these very figures already, or a statement may have brought the trade as it settled. */
async function findRecorded(db: Db, row: NewTransaction, approvedOn: IsoDate): Promise<string | undefined> {
  const { holdingId, kind, date, reversedOn } = fundTransactions;
  const itsAction = db.select().from(recommendations).where(eq(recommendations.transactionId, fundTransactions.id));
  const isAlike = and(eq(holdingId, row.holdingId), eq(kind, row.kind), gte(date, approvedOn));
  const unclaimed = await db
    .select()
    .from(fundTransactions)
    .where(and(isAlike, isNull(reversedOn), notExists(itsAction)))
    .orderBy(sql`abs(${date} - ${row.date}::date)`);
  const ordered = {
    kind: row.kind,
    day: toDayNumber(row.date),
    units: toUnits(row.units),
    amount: toPaise(row.amountInr),
  };
  const isIdentical = ({ day, units, amount }: LedgerRow): boolean =>
    day === ordered.day && units === ordered.units && amount === ordered.amount;
  const settled = unclaimed.filter(({ importId, origin }) => importId !== null && origin === 'cash').map(toLedgerRow);
  return (unclaimed.map(toLedgerRow).find(isIdentical) ?? settled.find((it) => isSameTrade(ordered, it)))?.id;
}

/** The ledger's refusals tell how many units are held, which is for the advisor alone. */
function withoutFigures(error: unknown, caller: Caller, { date }: Execution): unknown {
  if (!(error instanceof HttpError)) return error;
  if (error.status === 409) {
    return invalid({ nav: "This is about ten or more times off the fund's other NAVs. Check the decimal point." });
  }
  if (error.status !== 422 || caller.role === 'advisor') return error;
  return invalid({ units: `Selling these on ${formatDate(date)} would take more units than are on record.` });
}

/** Gives the id of the transaction in the client's ledger. */
export async function recordExecution(db: Db, caller: Caller, action: Action, execution: Execution): Promise<string> {
  const { kind, date, units, nav, amountInr } = execution;
  const approvedOn = inIndia(action.decidedAt).date;
  if (caller.role === 'admin') throw forbidden('An admin cannot record transactions.');
  if (!action.isFund) throw invalid({ transaction: 'This action is not about a mutual fund.' });
  if (action.executed) throw conflict("This action's transaction is already recorded. The advisor can correct it.");
  if (date < approvedOn) throw invalid({ date: `This cannot be before the approval on ${formatDate(approvedOn)}.` });

  await lockLedger(db, action.clientId);
  const holdingId = await holdingFor(db, action, execution);
  const row = { holdingId, kind, origin: 'cash', date, units, nav, amountInr } as const;
  await addHistoryEvent(db, caller, action.id, { kind: 'recorded' });
  try {
    const recordedId = await findRecorded(db, row, approvedOn);
    return recordedId ?? only(await writeLedger(db, action.clientId, { add: [row] }, { refuseJumps: true })).id;
  } catch (error) {
    throw withoutFigures(error, caller, execution);
  }
}
