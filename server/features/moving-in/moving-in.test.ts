import { expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { feedFilesOf, inventFirm } from '../../testing/feeds';
import { startTestServer } from '../../testing/test-server';

const { newFirm, inbox } = await startTestServer();
const firm = await newFirm();
const { admin, advisor, executionTeamEmail, schedulingTeamEmail } = firm;

const create = (...clients) =>
  admin.post('/moving-in/clients', { advisorId: advisor.id, executionTeamEmail, schedulingTeamEmail, clients });
const readList = (content) => admin.upload('/moving-in/list', { name: 'clients.csv', content });
const countClients = async () => (await ok(admin.get('/clients?limit=200'))).items.length;

test('waiting investors become a family, whose folios are stored and agree with the registrar', async () => {
  const invented = inventFirm({ investors: 2, months: 3 });
  const { navs, ...feeds } = feedFilesOf(invented);
  await ok(admin.upload('/navs/import', navs));
  for (const file of Object.values(feeds)) await ok(admin.upload('/feeds/import', file));

  const { items } = await ok(admin.get('/moving-in/investors'));
  const [head, member] = invented.investors.map(({ name }) => items.find((it) => it.name === name));
  expect(head).toMatchObject({ email: invented.investors[0].email, problem: null, doubt: null });
  const [clientId] = (await ok(create({ ...head, family: [member] }))).clientIds;

  const holders = (await ok(admin.get(`/holders?clientId=${clientId}`))).items;
  expect(holders.map(({ name }) => name)).toEqual([head.name, member.name]);
  for (const [at, { id }] of holders.entries()) {
    const held = (await ok(advisor.get(`/holdings?clientId=${clientId}&holderId=${id}`))).items;
    const units = invented.investors[at].funds.map((fund) => [fund.units, true]);
    expect(held.map(({ registrar }) => [registrar.units, registrar.agrees]).sort()).toEqual(units.sort());
  }
  expect((await ok(admin.get('/moving-in/investors'))).items).toEqual([]);
});

test('a list is previewed with each fault, and nothing is stored', async () => {
  const before = await countClients();
  const { items } = await ok(
    readList(`Mobile No;Client Name;E-mail ID;Advisor
      +91 00000 00001;ASHA D'SOUZA;Asha@Example.com;${advisor.email}
      ;Asha D'Souza;asha@example.com;
      9.88E+09;Bad Phone;phone@example.com;
      ;Bad Email;nobody;
      ;Bad Advisor;advised@example.com;Nobody
      ;Known;${firm.client.email};`),
  );
  expect(items).toMatchObject([
    { name: "Asha D'Souza", email: 'asha@example.com', phone: '+91 00000 00001', advisorId: advisor.id, problem: null },
    { phone: null, problem: 'Row 4: “9.88E+09” is not a phone number.' },
    { email: null, problem: 'Row 5: “nobody” is not an email address.' },
    { problem: expect.stringMatching(/^Row 6: “Nobody” is not/) },
    { problem: 'Test client already has an account with this email.' },
  ]);
  expect(await countClients()).toBe(before);
  expect((await readList('Name,Phone\nAsha,1')).body.fields.file).toMatch(/Email/);
});

test('one refused client stores none of the request, and is named', async () => {
  const before = await countClients();
  const { status, body } = await create(
    { name: 'First', email: 'same@example.com' },
    { name: 'Second', email: 'same@example.com' },
  );
  expect([status, body.message]).toEqual([422, 'Second: This address already has an account.']);
  expect(await countClients()).toBe(before);
});

test('invitations wait, and each goes once, alone or with all the rest', async () => {
  const emails = ['one@example.com', 'two@example.com'];
  const { clientIds } = await ok(create(...emails.map((email) => ({ name: 'Listed', email }))));
  expect((await ok(admin.get(`/clients/${clientIds[0]}`))).invitationStatus).toBe('waiting');
  await ok(admin.post(`/users/${clientIds[0]}/invitation`));

  const { clients: waiting } = await ok(admin.get('/invitations/waiting'));
  const sent = await Promise.all([1, 2].map(() => ok(admin.post('/invitations'))));
  expect(sent[0].clients + sent[1].clients).toBe(waiting);
  expect(await ok(admin.get('/invitations/waiting'))).toEqual({ clients: 0 });
  const invited = () => inbox.received.flatMap(({ to }) => to.filter((address) => emails.includes(address))).sort();
  await expect.poll(invited, { timeout: 10_000 }).toEqual(emails);
});
