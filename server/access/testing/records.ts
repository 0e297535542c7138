import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { addDays, today } from '@shared/dates';
import type { Db } from '../../platform/db';
import { outbox } from '../../platform/mail/tables';
import { move, newAction, recommend, RECOMMENDATION } from '../../testing/recommendations';
import { ok } from '../../testing/api-client';
import { writeFeed } from '../../testing/feeds';
import type { Firm } from '../../testing/firm';
import { addFund, row } from '../../testing/holdings';
import { makePdf } from '../../testing/pdf';
import { StatementImporter, SCHEMES, statementOf } from '../../testing/statements';

export const DAY = '2026-01-05';
export const SLOT = { date: addDays(today(), 7), time: '10:00', mode: 'video' };
export const SIP = { amountInr: '500', frequency: 'monthly', nextDate: DAY };
export const REPORT = { title: 'Plan', periodEnd: DAY };
export const PDF = { name: 'plan.pdf', content: await makePdf('Plan') };
export const ARTICLE = { title: 'Draft', body: 'Not yet published.' };

const idOf = async (record: Promise<any>): Promise<string> => (await record).id;
const OF_SCHEME = { schemeCode: SCHEMES.C.code, amountInr: '10' };
let folio = 0;

function makers(firm: Firm, db: Db) {
  const { advisor, client, execution } = firm;
  const create = (path: string, body: object) => idOf(ok(advisor.post(path, { clientId: client.id, ...body })));
  const fund = () =>
    addFund(firm, { meta: { folio: `F${++folio}` }, transactions: [row(DAY, 'buy', 100, 10)], navs: { [DAY]: 10 } });
  let plan: Promise<any> | undefined;
  const planOnce = () =>
    (plan ??= ok(advisor.post('/plans', { clientId: client.id, title: 'Plan', steps: [RECOMMENDATION] })));
  function sendFeed(number: string, type = 'NEW') {
    const { isin, name } = SCHEMES.C;
    const line = {
      house: '1',
      product: '1C',
      isin,
      fund: name,
      folio: number,
      date: DAY,
      type,
      units: '1',
      amount: '10',
    };
    return ok(advisor.upload('/feeds/import', writeFeed('MFSD201', [line])));
  }
  async function waitingFolio(number = `W${++folio}`, type?: string): Promise<string> {
    await sendFeed(number, type);
    return (await ok(advisor.get('/feeds/waiting'))).items.find((item: any) => item.folio === number).id;
  }

  return {
    client: async () => client.id,
    holder: () => create('/holders', { name: `Relative ${++folio}` }),
    dealer: async () => execution.id,
    fund,
    otherFund: fund,
    fundWithLeap: () => addFund(firm, { meta: { folio: `F${++folio}` }, navs: { [addDays(DAY, -1)]: 30, [DAY]: 10 } }),
    advisedFund: () => addFund(firm, { ...OF_SCHEME, meta: { folio: `F${++folio}` } }),
    transaction: async () => (await ok(advisor.get(`/funds/${await fund()}/transactions`))).items[0].id,
    sip: async () => create('/sips', { ...SIP, holdingId: await fund() }),
    async statement() {
      await new StatementImporter(advisor, client).commit(statementOf(`${DAY} A:${++folio} Purchase,100,10,1000`));
      return (await ok(advisor.get(`/statements/imports?clientId=${client.id}`))).items[0].id;
    },
    feed: async () => (await sendFeed(`W${++folio}`)).importId,
    waitingFolio: () => waitingFolio(),
    async folioWithWording() {
      const number = `W${++folio}`;
      await addFund(firm, { ...OF_SCHEME, meta: { folio: number } });
      return waitingFolio(number, `X${folio}`);
    },
    session: () => create('/sessions', SLOT),
    advice: () => idOf(recommend(firm)),
    plan: () => idOf(planOnce()),
    planStep: async () => (await planOnce()).steps[0].id,
    rejectedRecommendation: async () =>
      idOf(ok(client.post(`/recommendations/${await idOf(recommend(firm))}/reject`, { reason: 'Not now' }))),
    action: () => idOf(newAction(firm, OF_SCHEME)),
    doneAction: async () => idOf(ok(move(execution, await newAction(firm, OF_SCHEME), 'done'))),
    owner: async () => (await ok(move(execution, await newAction(firm), 'in_progress'))).owner.id,
    async waitingAction() {
      const { id, version } = await newAction(firm);
      return idOf(ok(execution.put(`/actions/${id}/waiting`, { note: 'Please pay.', version })));
    },
    async actionWithFailedEmail() {
      const { id } = await newAction(firm);
      await expect.poll(async () => (await ok(advisor.get(`/recommendations/${id}`))).emailStatus).toBe('sent');
      await db.update(outbox).set({ status: 'failed' }).where(eq(outbox.recipient, firm.executionTeamEmail));
      return id;
    },
    report: () => idOf(ok(advisor.upload('/reports', PDF, { clientId: client.id, ...REPORT }))),
    request: () =>
      idOf(
        ok(client.post('/service-requests', { category: 'kyc', subject: 'Address', description: 'It has changed.' })),
      ),
    async resolvedRequest() {
      return idOf(ok(execution.patch(`/service-requests/${await this.request()}`, { status: 'resolved' })));
    },
    todo: () => create('/todos', { text: 'Sign' }),
    draft: () => create('/articles', ARTICLE),
    publishedArticle: () => create('/articles', { ...ARTICLE, published: true }),
  } satisfies Record<string, () => Promise<string>>;
}

export type Kind = keyof ReturnType<typeof makers>;
export type Records = (kind: Kind) => Promise<string>;

/** One record of each kind for a firm's client, made when it is first asked for. */
export function recordsOf(firm: Firm, db: Db): Records & { kinds: Kind[] } {
  const make = makers(firm, db);
  const made = new Map<Kind, Promise<string>>();
  const records: Records = (kind) => made.get(kind) ?? made.set(kind, make[kind]()).get(kind)!;
  return Object.assign(records, { kinds: Object.keys(make) as Kind[] });
}
