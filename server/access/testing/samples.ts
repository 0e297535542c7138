/** A request that succeeds, for each route that takes an id. The walk then swaps each id in it for a neighbour's. */
import type { Role } from '@shared/roles';
import { today } from '@shared/dates';
import { RECOMMENDATION } from '../../testing/recommendations';
import type { Upload } from '../../testing/api-client';
import type { Firm } from '../../testing/firm';
import { row } from '../../testing/holdings';
import { uploadNavs } from '../../testing/nav-files';
import { StatementImporter, statementOf } from '../../testing/statements';
import { ARTICLE, DAY, type Kind, PDF, type Records, REPORT, SIP, SLOT } from './records';

export interface Sample {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
  file?: Upload;
}
type Sampler = (my: Records, role: Role, firm: Firm) => Promise<Sample>;

const on =
  (kind: Kind, body?: (my: Records) => Promise<object> | object, params: object = {}): Sampler =>
  async (my) => ({ params: { id: await my(kind), ...params }, body: await body?.(my) });
const forClient =
  (body: (my: Records) => Promise<object> | object, file?: Upload): Sampler =>
  async (my) => ({ body: { clientId: await my('client'), ...(await body(my)) }, file });
const each = (sampler: Sampler, ...routes: string[]) => Object.fromEntries(routes.map((route) => [route, sampler]));

const trade = { date: DAY, units: '1', nav: '10', amountInr: '10' };
const switchOut = async (my: Records) => ({
  ...{ event: 'switch_out', ...trade },
  ...{ otherHoldingId: await my('otherFund'), otherUnits: '1', otherNav: '10', otherAmountInr: '10' },
});
const purchase = async (my: Records) => ({ kind: 'buy', ...trade, date: today(), holdingId: await my('advisedFund') });
const switchOrder = async (my: Records) => ({
  amountInr: '10',
  order: {
    ...{ kind: 'switch', fromHoldingId: await my('fund'), toHoldingId: await my('otherFund') },
    ...{ holderId: await my('client'), sipId: await my('sip') },
  },
});
const ownerOf = async (my: Records) => ({ clientId: await my('client'), holderId: await my('client') });
const STATEMENT = statementOf(`${DAY} B Purchase,7,10,70`);

