import fc from 'fast-check';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ACTION_STATUSES, isOpen } from '@shared/actions';
import { BOARD_FILTERS } from '@shared/contracts/actions';
import { addDays, fromIndianTime, today } from '@shared/dates';
import { fromPaise, sum, toPaise } from '@shared/decimal';
import { RECOMMENDATION, move, newAction } from '../../testing/recommendations';
import { addFund } from '../../testing/holdings';
import { ok, type Reply } from '../../testing/api-client';
import type { Firm, Person } from '../../testing/firm';
import { startTestServer } from '../../testing/test-server';
import { lockLedger } from '../ledger/service';
import { recommendations } from '../recommendations/tables';

const server = await startTestServer();

async function listAll(reader: Person, query = ''): Promise<any[]> {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(reader.get(`/actions?${query}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
const titlesOf = async (reader: Person, query: string) => (await listAll(reader, query)).map(({ title }) => title);

/** The API cannot approve in the past. */
const approvedAgo = ({ client, advisor }: Firm, days: number, time: string) =>
  server.db.insert(recommendations).values({
    ...RECOMMENDATION,
    title: `${days} days`,
    clientId: client.id,
    advisorId: advisor.id,
    status: 'approved',
    actionStatus: 'not_started',
    decidedAt: fromIndianTime(addDays(today(), -days), time),
  });

test('open lanes page oldest first, closed ones latest first, and over 7 days is overdue', async () => {
  const firm = await server.newFirm();
  await approvedAgo(firm, 7, '00:00');
  await approvedAgo(firm, 30, '12:00');
  await approvedAgo(firm, 8, '23:59');
  expect(await titlesOf(firm.execution, 'limit=2')).toEqual(['30 days', '8 days', '7 days']);
  expect(await titlesOf(firm.execution, 'filter=overdue')).toEqual(['30 days', '8 days']);
  expect((await ok(firm.execution.get('/actions/summary'))).lanes.overdue.not_started).toEqual({
    count: 2,
    amountInr: '500000.00',
  });

  for (const action of await listAll(firm.execution)) await ok(move(firm.execution, action, 'done'));
  expect(await titlesOf(firm.execution, 'actionStatus=done&limit=1')).toEqual(['7 days', '8 days', '30 days']);
  expect(await titlesOf(firm.execution, 'filter=overdue')).toEqual([]);
});

test('search finds a client, title or instrument as typed, and follows a new name', async () => {
  const firm = await server.newFirm();
  await newAction(firm, { title: 'Move 50% to debt', instrument: 'Chinar Fund' });
  await newAction({ ...firm, client: await firm.addClient({ name: 'मीरा देशपांडे' }) }, { title: 'Move 500' });
  const search = (q: string) => titlesOf(firm.execution, `q=${encodeURIComponent(q)}`);

  expect(await search('50%')).toEqual(['Move 50% to debt']);
  expect(await search('CHINAR')).toEqual(['Move 50% to debt']);
  expect(await search('te')).toEqual(['Move 50% to debt']);
  expect(await search('eb')).toEqual([]);
  expect(await search('मीरा')).toEqual(['Move 500']);
  await ok(firm.admin.patch(`/users/${firm.client.id}`, { name: 'Renamed Person' }));
  expect(await search('renamed')).toEqual(['Move 50% to debt']);
  expect(await search('Test client')).toEqual([]);
});

test(
  'after any run of changes, every count and sum equals the cards that it stands for',
  { timeout: 120_000 },
  async () => {
    const firms = [await server.newFirm(), await server.newFirm()] as const;
    const { admin } = firms[0];
    const staff = [admin, ...firms.flatMap(({ advisor, execution }) => [advisor, execution])];
    const clients = [firms[0].client, firms[1].client, await firms[0].addClient()];
    await approvedAgo(firms[0], 9, '10:00');
    await approvedAgo(firms[1], 20, '10:00');
    const pick = <T>(items: readonly T[], n: number): T => items[n % items.length]!;
    const anAction = async (n: number) => pick(await listAll(admin), n);

    // Refused steps are part of the run: they must leave the totals alone.
    const steps: ((a: number, b: number, c: number) => Promise<Reply>)[] = [
      async (a, b) => {
        const client = pick(clients, a);
        const { advisorId } = await ok(admin.get(`/users/${client.id}`));
        const advisor = staff.find(({ id }) => id === advisorId)!;
        const amountInr = b % 5 ? fromPaise(BigInt(b)) : null;
        const { body } = await advisor.post('/recommendations', { ...RECOMMENDATION, clientId: client.id, amountInr });
        return client.post(`/recommendations/${body.id}/approve`);
      },
      async (a, b, c) => move(pick(staff, b), await anAction(a), pick(ACTION_STATUSES, c), { note: 'For a reason' }),
      async (a, b, c) => move(admin, await anAction(a + b), pick(ACTION_STATUSES, c), { note: 'For a reason' }),
      async (a, b) => {
        const { id, version } = await anAction(a);
        return admin.put(`/actions/${id}/owner`, { ownerId: pick(staff, b).id, version });
      },
      (a, b, c) =>
        admin.patch(`/users/${pick(clients, a).id}`, {
          advisorId: pick(firms, b).advisor.id,
          executionTeamEmail: pick(firms, c).executionTeamEmail,
        }),
    ];
    const run = fc.sample(fc.tuple(fc.nat(), fc.nat(), fc.nat(), fc.nat()), { seed: 3, numRuns: 120, unbiased: true });

    const totalOf = (cards: any[]) => ({
      count: cards.length,
      amountInr: fromPaise(sum(cards.map(({ amountInr }) => toPaise(amountInr ?? '0')))),
    });
    while (run.length > 0) {
      for (let batch = 0; batch < 10; batch++) {
        const replies = await Promise.all(run.splice(0, 4).map(([step, a, b, c]) => pick(steps, step)(a, b, c)));
        expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
      }
      for (const reader of staff) {
        const summary = await ok(reader.get('/actions/summary'));
        for (const filter of BOARD_FILTERS) {
          const cards = await listAll(reader, `filter=${filter}`);
          for (const lane of ACTION_STATUSES) {
            expect(summary.lanes[filter][lane]).toEqual(totalOf(cards.filter((card) => card.actionStatus === lane)));
          }
        }
        const open = (await listAll(reader)).filter((card) => isOpen(card.actionStatus));
        expect(summary.open).toEqual({ ...totalOf(open), clients: new Set(open.map((card) => card.clientId)).size });
      }
    }
    expect((await listAll(admin)).length).toBeGreaterThan(15);
  },
);

const untilOneWaits = () =>
  expect
    .poll(async () => {
      const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      return (await server.db.execute(waiting)).rows.length;
    })
    .toBe(1);

test.runIf(process.env.TEST_DATABASE_URL)("a card that waits for its client's import holds up no advice", async () => {
  const firm = await server.newFirm();
  await addFund(firm, { name: RECOMMENDATION.instrument });
  const action = await newAction(firm, { amountInr: '5000' });
  const transaction = { kind: 'buy', date: today(), units: '100', nav: '50', amountInr: '5000' };
  let finishing;
  await server.db.transaction(async (importing) => {
    await lockLedger(importing, firm.client.id);
    finishing = move(firm.execution, action, 'done', { transaction });
    await untilOneWaits();
    await ok(move(firm.execution, await newAction(firm), 'in_progress'));
    await ok(firm.admin.patch(`/users/${firm.client.id}`, { name: 'Renamed meanwhile' }));
  });
  expect(await ok(finishing)).toMatchObject({ actionStatus: 'done', clientName: 'Renamed meanwhile' });
});

test.runIf(process.env.TEST_DATABASE_URL)('a card cannot go to someone who is being disabled', async () => {
  const firm = await server.newFirm();
  const { id, version } = await newAction(firm);
  let assigning;
  await server.db.transaction(async (disabling) => {
    await disabling.execute(sql`update users set disabled = true where id = ${firm.execution.id}`);
    assigning = firm.admin.put(`/actions/${id}/owner`, { ownerId: firm.execution.id, version });
    await untilOneWaits();
  });
  expect((await assigning).status).toBe(404);
});
