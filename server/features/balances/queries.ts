/** Every fragment here is for a query on `registrar_balances` joined to `holdings`, under those names. */
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { RegistrarBalance } from '@shared/contracts/balances';
import { tidyUnits } from '@shared/decimal';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { holdings } from '../holdings/tables';
import { registrarBalances } from './tables';

export const ROW_UNITS: SQL<string> = sql`(
  select coalesce(sum(case t.kind when 'buy' then t.units when 'sell' then -t.units end), 0) from fund_transactions t
  where t.holding_id = registrar_balances.holding_id and t.date <= registrar_balances.date and t.reversed_on is null)`;

/** Our units on the balance's day. Only a holding that has changed since it was checked is added up again. */
export const OUR_UNITS: SQL<string> = sql`(registrar_balances.restated_units +
  case when registrar_balances.revision = holdings.revision then registrar_balances.row_units else ${ROW_UNITS} end)`;

/** Registrars give three decimals, and typed units may have four. */
export const AGREES: SQL<boolean> = sql`(abs(${OUR_UNITS} - registrar_balances.units) < 0.001)`;

/** A subquery of the clients who have a fund whose units differ from the registrar's. It stands on its own. */
export const CLIENTS_WHO_DIFFER: SQL = sql`(
  select holdings.client_id from registrar_balances join holdings on holdings.id = registrar_balances.holding_id
  where not ${AGREES})`;

export const IS_OF_HOLDING = eq(holdings.id, registrarBalances.holdingId);

export async function findBalances(db: Db, holdingIds: readonly string[]): Promise<Map<string, RegistrarBalance>> {
  const rows = await db
    .select({ id: holdings.id, date: registrarBalances.date, units: registrarBalances.units, agrees: AGREES })
    .from(registrarBalances)
    .innerJoin(holdings, and(IS_OF_HOLDING, isOneOf(holdings.id, holdingIds)));
  return new Map(rows.map(({ id, date, units, agrees }) => [id, { date, units: tidyUnits(units), agrees }]));
}
