import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addDays, fromIndianTime, today } from '@shared/dates';
import { outbox } from '../../platform/mail/tables';
import { ok } from '../../testing/api-client';
import { startTestServer } from '../../testing/test-server';
import { addSession } from './service';

const server = await startTestServer();
const slot = (days: number) => ({ date: addDays(today(), days), time: '11:00', mode: 'video' });

test('a request for tomorrow takes the next number and emails the scheduling team', async () => {
  const { advisor, client, schedulingTeamEmail } = await server.newFirm();
  await ok(advisor.post('/sessions', { clientId: client.id, ...slot(-30) }));
  const asked = await client.post('/sessions/request', { ...slot(1), note: 'About <b>tax</b>' });

  expect(asked.status).toBe(201);
  expect(asked.body).toMatchObject({ number: 2, status: 'requested', startsAt: fromIndianTime(slot(1).date, '11:00') });
  const mails = () => server.inbox.received.filter(({ to }) => to.includes(schedulingTeamEmail));
  await expect.poll(mails, { timeout: 5000 }).toHaveLength(1);
  expect(mails()[0]?.text).toMatch(/11:00 am IST\s+Mode: Video[^]*Note: About <b>tax<\/b>/);
});

test('a request for today is refused, and a repeated one makes one session', async () => {
  const { client } = await server.newFirm();
  const refused = await client.post('/sessions/request', { ...slot(0), time: '23:59' });
  expect([refused.status, refused.body.fields]).toEqual([422, { date: 'Choose tomorrow or a later day.' }]);

  await Promise.all([1, 2].map(() => ok(client.post('/sessions/request', slot(1), { 'idempotency-key': 'tap' }))));
  expect((await ok(client.get('/sessions'))).items).toMatchObject([{ number: 1 }]);
});

test('no number is given twice, in a race or after a delete', async () => {
  const { advisor, client } = await server.newFirm();
  const made = await Promise.all([1, 2, 3, 4, 5, 6].map((days) => ok(client.post('/sessions/request', slot(days)))));
  expect(made.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5, 6]);

  await ok(advisor.delete(`/sessions/${made.find(({ number }) => number === 6).id}`));
  expect(await ok(client.post('/sessions/request', slot(9)))).toMatchObject({ number: 7 });
});

test('only scheduling confirms, and a client may cancel but not reschedule', async () => {
  const { admin, advisor, client, scheduling } = await server.newFirm();
  const path = `/sessions/${(await ok(client.post('/sessions/request', slot(2)))).id}`;

  for (const other of [client, advisor, admin])
    expect((await other.patch(path, { status: 'scheduled' })).status).toBe(403);
  expect(await ok(scheduling.patch(path, { status: 'scheduled', time: '15:30' }))).toMatchObject({
    status: 'scheduled',
    startsAt: fromIndianTime(slot(2).date, '15:30'),
  });
  expect((await client.patch(path, { time: '09:00' })).status).toBe(403);
  expect((await scheduling.patch(path, { date: slot(-1).date })).status).toBe(422);

  await ok(client.patch(path, { status: 'cancelled' }));
  expect((await scheduling.patch(path, { status: 'scheduled' })).status).toBe(409);
  expect((await scheduling.patch(path, { date: slot(5).date })).status).toBe(409);
});

test('a session is completed only once it has started, and then cannot be cancelled', async () => {
  const { advisor, client } = await server.newFirm();
  const schedule = async (days: number) =>
    `/sessions/${(await ok(advisor.post('/sessions', { clientId: client.id, ...slot(days) }))).id}`;
  expect((await advisor.patch(await schedule(1), { status: 'completed' })).status).toBe(409);

  const held = await schedule(-1);
  await ok(advisor.patch(held, { status: 'completed' }));
  expect((await client.patch(held, { status: 'cancelled' })).status).toBe(409);
  expect((await advisor.patch(held, { date: slot(3).date })).status).toBe(422);
});

test('a session that advice refers to stays, and says why', async () => {
  const { advisor, client } = await server.newFirm();
  const { id } = await ok(advisor.post('/sessions', { clientId: client.id, ...slot(-1) }));
  const advice = { clientId: client.id, sessionId: id, title: 'Buy', rationale: 'It suits you.', instrument: 'A fund' };
  await ok(advisor.post('/recommendations', advice));

  const { status, body } = await advisor.delete(`/sessions/${id}`);
  expect([status, body.message]).toEqual([409, expect.stringContaining('1 recommendation')]);
  expect((await ok(client.get('/recommendations'))).items).toMatchObject([{ sessionId: id }]);
});

