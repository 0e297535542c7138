/** What staff settled in earlier imports, so that they are asked once. */
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../../platform/db';
import { isOneOf } from '../../../platform/db/sql';
import { holdings } from '../../holdings/tables';
import type { LayoutChoice } from '../read/statement';
import { fundChoices, investorChoices, layoutChoices } from './tables';

export type FundChoice = Omit<typeof fundChoices.$inferSelect, 'seq'>;

/** The holding that each key last stood for. */
export async function findFundChoices(db: Db, clientId: string, keys: readonly string[]): Promise<Map<string, string>> {
  const rows = await db
    .select({ key: fundChoices.key, holdingId: fundChoices.holdingId })
    .from(fundChoices)
    .innerJoin(holdings, eq(holdings.id, fundChoices.holdingId))
    .where(and(eq(holdings.clientId, clientId), isOneOf(fundChoices.key, keys)))
    .orderBy(fundChoices.seq);
  return new Map(rows.map(({ key, holdingId }) => [key, holdingId]));
}

/** A fund whose rows were all elsewhere already has no holding, and is passed over. */
export async function rememberChoices(db: Db, choices: readonly FundChoice[]): Promise<void> {
  await db.execute(sql`
    insert into fund_choices (key, holding_id, import_id)
    select * from json_to_recordset(${JSON.stringify(choices)}::text::json) as it(key text, "holdingId" uuid, "importId" uuid)
    where exists (select from holdings where holdings.id = it."holdingId")`);
}

/** The holder that each key last stood for. */
export async function findInvestorChoices(db: Db, clientId: string): Promise<Map<string, string>> {
  const rows = await db
    .select()
    .from(investorChoices)
    .where(eq(investorChoices.clientId, clientId))
    .orderBy(investorChoices.seq);
  return new Map(rows.map(({ key, holderId }) => [key, holderId]));
}

export async function rememberInvestors(db: Db, choices: (typeof investorChoices.$inferInsert)[]): Promise<void> {
  if (choices.length > 0) await db.insert(investorChoices).values(choices);
}

/** All of them: a firm meets a few layouts, and the file has not been opened yet. */
export async function listLayoutChoices(db: Db, advisorId: string): Promise<Record<string, LayoutChoice>> {
  const rows = await db.select().from(layoutChoices);
  return Object.fromEntries(
    rows.map(({ key, dateOrders, ...said }) => [key, { ...said, dateOrder: dateOrders[advisorId] }]),
  );
}

export async function rememberLayout(db: Db, choice: typeof layoutChoices.$inferSelect): Promise<void> {
  const { key, columns, wordings, dateOrders } = layoutChoices;
  await db
    .insert(layoutChoices)
    .values(choice)
    .onConflictDoUpdate({
      target: key,
      set: {
        columns: sql`coalesce(excluded.columns, ${columns})`,
        wordings: sql`${wordings} || excluded.wordings`,
        dateOrders: sql`${dateOrders} || excluded.date_orders`,
      },
    });
}
