import { addDays, today } from '../shared/dates';
import { addFund, row } from '../server/testing/holdings';
import { uploadNavs } from '../server/testing/nav-files';
import { addEquityFund, listOrderSchemes } from '../server/testing/orders';
import { makePdf } from '../server/testing/pdf';
import { move, newAction, recommend, RECOMMENDATION } from '../server/testing/recommendations';
import { listSchemes, StatementImporter, statementOf } from '../server/testing/statements';
import { DESK, expect, ok, screenOf, signIn, test } from './support';
import { GAPS_MS, testDoubleTaps } from './support/double-tap';

const DAY = '2026-01-05';
const SLOT = { date: addDays(today(), 7), time: '10:00', mode: 'video' };
const REQUEST = { category: 'kyc', subject: 'Address', description: 'It has changed.' };

const at = (firm, path) => `/clients/${firm.client.id}/${path}`;
const idOf = async (reply) => (await ok(reply)).id;
const create = (firm, path, body) => idOf(firm.advisor.post(path, { clientId: firm.client.id, ...body }));
const fund = (firm) => addFund(firm, { transactions: [row(DAY, 'buy', 100, 10)], navs: { [DAY]: 10 } });
const sip = async (firm) =>
  create(firm, '/sips', { holdingId: await fund(firm), amountInr: '500', frequency: 'monthly', nextDate: DAY });
const twice = async (make, path) => (await make(), await make(), path);

const plan = (firm) => create(firm, '/plans', { title: 'Rebalance', steps: [RECOMMENDATION, RECOMMENDATION] });

async function purchase(firm) {
  await listOrderSchemes(firm.admin);
  return { order: { kind: 'purchase', toHoldingId: await addEquityFund(firm, { meta: {} }) }, amountInr: '5000' };
}

