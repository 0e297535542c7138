/** Keeps each holding's latest balance from a registrar, whichever file gave it. */
import { and, type SQL, sql } from 'drizzle-orm';
import { groupBy } from '@shared/collections';
import { type IsoDate, toDayNumber } from '@shared/dates';
import { fromUnits, sum, type Units } from '@shared/decimal';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { type Fund, replayUnits, unitsAdded } from '../../valuation';
import { isCounted } from '../../valuation/rows';
import { holdings } from '../holdings/tables';
import { loadFunds } from '../ledger/funds';
import { NAV_REVISION } from '../navs/changes';
import { IS_OF_HOLDING, ROW_UNITS } from './queries';
import { type BalanceReport, registrarBalances } from './tables';

const REPORTS_KEPT = 8;
const CHECKED_AT_ONCE = 200;

export interface NewBalance {
  holdingId: string;
  date: IsoDate;
  units: Units;
  /** The statement's import or the feed's. */
  importId: string | null;
}

/** What the replay holds at the close of a day, beyond the plain sum of the rows. */
function countRestatedUnits(fund: Fund, date: IsoDate): Units {
  const day = toDayNumber(date);
  const held = replayUnits(fund).steps.findLast(({ row }) => row.day <= day)?.units ?? 0n;
  return held - sum(fund.rows.filter((row) => isCounted(row) && row.day <= day).map(unitsAdded));
}

/** Adds up each holding's rows. Only one that then differs is replayed, to see whether its face value has changed. */
export async function checkBalances(db: Db, holdingIds: readonly string[]): Promise<void> {
  if (holdingIds.length === 0) return;
  const { rows } = await db.execute<{ id: string; clientId: string; date: IsoDate }>(sql`
    with checked as (
      update registrar_balances
      set row_units = ${ROW_UNITS}, revision = holdings.revision, restated_units = 0, nav_revision = ${NAV_REVISION}
      from holdings where ${IS_OF_HOLDING} and ${isOneOf(registrarBalances.holdingId, holdingIds)}
      returning holding_id as id, client_id as "clientId", date, units, row_units)
    select id, "clientId", date::text from checked where units <> row_units and row_units <> 0`);

  for (const [clientId, differing] of groupBy(rows, (row) => row.clientId)) {
    const funds = await loadFunds(db, clientId);
    for (const { id, date } of differing) {
      const fund = funds.find((it) => it.id === id);
      const restated = fund ? countRestatedUnits(fund, date) : 0n;
      if (restated === 0n) continue;
      await db.execute(
        sql`update registrar_balances set restated_units = ${fromUnits(restated)} where holding_id = ${id}`,
      );
    }
  }
}

async function replaceReports(db: Db, reportsOf: ReadonlyMap<string, BalanceReport[]>): Promise<void> {
  const kept = [...reportsOf].flatMap(([id, reports]) => (reports[0] ? { id, ...reports[0], reports } : []));
  const emptied = [...reportsOf].flatMap(([id, reports]) => (reports[0] ? [] : id));
  if (emptied.length > 0) await db.delete(registrarBalances).where(isOneOf(registrarBalances.holdingId, emptied));
  if (kept.length === 0) return;
  await db.execute(sql`
    insert into registrar_balances (holding_id, date, units, reports)
    select * from json_to_recordset(${JSON.stringify(kept)}::text::json) as (id uuid, date date, units numeric, reports jsonb)
    on conflict (holding_id) do update set date = excluded.date, units = excluded.units, reports = excluded.reports`);
  await checkBalances(db, [...reportsOf.keys()]);
}

async function readReports(db: Db, where: SQL | undefined): Promise<Map<string, BalanceReport[]>> {
  const rows = await db
    .select({ id: holdings.id, reports: registrarBalances.reports })
    .from(registrarBalances)
    .innerJoin(holdings, IS_OF_HOLDING)
    .where(where);
  return new Map(rows.map(({ id, reports }) => [id, reports]));
}

/**
 * Call it after the file's rows are stored, holding the clients' locks. The latest day stands, and of two for one day
 * the later upload. Gives the balances that were known already.
 */
export async function storeBalances<Balance extends NewBalance>(
  db: Db,
  balances: readonly Balance[],
): Promise<Set<Balance>> {
  const known = new Set<Balance>();
  if (balances.length === 0) return known;
  const holdingIds = balances.map(({ holdingId }) => holdingId);
  const reportsOf = await readReports(db, isOneOf(holdings.id, holdingIds));
  for (const balance of balances) {
    const report = { date: balance.date, units: fromUnits(balance.units), importId: balance.importId };
    const earlier = reportsOf.get(balance.holdingId) ?? [];
    if (earlier.some(({ date, units }) => date === report.date && units === report.units)) {
      known.add(balance);
      // A file that is imported again has no import of its own, so this copy could never be undone.
      if (report.importId === null) continue;
    }
    const latestFirst = [report, ...earlier].sort((a, b) => b.date.localeCompare(a.date));
    reportsOf.set(balance.holdingId, latestFirst.slice(0, REPORTS_KEPT));
  }
  await replaceReports(db, reportsOf);
  return known;
}

const isReportedBy = (importId: string): SQL =>
  sql`${registrarBalances.reports} @> ${JSON.stringify([{ importId }])}::text::jsonb`;

export async function listClientsWithBalancesOf(db: Db, importId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: holdings.clientId })
    .from(registrarBalances)
    .innerJoin(holdings, IS_OF_HOLDING)
    .where(isReportedBy(importId));
  return rows.map(({ id }) => id);
}

/** Each holding goes back to the balance before this import's. The caller holds the clients' locks. */
export async function removeBalances(db: Db, importId: string, clientIds: readonly string[]): Promise<void> {
  const reportsOf = await readReports(db, and(isOneOf(holdings.clientId, clientIds), isReportedBy(importId)));
  const others = (reports: BalanceReport[]): BalanceReport[] => reports.filter((it) => it.importId !== importId);
  await replaceReports(db, new Map([...reportsOf].map(([id, reports]) => [id, others(reports)])));
}

/** Checks again the holdings that have changed, so that reads stay quick, and those that newer NAVs may explain. */
export async function recheckBalances(db: Db): Promise<void> {
  const due = await db.select({ id: holdings.id }).from(registrarBalances).innerJoin(holdings, IS_OF_HOLDING).where(sql`
    registrar_balances.revision is distinct from holdings.revision
    or (units <> row_units and nav_revision is distinct from ${NAV_REVISION})`);
  while (due.length > 0) {
    const slice = due.splice(0, CHECKED_AT_ONCE).map(({ id }) => id);
    await db.transaction(async (tx) => {
      // An import checks those that it holds, and waiting for them could deadlock with it.
      const free = await tx
        .select({ id: registrarBalances.holdingId })
        .from(registrarBalances)
        .where(isOneOf(registrarBalances.holdingId, slice))
        .for('update', { skipLocked: true });
      await checkBalances(
        tx,
        free.map(({ id }) => id),
      );
    });
  }
}