test("the queue pages soonest first, and holds only the team's clients", async () => {
  const [{ client, scheduling }, neighbour] = [await server.newFirm(), await server.newFirm()];
  for (const days of [3, 1, 2]) await ok(client.post('/sessions/request', slot(days)));
  const theirs = await ok(neighbour.client.post('/sessions/request', slot(1)));

  const first = await ok(scheduling.get('/sessions?status=requested&limit=2'));
  const second = await ok(scheduling.get(`/sessions?status=requested&limit=2&cursor=${first.nextCursor}`));
  expect([...first.items, ...second.items].map(({ number }) => number)).toEqual([2, 3, 1]);
  expect(second.nextCursor).toBeNull();
  expect(await ok(scheduling.get('/sessions/count'))).toEqual({ requested: 3 });
  expect((await scheduling.patch(`/sessions/${theirs.id}`, { status: 'scheduled' })).status).toBe(404);
});

test('the 101st request in an hour is refused, and stores nothing', async () => {
  const { client, scheduling } = await server.newFirm();
  const replies = await Promise.all(Array.from({ length: 101 }, () => client.post('/sessions/request', slot(1))));
  expect(replies.filter(({ status }) => status !== 201)).toMatchObject([{ status: 429 }]);
  expect(await ok(scheduling.get('/sessions/count'))).toEqual({ requested: 100 });
  // So that the next tests' mail does not wait behind it.
  await server.db.delete(outbox).where(eq(outbox.userId, client.id));
}, 60_000);

test('a client is emailed what staff do to a coming session, and scheduling that the client cancelled', async () => {
  const { advisor, client, scheduling, schedulingTeamEmail } = await server.newFirm();
  const mailsTo = (address) => server.inbox.received.filter(({ to }) => to.includes(address));
  const subjectsTo = (address) => () =>
    mailsTo(address)
      .map(({ subject }) => subject.split(' ').at(-1))
      .sort();

  await ok(advisor.post('/sessions', { clientId: client.id, ...slot(-30) }));
  const booked = await ok(advisor.post('/sessions', { clientId: client.id, ...slot(9) }));
  const { id } = await ok(client.post('/sessions/request', slot(2)));
  for (const change of [{ status: 'scheduled' }, { note: 'Bring PAN' }, { time: '15:00' }, { status: 'cancelled' }])
    await ok(scheduling.patch(`/sessions/${id}`, change));
  await ok(client.patch(`/sessions/${booked.id}`, { status: 'cancelled' }));

  await expect.poll(() => mailsTo(schedulingTeamEmail), { timeout: 5000 }).toHaveLength(2);
  await expect.poll(subjectsTo(client.email), { timeout: 5000 }).toEqual(['booked', 'cancelled', 'confirmed', 'moved']);
  const moved = mailsTo(client.email).find(({ subject }) => subject.endsWith('moved'));
  expect(moved.text).toMatch(new RegExp(`Time: .* 3:00 pm IST\\s+In place of: .* 11:00 am IST[^]*/sessions/${id}`));
});

test("staff may give the time as the record's own startsAt", async () => {
  const { advisor, client } = await server.newFirm();
  const fields = { clientId: client.id, mode: 'video' };
  const { date } = slot(3);
  const made = await ok(advisor.post('/sessions', { ...fields, startsAt: `${date}T10:00:00+05:30` }));
  expect(made.startsAt).toBe(`${date}T04:30:00.000Z`);
  const startsAt = `${date}T20:00:00.000Z`;
  expect(await ok(advisor.patch(`/sessions/${made.id}`, { startsAt }))).toMatchObject({ startsAt });
  expect((await advisor.post('/sessions', fields)).body.fields).toHaveProperty('date');
});

test('a client cannot cancel a meeting that has happened, but can a request that lapsed', async () => {
  const { advisor, client } = await server.newFirm();
  const held = await ok(advisor.post('/sessions', { clientId: client.id, ...slot(-1) }));
  const lapsed = await addSession(server.db, { clientId: client.id, status: 'requested', ...slot(-1) });
  const cancel = async (who, { id }) => (await who.patch(`/sessions/${id}`, { status: 'cancelled' })).status;
  expect([await cancel(client, held), await cancel(advisor, held), await cancel(client, lapsed)]).toEqual([
    409, 200, 200,
  ]);
});