export const SAMPLES: Record<string, Sampler> = {
  'GET /clients/:id': on('client'),
  'GET /audit': async (my) => ({ query: { actorId: await my('client') } }),
  'PATCH /clients/:id': on('client', () => ({ interests: ['tax'] })),
  ...each(on('client'), 'GET /clients/:id/target', 'DELETE /clients/:id/target', 'GET /clients/:id/benchmark'),
  'PUT /clients/:id/target': on('client', () => ({ shares: { Equity: '100' }, agreedOn: DAY })),
  'PUT /clients/:id/benchmark': on('client', () => ({ schemeCode: null })),

  'POST /holders': forClient(() => ({ name: `Relative ${crypto.randomUUID()}` })),
  ...each(on('holder'), 'GET /holders/:id', 'DELETE /holders/:id'),
  'PATCH /holders/:id': on('holder', () => ({ name: `Relative ${crypto.randomUUID()}` })),

  ...each(on('fund'), 'GET /holdings/:id', 'DELETE /holdings/:id', 'GET /holdings/:id/navs'),
  ...each(on('fund'), 'GET /funds/:id/performance', 'GET /funds/:id/transactions', 'GET /funds/:id/redemption'),
  'POST /holdings': forClient(async (my) => ({
    type: 'real_estate',
    name: 'Plot',
    currentValueInr: '5',
    holderId: await my('holder'),
  })),
  'PATCH /holdings/:id': on('fund', async (my) => ({ name: 'Renamed', holderId: await my('holder') })),
  'POST /holdings/:id/navs': on('fund', () => ({ navs: [{ date: DAY, nav: '10.1' }] })),
  'GET /holdings/:id/navs/:date': on('fund', undefined, { date: DAY }),
  'PUT /holdings/:id/navs/:date': on('fund', () => ({ date: DAY, nav: '10.1' }), { date: DAY }),
  'DELETE /holdings/:id/navs/:date': on('fund', undefined, { date: DAY }),
  'PUT /holdings/:id/nav-leaps/:date': on('fundWithLeap', () => ({ verdict: 'real', nav: '10' }), { date: DAY }),
  'GET /holdings/:id/nav-leaps/:date': on('fundWithLeap', undefined, { date: DAY }),
  'DELETE /holdings/:id/nav-leaps/:date': on('fundWithLeap', undefined, { date: DAY }),
  'POST /holdings/:id/transactions': on('fund', () => ({ transactions: [row(DAY, 'buy', 1, 10)] })),
  'POST /holdings/:id/entries': on('fund', switchOut),
  ...each(on('transaction'), 'GET /transactions/:id', 'DELETE /transactions/:id'),
  'PATCH /transactions/:id': on('transaction', async (my) => ({ ...(await switchOut(my)), event: 'switch_in' })),

  'POST /sips': forClient(async (my) => ({ ...SIP, holdingId: await my('fund') })),
  'GET /sips/:id': on('sip'),
  'PATCH /sips/:id': on('sip', () => ({ status: 'paused' })),
  ...each(on('sip'), 'DELETE /sips/:id', 'POST /sips/:id/end'),
  'POST /sips/suggestions': async (my) => ({ body: { holdingIds: [await my('fund')] } }),
  'POST /sips/:id/instalments': on('sip', () => ({ date: DAY, skipped: true })),

  // NAVs are the whole firm's, so there is no neighbour's upload to keep out.
  'DELETE /navs/imports/:id': async (_my, _role, { admin }) => ({
    params: { id: (await uploadNavs(admin, [{ code: '999' }])).importId },
  }),

  'DELETE /feeds/imports/:id': on('feed'),
  'GET /feeds/waiting/:id': on('folioWithWording'),
  'POST /feeds/waiting/:id/assign': on('waitingFolio', ownerOf),
  'POST /feeds/waiting/:id/settle': on('folioWithWording', () => ({ meaning: 'purchase' })),
  'POST /feeds/assign': async (my) => ({
    body: { assignments: [{ ...(await ownerOf(my)), folioIds: [await my('waitingFolio')] }] },
  }),
  ...each(
    async (my) => ({ body: { folioIds: [await my('waitingFolio')] } }),
    'POST /feeds/ignore',
    'POST /feeds/retry',
  ),

  'DELETE /statements/imports/:id': on('statement'),
  async 'POST /statements/import'(my, _role, { advisor, client }) {
    const [{ key }] = (await new StatementImporter(advisor, client).preview(STATEMENT)).funds;
    const settlements = JSON.stringify({ funds: { [key]: { holdingId: await my('fund') } } });
    return { query: { commit: 'true' }, body: { settlements }, file: { name: 'statement.csv', content: STATEMENT } };
  },

  'GET /recommendations': async (my) => ({ query: { sessionId: await my('session') } }),
  'POST /recommendations': forClient(async (my) => ({
    ...RECOMMENDATION,
    sessionId: await my('session'),
    reissuedFromId: await my('rejectedRecommendation'),
    ...(await switchOrder(my)),
  })),
  'PATCH /recommendations/:id': on('advice', async (my) => ({
    clientId: await my('client'),
    sessionId: await my('session'),
    ...(await switchOrder(my)),
  })),
  ...each(
    on('advice'),
    'DELETE /recommendations/:id',
    'POST /recommendations/:id/approve',
    'GET /recommendations/:id/positions',
    'GET /recommendations/:id/outlook',
  ),
  'POST /recommendations/:id/reject': on('advice', () => ({ reason: 'Not now' })),
  ...each(on('action'), 'GET /recommendations/:id', 'GET /actions/:id/assignees', 'GET /actions/:id/folios'),
  'PATCH /actions/:id': async (my, role) => ({
    params: { id: await my('action') },
    body: {
      actionStatus: 'done',
      version: 2,
      holdingId: await my('advisedFund'),
      transaction: role === 'admin' ? undefined : await purchase(my),
    },
  }),
  'POST /actions/:id/transaction': on('doneAction', async (my) => ({ ...(await purchase(my)), version: 3 })),
  'PUT /actions/:id/owner': on('action', async (my) => ({ ownerId: await my('dealer'), version: 2 })),
  'PUT /actions/:id/waiting': on('action', () => ({ note: 'Please sign the mandate.', version: 2 })),
  'PUT /actions/:id/reference': on('action', () => ({ reference: 'P-1', version: 2 })),
  ...each(
    async (my, role) => (role === 'client' ? {} : { query: { ownerId: await my('owner') } }),
    'GET /actions',
    'GET /actions/summary',
  ),
  'POST /actions/export': forClient(async (my) => ({ ownerId: await my('owner'), ids: [await my('action')] })),
  'POST /actions/bulk': async (my) => ({
    body: { command: 'start', actions: [{ id: await my('action'), version: 2 }] },
  }),
  'POST /recommendations/:id/remind': on('waitingAction'),
  'POST /actions/:id/notes': on('action', () => ({ note: 'A short note' })),
  'POST /actions/:id/withdraw': on('action', () => ({ version: 2, reason: 'No longer needed' })),
  'POST /actions/:id/resend': on('actionWithFailedEmail'),

  ...each(
    forClient(async (my) => ({
      ...{ title: 'Plan', rationale: 'Why', sessionId: await my('session') },
      steps: [{ ...(await switchOrder(my)), sessionId: await my('session') }],
    })),
    'POST /plans',
    'POST /plans/preview',
  ),
  ...each(on('plan'), 'GET /plans/:id', 'GET /plans/:id/outlook', 'DELETE /plans/:id'),
  'POST /plans/:id/decision': on('plan', async (my) => ({
    steps: [{ id: await my('planStep'), version: 1, approve: true }],
  })),
  ...each(
    async (my) => ({
      body: { holdingIds: [await my('fund')], rationale: 'Why', amountInr: '10', order: { kind: 'redemption' } },
    }),
    'POST /recommendations/bulk',
    'POST /recommendations/bulk/preview',
  ),

  'POST /sessions': forClient(() => SLOT),
  ...each(on('session'), 'GET /sessions/:id', 'DELETE /sessions/:id'),
  'POST /sessions/:id/resend': on('session'),
  'PATCH /sessions/:id': on('session', () => ({ status: 'cancelled' })),

  'POST /reports': forClient(() => REPORT, PDF),
  ...each(on('report'), 'GET /reports/:id', 'GET /reports/:id/file', 'DELETE /reports/:id'),
  'PATCH /reports/:id': on('report', () => ({ title: 'Renamed' })),

  ...each(
    forClient(async (my) => ({ from: DAY, asOf: today(), holderId: await my('holder'), replace: true })),
    'POST /reviews',
    'POST /reviews/preview',
  ),
  'GET /reviews/awaiting': async () => ({ query: { from: DAY, asOf: today() } }),

  'GET /service-requests/:id': on('request'),
  'PATCH /service-requests/:id': async (my, role) =>
    role === 'client'
      ? { params: { id: await my('resolvedRequest') }, body: { status: 'closed' } }
      : { params: { id: await my('request') }, body: { status: 'resolved' } },

  'POST /todos': forClient(() => ({ text: 'Sign' })),
  'PATCH /todos/:id': on('todo', () => ({ done: true })),
  ...each(on('todo'), 'GET /todos/:id', 'DELETE /todos/:id'),

  'GET /articles/:id': async (my, role) => ({
    params: { id: await my(role === 'client' ? 'publishedArticle' : 'draft') },
  }),
  'PATCH /articles/:id': on('draft', () => ARTICLE),
  'DELETE /articles/:id': on('draft'),
};
