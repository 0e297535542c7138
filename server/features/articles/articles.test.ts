import { beforeEach, expect, test } from 'vitest';
import { type ApiClient, ok } from '../../testing/api-client';
import { startTestServer } from '../../testing/test-server';
import { articles } from './tables';

const server = await startTestServer();
beforeEach(async () => void (await server.db.delete(articles)));

const write = (advisor: ApiClient, title: string, tags: string[], published = true) =>
  ok(advisor.post('/articles', { title, body: 'One.\n\nTwo.', tags, published }));
const titlesFor = async (reader: ApiClient) =>
  (await ok(reader.get('/articles'))).items.map(({ title }: { title: string }) => title);

test('a client gets the articles that match their interests, or the newest if none does', async () => {
  const { advisor, client } = await server.newFirm();
  await write(advisor, 'On tax', [' Tax ', 'tax']);
  await write(advisor, 'On gold', ['gold', 'tax']);
  await write(advisor, 'On pensions', ['retirement'], false);
  const interestedIn = async (...interests: string[]) => {
    await ok(advisor.patch(`/clients/${client.id}`, { interests }));
    return titlesFor(client);
  };

  expect(await interestedIn('GOLD')).toEqual(['On gold']);
  expect(await interestedIn('retirement')).toEqual(['On gold', 'On tax']);
  expect(await interestedIn()).toEqual(['On gold', 'On tax']);
  expect((await ok(advisor.get('/articles/tags'))).items).toEqual(['tax', 'gold']);
});

test('a draft is hidden until it is published, and a correction keeps its date', async () => {
  const { advisor, client } = await server.newFirm();
  const path = `/articles/${(await write(advisor, 'Draft', [], false)).id}`;
  expect((await client.get(path)).status).toBe(404);

  const { publishedAt } = await ok(advisor.patch(path, { published: true }));
  await ok(advisor.patch(path, { title: 'Corrected', published: true }));
  await ok(advisor.patch(path, { tags: ['tax'] }));
  expect(await ok(client.get(path))).toMatchObject({ title: 'Corrected', publishedAt });

  await ok(advisor.patch(path, { published: false }));
  expect(await titlesFor(client)).toEqual([]);
});

test("an advisor changes a colleague's article only after the colleague has left", async () => {
  const [firm, other] = [await server.newFirm(), await server.newFirm()];
  const path = `/articles/${(await write(other.advisor, 'Theirs', [])).id}`;
  expect((await firm.advisor.delete(path)).status).toBe(404);

  await ok(firm.admin.patch(`/users/${other.client.id}`, { advisorId: firm.advisor.id }));
  await ok(firm.admin.patch(`/users/${other.advisor.id}`, { disabled: true }));
  await ok(firm.advisor.delete(path));
  expect(await titlesFor(firm.client)).toEqual([]);
});

test("an article may be published and withdrawn by the record's own publishedAt", async () => {
  const { advisor, client } = await server.newFirm();
  const publishedAt = '2024-04-01T04:30:00.000Z';
  const article = await ok(advisor.post('/articles', { title: 'From the archive', body: 'One.', publishedAt }));
  expect([article.publishedAt, await titlesFor(client)]).toEqual([publishedAt, ['From the archive']]);
  for (const refused of ['2999-01-01T00:00:00Z', '0000-01-01T00:00:00Z', 'soon'])
    expect((await advisor.patch(`/articles/${article.id}`, { publishedAt: refused })).status).toBe(422);
  await ok(advisor.patch(`/articles/${article.id}`, { publishedAt: null }));
  expect(await titlesFor(client)).toEqual([]);
});