test("staff's notes stand beside the client's", async () => {
  const { advisor, client } = await server.newFirm();
  const asked = await ok(client.post('/sessions/request', { ...slot(1), note: 'About tax' }));
  expect(asked).toMatchObject({ note: 'About tax', clientNote: 'About tax', advisorNote: null });
  for (const note of ['Bring PAN', null]) {
    await ok(advisor.patch(`/sessions/${asked.id}`, { note }));
    expect(await ok(client.get(`/sessions/${asked.id}`))).toMatchObject({ clientNote: 'About tax', advisorNote: note });
  }
});

test("scheduling sees the advisor, and a clash with any of the advisor's clients, which the client does not", async () => {
  const [{ advisor, client, scheduling, addClient }, other] = [await server.newFirm(), await server.newFirm()];
  const ofAnotherTeam = await addClient({ schedulingTeamEmail: other.schedulingTeamEmail });
  const { startsAt } = await ok(advisor.post('/sessions', { clientId: ofAnotherTeam.id, ...slot(4), durationMin: 90 }));
  await ok(other.advisor.post('/sessions', { clientId: other.client.id, ...slot(4), time: '12:30' }));
  for (const time of ['10:00', '10:30', '12:00', '12:30'])
    expect((await ok(client.post('/sessions/request', { ...slot(4), time }))).clash).toBeNull();

  const { items } = await ok(scheduling.get('/sessions?status=requested'));
  const taken = { startsAt, durationMin: 90 };
  expect(items.map(({ clash }) => clash)).toEqual([null, taken, taken, null]);
  expect(items[0].advisorName).toBe(advisor.name);
});

test('a mistyped year is refused', async () => {
  const { advisor, client } = await server.newFirm();
  const far = { ...slot(1), date: '2127-01-07' };
  expect((await client.post('/sessions/request', far)).body.fields.date).toMatch(/Check the year/);
  const byMoment = { clientId: client.id, mode: 'video', startsAt: '2127-01-07T10:00:00Z' };
  expect((await advisor.post('/sessions', byMoment)).body.fields.startsAt).toMatch(/Check the year/);
});

test('a failed confirmation is shown to scheduling until it is resent, and a deleted session is announced', async () => {
  const { advisor, client, scheduling } = await server.newFirm();
  const WAIT = { timeout: 30_000 };
  const unreached = async () => (await ok(scheduling.get('/sessions/unreached'))).items;
  const subjects = () =>
    server.inbox.received.filter(({ to }) => to.includes(client.email)).map(({ subject }) => subject);
  const { id } = await ok(client.post('/sessions/request', slot(2)));
  server.inbox.refusing = true;
  await ok(scheduling.patch(`/sessions/${id}`, { status: 'scheduled' }));
  await expect.poll(unreached, WAIT).toMatchObject([{ id, emailStatus: 'failed' }]);

  server.inbox.refusing = false;
  expect((await ok(scheduling.post(`/sessions/${id}/resend`))).emailStatus).toBe('queued');
  await ok(scheduling.post(`/sessions/${id}/resend`));
  await expect.poll(subjects, WAIT).toEqual(['Your review session is confirmed']);
  expect(await unreached()).toEqual([]);

  await ok(advisor.delete(`/sessions/${id}`));
  await expect.poll(subjects, WAIT).toContain('Your review session is cancelled');
});

test('a retry is dropped once newer word of its session has been queued', async () => {
  const { advisor, client } = await server.newFirm();
  const { inbox, db } = server;
  const mails = () => db.select().from(outbox).where(eq(outbox.userId, client.id));
  inbox.beforeAccepting = async () => {
    inbox.beforeAccepting = undefined;
    const [{ id }] = (await ok(client.get('/sessions'))).items;
    await ok(advisor.patch(`/sessions/${id}`, { status: 'cancelled' }));
    throw new Error('Try again later');
  };
  await ok(advisor.post('/sessions', { clientId: client.id, ...slot(2) }));
  await expect
    .poll(mails, { timeout: 10_000 })
    .toMatchObject([{ subject: 'Your review session is cancelled', status: 'sent' }]);
});
