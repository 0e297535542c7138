import { and, eq } from 'drizzle-orm';
import type { Outlook } from '@shared/contracts/orders';
import type { Plan, PlanDraft, PlanFields, StepDecision } from '@shared/contracts/plans';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { conflict, found, invalid, notFound } from '../../http/errors';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { listSchemesByCode } from '../navs/queries';
import { type ClientAccount, loadClientAccount, type SizedOrder } from '../orders/account';
import { forecastOrders } from '../orders/outlook';
import { writeOrders } from '../orders/write';
import { type Decision, lockApprovals, storeDecisions } from '../recommendations/decisions';
import { withHistory } from '../recommendations/history';
import { listInPlanOrder } from '../recommendations/queries';
import {
  checkLinks,
  deleteRecommendation,
  insertRecommendations,
  lockPending,
  toAdviceColumns,
} from '../recommendations/service';
import { recommendations } from '../recommendations/tables';
import { plans } from './tables';

type Steps = Pick<PlanFields, 'clientId' | 'sessionId' | 'steps'>;

export async function getPlan(db: Db, caller: Caller, id: string): Promise<Plan> {
  const plan = found(
    await db
      .select()
      .from(plans)
      .where(and(eq(plans.id, id), inScope(caller, plans.clientId))),
  );
  return { ...plan, steps: await withHistory(db, caller, await listInPlanOrder(db, eq(recommendations.planId, id))) };
}

async function writeSteps(
  db: Db,
  caller: Caller,
  { clientId, sessionId, steps }: Steps,
): Promise<[ClientAccount, (SizedOrder | null)[]]> {
  await checkLinks(db, caller, { clientId, sessionId });
  for (const step of steps) if (step.sessionId || step.schemeCode) await checkLinks(db, caller, { ...step, clientId });
  const account = await loadClientAccount(db, clientId);
  return [account, await writeOrders(db, account, steps, (at) => `steps.${at}.`)];
}

export async function previewPlan(db: Db, caller: Caller, fields: Steps): Promise<PlanDraft> {
  const [account, written] = await writeSteps(db, caller, fields);
  const columns = fields.steps.map((step, at) => toAdviceColumns({ ...step, rationale: '' }, written[at] ?? null));
  const schemes = await listSchemesByCode(
    db,
    columns.flatMap(({ schemeCode }) => schemeCode ?? []),
  );
  const advice = columns.map((step, at) => ({
    ...step,
    order: written[at]?.order ?? null,
    schemeName: schemes.find(({ schemeCode }) => schemeCode === step.schemeCode)?.name ?? null,
  }));
  return { ...(await forecastOrders(db, account, written)), advice };
}

export async function createPlan(db: Db, caller: Caller, fields: PlanFields): Promise<string> {
  const { clientId, title, rationale, sessionId } = fields;
  const [, written] = await writeSteps(db, caller, fields);
  const { id: planId } = only(await db.insert(plans).values({ clientId, title, rationale }).returning());
  const rows = fields.steps.map((step, at) => {
    const own = { ...step, rationale: (step.rationale ?? rationale)!, sessionId: step.sessionId ?? sessionId };
    return { ...toAdviceColumns(own, written[at] ?? null), clientId, planId, planStep: at + 1 };
  });
  await insertRecommendations(db, caller, rows);
  return planId;
}

export async function forecastPlan(db: Db, { clientId, steps }: Plan, leftOut: readonly string[]): Promise<Outlook> {
  const counted = steps.map(({ id, status, order, amountInr }) =>
    order && status === 'pending' && !leftOut.includes(id) ? { order, amountInr } : null,
  );
  return forecastOrders(db, await loadClientAccount(db, clientId), counted);
}

export async function decidePlan(
  db: Db,
  client: Caller,
  id: string,
  choices: readonly StepDecision[],
  appUrl: string,
): Promise<void> {
  await lockApprovals(db, client.id);
  const { steps } = await getPlan(db, client, id);
  if (choices.some((choice) => !steps.some((step) => step.id === choice.id))) throw notFound();
  if (steps.some(({ status }) => status !== 'pending'))
    throw conflict('This plan was already decided, and that is final.');

  const decisions: Decision[] = [];
  for (const step of steps) {
    const [choice, another] = choices.filter((it) => it.id === step.id);
    if (!choice || another) throw invalid({ steps: `Decide each step once. “${step.title}” needs one decision.` });
    const row = await lockPending(db, client, step.id, choice.version);
    decisions.push({ row, rejectReason: choice.approve ? null : choice.reason! });
  }
  await storeDecisions(db, client, decisions, appUrl);
}

export async function deletePlan(db: Db, caller: Caller, id: string): Promise<void> {
  for (const step of (await getPlan(db, caller, id)).steps) await deleteRecommendation(db, caller, step.id);
}
