import assert from 'node:assert/strict';
import { ApiClient, ok, type Reply } from '../../server/testing/api-client';
import { createFirm } from '../../server/testing/firm';

const WRITERS = 8;
const ROWS_A_WRITE = 3;

interface Load {
  /** Writes from every writer at once, each until it is refused or cut off. Gives the refusals. */
  run(url: string): Promise<Reply[]>;
  /** One write. */
  write(url: string): Promise<Reply>;
  /** Throws unless every acknowledged write is stored, and every stored write is whole. Gives their number. */
  verify(url: string): Promise<number>;
}

/** Each write is a batch of purchases whose amount is the write's serial number. */
export async function createLoad(firstUrl: string): Promise<Load> {
  const { advisor, client } = await createFirm(firstUrl);
  const funds: string[] = [];
  const acknowledged: number[] = [];
  let serial = 0;
  let { token } = advisor;

  for (let writer = 0; writer < WRITERS; writer++) {
    funds.push(
      (await ok(advisor.post('/holdings', { clientId: client.id, type: 'mutual_fund', name: `Fund ${writer}` }))).id,
    );
  }

  // A long run outlasts an access token.
  async function signedIn(url: string): Promise<ApiClient> {
    const tokens = await ok(new ApiClient(url).post('/auth/refresh', { refreshToken: advisor.refreshToken }));
    advisor.refreshToken = tokens.refreshToken;
    return new ApiClient(url, (token = tokens.accessToken));
  }

  async function write(url: string, fund = funds[0]): Promise<Reply> {
    const amount = ++serial;
    const row = { date: '2026-01-05', kind: 'buy', units: String(amount), nav: '1', amountInr: String(amount) };
    const reply = await new ApiClient(url, token).post(`/holdings/${fund}/transactions`, {
      transactions: Array(ROWS_A_WRITE).fill(row),
    });
    if (reply.status < 300) acknowledged.push(amount);
    return reply;
  }

  async function writeUntilRefused(url: string, fund: string): Promise<Reply[]> {
    for (;;) {
      const reply = await write(url, fund).catch(() => undefined);
      if (!reply || reply.status >= 300) return reply ? [reply] : [];
    }
  }

  async function verify(url: string): Promise<number> {
    const api = await signedIn(url);
    const stored = new Map<number, number>();
    for (const fund of funds) {
      for (let cursor = ''; cursor !== null;) {
        const page = await ok(api.get(`/funds/${fund}/transactions?limit=200&cursor=${cursor}`));
        for (const { amountInr } of page.items) stored.set(Number(amountInr), (stored.get(Number(amountInr)) ?? 0) + 1);
        cursor = page.nextCursor;
      }
    }
    assert.deepEqual(
      acknowledged.filter((amount) => !stored.has(amount)),
      [],
      'Acknowledged writes were lost',
    );
    assert.deepEqual(
      [...stored].filter(([, rows]) => rows !== ROWS_A_WRITE),
      [],
      'Writes were stored in part',
    );
    return acknowledged.length;
  }

  return {
    write,
    verify,
    run: async (url) => (await Promise.all(funds.map((fund) => writeUntilRefused(url, fund)))).flat(),
  };
}
