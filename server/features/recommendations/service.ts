import { eq } from 'drizzle-orm';
import {
  adviceProblems,
  type RecommendationFields,
  type recommendationRoutes,
} from '@shared/contracts/recommendations';
import type { ParsedRequestOf } from '@shared/contracts/route';
import { writeInstrument, writeTitle } from '@shared/orders';
import { resolveClient } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { conflict, invalid, notFound, refuseProblems } from '../../http/errors';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { lockLedger } from '../ledger/service';
import { isKnownScheme } from '../navs/queries';
import { addNews } from '../news/queue';
import { loadClientAccount, type SizedOrder } from '../orders/account';
import { toOrder, toOrderColumns } from '../orders/columns';
import { writeOrders } from '../orders/write';
import { plans } from '../plans/tables';
import { holdSession } from '../sessions/queries';
import { lockRecommendation, saveNextVersion } from './queries';
import { type RecommendationRow, recommendations } from './tables';
import { withdrawAction } from './withdrawal';

type NewRecommendation = ParsedRequestOf<typeof recommendationRoutes.create>['body'];
type Edit = ParsedRequestOf<typeof recommendationRoutes.update>['body'];

/** Holds a recommendation that is still pending, and still reads as the caller saw it. */
export async function lockPending(db: Db, caller: Caller, id: string, version?: number): Promise<RecommendationRow> {
  const row = await lockRecommendation(db, caller, id);
  if (row.status !== 'pending') throw conflict(`This recommendation was already ${row.status}, and that is final.`);
  if (version !== undefined && version !== row.version) {
    throw conflict('This recommendation has changed since you opened it. Please read it again.');
  }
  return row;
}

export async function checkLinks(
  db: Db,
  caller: Caller,
  { clientId, sessionId, schemeCode }: Pick<NewRecommendation, 'clientId' | 'sessionId' | 'schemeCode'>,
): Promise<void> {
  await resolveClient(db, caller, clientId);
  if (sessionId) await holdSession(db, clientId, sessionId);
  if (schemeCode && !(await isKnownScheme(db, schemeCode))) {
    throw invalid({ schemeCode: 'No scheme has this code. Upload a NAV file that lists it.' });
  }
}

export type NewRow = Omit<typeof recommendations.$inferInsert, 'advisorId'>;

/** An order writes the instrument and the scheme, so that what the client reads is what will be done. */
export function toAdviceColumns(
  fields: Omit<RecommendationFields, 'order'>,
  written: SizedOrder | null,
): Omit<NewRow, 'clientId'> & Pick<RecommendationRow, 'amountInr' | 'schemeCode'> {
  const { title, rationale, instrument, sessionId = null, amountInr = null, schemeCode = null } = fields;
  const columns = { rationale, sessionId, ...toOrderColumns(written && written.order) };
  if (!written) return { ...columns, title: title!, instrument: instrument!, amountInr, schemeCode };
  const { order } = written;
  return {
    ...columns,
    title: title ?? writeTitle(order),
    instrument: writeInstrument(order),
    amountInr: written.amountInr,
    schemeCode: (order.to ?? order.from)!.schemeCode,
  };
}

async function writeAdvice(db: Db, fields: RecommendationFields & { clientId: string }): Promise<NewRow> {
  const { clientId } = fields;
  const written = fields.order ? only(await writeOrders(db, await loadClientAccount(db, clientId), [fields])) : null;
  return { ...toAdviceColumns(fields, written), clientId };
}

/** All new advice is stored here. Gives the ids in the same order. */
export async function insertRecommendations(db: Db, advisor: Caller, rows: readonly NewRow[]): Promise<string[]> {
  if (rows.length === 0) return [];
  const created = await db
    .insert(recommendations)
    .values(rows.map((row) => ({ ...row, advisorId: advisor.id })))
    .returning({ id: recommendations.id, clientId: recommendations.clientId });
  await addNews(db, 'advice', created);
  return created.map(({ id }) => id);
}

/** What is replaced must not be carried out as well, so an action that is not done is withdrawn. */
async function retireOriginal(db: Db, caller: Caller, clientId: string, id: string, appUrl: string): Promise<void> {
  await lockLedger(db, clientId);
  const original = await lockRecommendation(db, caller, id);
  if (original.clientId !== clientId) throw notFound();
  if (original.status === 'pending') throw conflict('This recommendation is still pending. Edit it instead.');
  if (await db.$count(recommendations, eq(recommendations.reissuedFromId, id))) {
    throw conflict('This recommendation has already been reissued.');
  }
  if (original.actionStatus === null || original.actionStatus === 'done' || original.withdrawnAt) return;
  const reason = original.failureReason ?? 'Replaced by a new recommendation.';
  await withdrawAction(db, caller, { id, reason }, appUrl);
}

export async function createRecommendation(
  db: Db,
  caller: Caller,
  fields: NewRecommendation,
  appUrl: string,
): Promise<string> {
  const { clientId, reissuedFromId } = fields;
  await checkLinks(db, caller, fields);
  if (reissuedFromId) await retireOriginal(db, caller, clientId, reissuedFromId, appUrl);
  return only(await insertRecommendations(db, caller, [{ ...(await writeAdvice(db, fields)), reissuedFromId }]));
}

/** What an order wrote is left out, to be written again from the order as it is edited. */
function toFields(row: RecommendationRow): RecommendationFields & { clientId: string } {
  const order = toOrder(row);
  if (!order) return row;
  const title = row.title === writeTitle(order) ? null : row.title;
  return { ...row, order, title, instrument: null, schemeCode: null };
}

export async function editRecommendation(db: Db, caller: Caller, id: string, edit: Edit): Promise<void> {
  const { version, ...changes } = edit;
  const row = await lockPending(db, caller, id, version);
  const edited = { ...toFields(row), ...(changes.order?.allUnits && { amountInr: null }), ...changes };
  await checkLinks(db, caller, edited);
  if (edited.clientId !== row.clientId && (row.reissuedFromId || row.planId)) {
    throw invalid({
      clientId: `A ${row.planId ? 'step of a plan' : 'reissued recommendation'} stays with its client.`,
    });
  }
  refuseProblems(adviceProblems(edited));
  await saveNextVersion(db, row, { ...(await writeAdvice(db, edited)), advisorId: caller.id });
  if (edited.clientId !== row.clientId) await addNews(db, 'advice', [{ id, clientId: edited.clientId }]);
}

/** A plan goes with its last step. */
export async function deleteRecommendation(db: Db, caller: Caller, id: string): Promise<void> {
  const { planId } = await lockPending(db, caller, id);
  await db.delete(recommendations).where(eq(recommendations.id, id));
  if (planId && !(await db.$count(recommendations, eq(recommendations.planId, planId)))) {
    await db.delete(plans).where(eq(plans.id, planId));
  }
}
