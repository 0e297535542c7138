import { expect, test } from 'vitest';
import { ACTION_STATUSES } from '@shared/actions';
import { move, newAction, recommend } from '../../testing/recommendations';
import { ok } from '../../testing/api-client';
import { addPerson, uniqueEmail } from '../../testing/firm';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const [firm, neighbour] = [await server.newFirm(), await server.newFirm()];
const { advisor, client, execution, admin } = firm;
const note = 'A reason that is long enough';

const addColleague = () => addPerson(admin, 'execution', { name: 'Colleague', teamEmail: firm.executionTeamEmail });
const assign = (staff: typeof admin, action: any, ownerId: string | null) =>
  staff.put(`/actions/${action.id}/owner`, { ownerId, version: action.version });

test('only the listed moves are allowed', async () => {
  const allowed = [];
  for (const from of ACTION_STATUSES) {
    for (const to of ACTION_STATUSES) {
      let action = await newAction(firm);
      if (from !== 'not_started') action = await ok(move(execution, action, from, { note }));
      const { status } = await move(execution, action, to, { note });
      if (status === 200) allowed.push(`${from} > ${to}`);
      else expect(status).toBe(409);
    }
  }
  expect(allowed).toEqual([
    'not_started > in_progress',
    'not_started > done',
    'not_started > failed',
    'in_progress > done',
    'in_progress > failed',
    'done > in_progress',
    'failed > in_progress',
  ]);
});

test('failing and reopening need a note, and trying again clears the failure', async () => {
  const action = await newAction(firm);
  for (const short of [undefined, '', ' abcd ']) {
    expect(await move(execution, action, 'failed', { note: short })).toMatchObject({
      status: 422,
      body: { fields: { note: 'Enter at least 5 characters.' } },
    });
  }
  const failed = await ok(move(execution, action, 'failed', { note }));
  expect(failed).toMatchObject({ failureReason: note, startedAt: null, closedAt: expect.any(String) });
  const retried = await ok(move(execution, failed, 'in_progress'));
  expect(retried).toMatchObject({ failureReason: null, startedAt: expect.any(String), closedAt: null });
  expect((await move(execution, await ok(move(execution, retried, 'done')), 'in_progress')).status).toBe(422);
});

test('when two people move one card, the second is told where it stands', async () => {
  const action = await newAction(firm);
  const replies = await Promise.all([move(execution, action, 'in_progress'), move(advisor, action, 'done')]);
  const [won, lost] = replies.sort((a, b) => a.status - b.status);
  expect([won.status, lost.status]).toEqual([200, 409]);
  expect(lost.body.message).toContain(`${won.body.actionStatus.replace('_', ' ')}, with ${won.body.owner.name}`);
  expect((await ok(admin.get(`/recommendations/${action.id}`))).history).toHaveLength(2);
});

test("a client gets the notes marked for them and a failure's reason, and no internal note in any answer", async () => {
  const started = await ok(move(execution, await newAction(firm), 'in_progress', { note: 'SECRET one' }));
  await ok(execution.post(`/actions/${started.id}/notes`, { note: 'SECRET two' }));
  await ok(execution.post(`/actions/${started.id}/notes`, { note: 'Form posted', noteForClient: true }));
  const failed = await ok(move(execution, started, 'failed', { note: 'Bank declined', noteForClient: false }));
  expect(failed.history).toHaveLength(5);

  for (const path of ['/recommendations', `/recommendations/${failed.id}`, '/actions']) {
    expect(JSON.stringify(await ok(client.get(path)))).not.toContain('SECRET');
  }
  expect((await ok(client.get(`/recommendations/${failed.id}`))).history).toMatchObject([
    { kind: 'approved' },
    { kind: 'moved', toStatus: 'in_progress', actorName: execution.name, note: null },
    { kind: 'noted', note: 'Form posted' },
    { kind: 'moved', toStatus: 'failed', note: 'Bank declined' },
  ]);
});

test('staff claim, reassign and release a card, among those who can open it', async () => {
  const colleague = await addColleague();
  const action = await newAction(firm);
  const claimed = await ok(assign(execution, action, execution.id));
  expect((await assign(colleague, action, colleague.id)).status).toBe(409);
  for (const outsider of [neighbour.execution, neighbour.advisor, firm.scheduling, client]) {
    expect((await assign(execution, claimed, outsider.id)).status).toBe(404);
  }

  const started = await ok(move(advisor, await ok(assign(execution, claimed, colleague.id)), 'in_progress'));
  expect(started.owner).toEqual({ id: colleague.id, name: 'Colleague' });
  expect((await ok(assign(admin, started, null))).owner).toBeNull();
});

test.each([
  ['is disabled', 'owner', { disabled: true }],
  ['joins another team', 'owner', { teamEmail: uniqueEmail('other') }],
  ['loses the client to another team', 'client', { executionTeamEmail: uniqueEmail('other') }],
])('an owner who %s gives up every card that is not done', async (_change, whose, fields) => {
  const owner = await addColleague();
  const pair = { advisor, client: await firm.addClient() };
  const open = await ok(move(owner, await newAction(pair), 'in_progress'));
  const done = await ok(move(owner, await newAction(pair), 'done'));
  await ok(admin.patch(`/users/${whose === 'owner' ? owner.id : pair.client.id}`, fields));

  const released = await ok(advisor.get(`/recommendations/${open.id}`));
  expect(released.owner).toBeNull();
  expect(released.history.at(-1)).toMatchObject({ kind: 'assigned', actorName: null, ownerName: null });
  expect((await ok(advisor.get(`/recommendations/${done.id}`))).owner.id).toBe(owner.id);
  expect((await ok(move(advisor, done, 'in_progress', { note }))).owner.id).toBe(advisor.id);
});

test('another desk, and advice that is not approved, are not found', async () => {
  const action = await newAction(firm);
  expect((await move(neighbour.execution, action, 'done')).status).toBe(404);
  expect((await neighbour.execution.post(`/actions/${action.id}/notes`, { note })).status).toBe(404);
  expect((await move(client, action, 'done')).status).toBe(403);
  expect((await move(advisor, await recommend(firm), 'in_progress')).status).toBe(404);
});
