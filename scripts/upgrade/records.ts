/** All that the demo firm's staff can read, and how two readings of it differ. */
import { createHash } from 'node:crypto';
import { DEMO_PASSWORD } from '../../server/demo/people';
import { type ApiClient, ok } from '../../server/testing/api-client';
import { type Person, signIn } from '../../server/testing/firm';

type Item = { id: string } & Record<string, unknown>;

/** Each response by its path. A list's items are keyed by their ids, so that their order does not count. */
export type Records = Record<string, unknown>;

const CLIENT_LISTS = ['sips', 'recommendations', 'sessions', 'todos', 'service-requests', 'statements/imports'];

export const signInAs = (url: string, login: string): Promise<Person> =>
  signIn(url, `${login}@demo.example`, DEMO_PASSWORD);

export async function readRecords(url: string, asOf: string): Promise<Records> {
  const [admin, advisor] = [await signInAs(url, 'admin'), await signInAs(url, 'advisor')];
  const records: Records = {};

  async function readList(reader: ApiClient, path: string, query = ''): Promise<Item[]> {
    const items: Item[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page = await ok(reader.get(`${path}?${query}&cursor=${cursor}`));
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    records[`${path}?${query}`] = Object.fromEntries(items.map((item) => [item.id ?? item.currency, item]));
    return items;
  }

  async function readOne(path: string): Promise<void> {
    const body: unknown = await ok(advisor.get(path));
    records[path] = body instanceof Buffer ? createHash('sha256').update(body).digest('hex') : body;
  }

  await readList(admin, '/staff');
  for (const path of ['/articles', '/fx-rates', '/actions']) await readList(advisor, path);
  for (const { id: clientId } of await readList(admin, '/clients')) {
    const ofClient = `clientId=${clientId}`;
    for (const list of [...CLIENT_LISTS, 'audit']) await readList(advisor, `/${list}`, ofClient);
    for (const { id } of await readList(advisor, '/reports', ofClient)) await readOne(`/reports/${id}/file`);
    for (const { id, type } of await readList(advisor, '/holdings', ofClient)) {
      if (type !== 'mutual_fund') continue;
      await readList(advisor, `/funds/${id}/transactions`);
      await readOne(`/funds/${id}/performance?range=All&asOf=${asOf}`);
    }
    await readOne(`/me/dashboard?${ofClient}`);
    await readOne(`/portfolio/gains.csv?${ofClient}&asOf=${asOf}`);
    for (const range of ['6M', 'All']) await readOne(`/portfolio/performance?${ofClient}&range=${range}&asOf=${asOf}`);
  }
  return records;
}

export interface Comparison {
  values: number;
  differences: string[];
}

/** Every value of `before` must stand in `after`, which may have more. A path that `exempt` matches is passed over. */
export function compareRecords(before: Records, after: Records, exempt: readonly RegExp[]): Comparison {
  const comparison: Comparison = { values: 0, differences: [] };
  function compare(path: string, was: unknown, is: unknown): void {
    if (exempt.some((pattern) => pattern.test(path))) return;
    if (typeof was === 'object' && was !== null && typeof is === 'object' && is !== null) {
      for (const [key, value] of Object.entries(was)) compare(`${path} ${key}`, value, (is as Records)[key]);
      return;
    }
    comparison.values += 1;
    if (was !== is) comparison.differences.push(`${path}: was ${JSON.stringify(was)}, is ${JSON.stringify(is)}`);
  }
  compare('', before, after);
  return comparison;
}