testDoubleTaps({
  approve: {
    role: 'client',
    prepare: async (firm) => `/advice/${(await recommend(firm)).id}`,
    tap: 'Approve',
    confirm: 'Approve',
  },
  reject: {
    role: 'client',
    prepare: async (firm) => `/advice/${(await recommend(firm)).id}`,
    tap: 'Reject',
    fill: 'Reason',
    confirm: 'Reject',
  },
  'confirm an order': {
    role: 'client',
    prepare: async (firm) => `/advice/${(await recommend(firm, await purchase(firm))).id}`,
    tap: 'Approve',
    confirm: /^Confirm and send/,
  },
  'confirm a plan': {
    role: 'client',
    prepare: async (firm) => `/advice/plans/${await plan(firm)}`,
    async reach(page) {
      for (const name of ['Step 1', 'Step 2'])
        await page.getByRole('group', { name }).getByRole('radio', { name: 'Approve' }).click();
    },
    tap: 'Review my choices',
    confirm: /^Confirm/,
  },
  'withdraw advice': {
    prepare: async (firm) => at(firm, `recommendations/${(await newAction(firm)).id}`),
    tap: 'Withdraw',
    fill: 'Reason',
    confirm: 'Withdraw',
  },
  'remind a client': {
    prepare: async (firm) => at(firm, `recommendations/${(await recommend(firm)).id}`),
    tap: 'Remind client',
  },
  'tick a to-do': {
    role: 'client',
    prepare: (firm) => twice(() => create(firm, '/todos', { text: 'Sign' }), '/todos'),
    tap: 'Sign',
    control: 'checkbox',
  },
  'close a request': {
    role: 'client',
    async prepare(firm) {
      const id = await idOf(firm.client.post('/service-requests', REQUEST));
      await ok(firm.execution.patch(`/service-requests/${id}`, { status: 'resolved' }));
      return `/requests/${id}`;
    },
    tap: 'Close request',
    confirm: 'Close request',
  },
  'cancel a session': {
    role: 'client',
    prepare: async (firm) => `/sessions/${await create(firm, '/sessions', SLOT)}`,
    tap: 'Cancel session',
    confirm: 'Cancel session',
  },
  'confirm a session': {
    role: 'scheduling',
    async prepare(firm, gapMs) {
      // A day each, or the sessions would clash.
      const date = addDays(SLOT.date, GAPS_MS.indexOf(gapMs));
      return `/sessions/${await idOf(firm.client.post('/sessions/request', { ...SLOT, date }))}`;
    },
    tap: 'Confirm session',
  },
  'complete a session': {
    prepare: async (firm) => at(firm, `sessions/${await create(firm, '/sessions', { ...SLOT, date: DAY })}`),
    tap: 'Mark completed',
    confirm: 'Mark completed',
  },
  'resolve a request': {
    role: 'execution',
    prepare: async (firm) => `/requests/${await idOf(firm.client.post('/service-requests', REQUEST))}`,
    tap: 'Mark resolved',
    confirm: 'Mark resolved',
  },
  'start work on a request': {
    role: 'execution',
    prepare: async (firm) => `/requests/${await idOf(firm.client.post('/service-requests', REQUEST))}`,
    tap: 'Start work',
  },
  'start a card on the board': {
    role: 'execution',
    viewport: DESK,
    prepare: (firm) => twice(() => newAction(firm), '/board'),
    tap: 'Start',
  },
  'finish a card on the board': {
    role: 'execution',
    viewport: DESK,
    async prepare(firm) {
      for (const { id, version } of [await newAction(firm), await newAction(firm)])
        await ok(firm.execution.patch(`/actions/${id}`, { actionStatus: 'in_progress', version }));
      return '/board';
    },
    tap: 'Mark done',
  },
  'start an action on its own screen': {
    role: 'execution',
    prepare: async (firm) => `/board/${(await newAction(firm)).id}`,
    tap: 'Start',
  },
  'mark an action failed': {
    role: 'execution',
    prepare: async (firm) => `/board/${(await ok(move(firm.execution, await newAction(firm), 'in_progress'))).id}`,
    open: () => 'More options',
    tap: 'Mark failed',
    fill: 'Reason',
    confirm: 'Mark failed',
  },
  'record a trade': {
    role: 'execution',
    async prepare(firm) {
      const { id } = await ok(move(firm.execution, await newAction(firm, await purchase(firm)), 'in_progress'));
      return `/board/${id}/transaction`;
    },
    reach: (page) => page.getByLabel('NAV', { exact: true }).fill('100'),
    tap: 'Record and mark done',
  },
  'record an instalment': {
    async prepare(firm) {
      await sip(firm);
      return at(firm, '');
    },
    tap: /^Record$/,
  },
  'mark an instalment as not paid': {
    async prepare(firm) {
      await sip(firm);
      return at(firm, '');
    },
    tap: 'Not paid',
    confirm: 'Mark as not paid',
  },
  'undo an import': {
    async prepare(firm, gapMs) {
      await listSchemes(firm.admin);
      await new StatementImporter(firm.advisor, firm.client).commit(statementOf(`${DAY} A:${gapMs} Purchase,1,10,10`));
      return at(firm, 'import');
    },
    tap: 'Undo',
    confirm: 'Undo import',
  },
  'undo a NAV upload': {
    async prepare(firm, gapMs) {
      await uploadNavs(firm.advisor, [{ code: `931${gapMs}`, name: `Tamal Fund ${gapMs}`, nav: '50' }]);
      return '/market/uploads';
    },
    tap: 'Undo',
    confirm: 'Undo upload',
  },
  'disable an account': {
    role: 'admin',
    prepare: async (firm) => `/clients/${(await firm.addClient()).id}/account`,
    tap: 'Disable account',
    confirm: 'Disable',
  },
  ...Object.fromEntries(
    Object.entries({
      holding: async (firm) => at(firm, `holdings/${await fund(firm)}`),
      SIP: async (firm) => at(firm, `sips/${await sip(firm)}`),
      session: async (firm) => at(firm, `sessions/${await create(firm, '/sessions', SLOT)}`),
      recommendation: async (firm) => at(firm, `recommendations/${(await recommend(firm)).id}`),
      plan: async (firm) => at(firm, `recommendations/plans/${await plan(firm)}`),
      article: async (firm) => `/articles/${await create(firm, '/articles', { title: 'Gold', body: 'On gold.' })}`,
      async transaction(firm) {
        const { items } = await ok(firm.advisor.get(`/funds/${await fund(firm)}/transactions`));
        return at(firm, `transactions/${items[0].id}`);
      },
      async report(firm) {
        const file = { name: 'plan.pdf', content: await makePdf('Plan') };
        const fields = { clientId: firm.client.id, title: 'Plan', periodEnd: DAY };
        return at(firm, `reports/${await idOf(firm.advisor.upload('/reports', file, fields))}/edit`);
      },
    }).map(([record, prepare]) => [`delete the ${record}`, { prepare, tap: /^Delete/, confirm: /^Delete$/ }]),
  ),
  'delete a to-do': {
    prepare: (firm, gapMs) => twice(() => create(firm, '/todos', { text: `Sign ${gapMs}` }), at(firm, 'todos')),
    open: (gapMs) => `Sign ${gapMs}`,
    tap: 'Delete to-do',
    confirm: /^Delete$/,
  },
  'delete a family member': {
    prepare: async (firm, gapMs) => (await create(firm, '/holders', { name: `Meera ${gapMs}` }), at(firm, '')),
    open: (gapMs) => `Meera ${gapMs}`,
    tap: 'Delete family member',
    confirm: /^Delete$/,
  },
  'delete a NAV': {
    prepare: async (firm) => at(firm, `funds/${await fund(firm)}/navs`),
    open: () => '5 Jan 2026',
    tap: 'Delete NAV',
    confirm: /^Delete$/,
  },
  'delete an FX rate': {
    async prepare(firm) {
      await ok(firm.advisor.put('/fx-rates/NOK', { perUsd: '10' }));
      return '/market/fx';
    },
    open: () => 'NOK',
    tap: 'Delete rate',
    confirm: /^Delete$/,
  },
});

test('Enter pressed twice starts an action and does not finish it', async ({ page, firm }) => {
  const { id } = await newAction(firm);
  await page.clock.install();
  await signIn(page, firm.execution, `/board/${id}`);
  await screenOf(page).getByRole('button', { name: 'Start' }).focus();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.keyboard.press('Enter');
  await expect(async () => {
    await page.clock.runFor(20);
    await expect(screenOf(page).getByRole('button', { name: 'Start' })).toBeHidden({ timeout: 500 });
  }).toPass();
  await page.keyboard.press('Enter');
  await page.clock.resume();
  await page.reload();
  await expect(screenOf(page).getByRole('button', { name: 'Mark done' }).first()).toBeVisible();
  expect(await ok(firm.advisor.get(`/recommendations/${id}`))).toMatchObject({ actionStatus: 'in_progress' });
});

test('a tick shows before the server answers, and a tap on another row is not held up', async ({ page, firm }) => {
  for (const text of ['First', 'Second']) await create(firm, '/todos', { text });
  await signIn(page, firm.client, '/todos');
  await page.route('**/api/todos/*', () => undefined);
  for (const name of ['First', 'Second']) {
    const todo = screenOf(page).getByRole('checkbox', { name });
    await todo.waitFor();
    await todo.click({ force: true });
    await expect(todo).toBeChecked();
  }
});
