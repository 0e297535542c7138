import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { fromPaise, fromUnits } from '@shared/decimal';
import { migrate, readMigrations } from '../../platform/db/migrations';
import { databaseForTest } from '../../testing/empty-database';
import { loadFundHistories, loadFunds } from '../ledger/funds';
import { openLedger, saveLedger } from '../ledger/service';
import { statementImports } from '../ledger/tables';
import { removeImport } from './undo';

const ids = new Map<string, string>();
const idOf = (name: string): string => ids.get(name) ?? ids.set(name, randomUUID()).get(name);

/** Fund, name, date, kind, origin or cause, units, NAV, amount, the import that added it, and the day it was reversed. */
const ROWS = `
  Old    bought    2024-01-01 buy      cash     100    10  1000
  Old    merged    2025-01-01 sell     transfer 50     15  750
  New    arrived   2025-01-03 buy      transfer 25     30  750
  Old    given     2025-02-03 sell     transfer 10     0   0
  Gift   received  2025-02-03 buy      transfer 1000   0   500000
  Old    declared  2025-03-03 dividend reinvest 0      0   60
  Old    reinvest  2025-03-03 buy      reinvest 4      15  60
  New    before    2025-06-02 sell     transfer 25     0   0
  New    after     2025-06-02 buy      transfer 250    0   0
  Filed  opening   2025-01-31 buy      opening  10     0   900     -     2025-01-31
  Filed  typed     2025-02-06 buy      sip      49.998 100 5000
  Filed  history   2025-01-06 buy      cash     10     100 1000.05 first
  Filed  charged   2025-03-06 buy      sip      20     100 2000.10 first
  Filed  bounced   2025-04-07 buy      sip      30     100 3000    first 2025-04-10`;

const AMENDMENTS = [
  ['first', 'opening', false, { reversedOn: null }, { reversedOn: '2025-01-31' }],
  ['first', 'typed', false, { date: '2025-02-04', units: '50.000' }, { date: '2025-02-06', units: '49.998' }],
  ['first', 'history', true, {}, {}],
  ['second', 'charged', true, { amountInr: '2000.00' }, { amountInr: '2000.10' }],
  ['second', 'bounced', false, { reversedOn: null }, { reversedOn: '2025-04-10' }],
] as const;

test("0.1.0's rows keep their right figures and lose the wrong one, and its imports can be undone", async () => {
  const { db } = await databaseForTest();
  await db.transaction((tx) => migrate(tx, readMigrations().slice(0, 4)));
  const insert = (table: string, record: object) =>
    db.execute(
      sql`insert into ${sql.identifier(table)} (${sql.raw(Object.keys(record).join())}) values ${Object.values(record)}`,
    );
  const client = idOf('client');
  for (const role of ['advisor', 'client']) await insert('users', { id: idOf(role), role, name: role, email: role });
  const teams = { execution_team_email: 'desk', scheduling_team_email: 'desk' };
  await insert('client_profiles', { user_id: client, advisor_id: idOf('advisor'), ...teams });
  for (const name of ['Old', 'New', 'Gift', 'Filed'])
    await insert('holdings', { id: idOf(name), client_id: client, type: 'mutual_fund', name });
  for (const name of ['first', 'second']) {
    const counts = { added: 1, funds: 1, created_holding_ids: '[]', folio_holding_ids: '[]' };
    await insert('statement_imports', { id: idOf(name), client_id: client, file_name: name, ...counts });
  }
  for (const line of ROWS.trim().split('\n')) {
    const [fund, name, date, kind, sort, units, nav, amount_inr, file = '-', reversed_on = null] = line
      .trim()
      .split(/ +/);
    const [origin, cause] = sort === 'opening' ? ['transfer', sort] : [sort, null];
    const place = { id: idOf(name), holding_id: idOf(fund), import_id: file === '-' ? null : idOf(file) };
    await insert('fund_transactions', { ...place, date, kind, origin, cause, units, nav, amount_inr, reversed_on });
  }
  for (const [file, name, added_duty, before, after] of AMENDMENTS) {
    const changes = { before: JSON.stringify(before), after: JSON.stringify(after) };
    await insert('statement_amendments', { import_id: idOf(file), transaction_id: idOf(name), added_duty, ...changes });
  }

  await db.transaction((tx) => migrate(tx));
  const costs = (await loadFundHistories(db, client)).map(({ fund, bookedRows }) => [
    fund.name,
    bookedRows.at(-1).balance.cost,
  ]);
  expect(Object.fromEntries(costs)).toEqual({ Old: 460_00n, New: 500_00n, Gift: 500_000_00n, Filed: 8000_15n });
  const rowsNow = async () => (await loadFunds(db, client)).flatMap(({ rows }) => rows);
  const migrated = await rowsNow();
  const linkOf = (name: string) => migrated.find(({ id }) => id === idOf(name)).linkId;
  expect([linkOf('declared'), linkOf('given')]).toEqual([linkOf('reinvest') ?? 'a link', null]);

  await db.transaction(async (tx) => saveLedger(tx, await openLedger(tx, client, [...ids.values()])));
  expect(await rowsNow()).toEqual(migrated);

  async function undo(name: string): Promise<string[]> {
    const [stored] = await db
      .select()
      .from(statementImports)
      .where(eq(statementImports.id, idOf(name)));
    await db.transaction((tx) => removeImport(tx, stored));
    const { rows } = (await loadFunds(db, client)).find(({ id }) => id === idOf('Filed'));
    return rows.map((row) =>
      [row.date, fromUnits(row.units), fromPaise(row.amount), row.reversedOn ?? ''].join(' ').trim(),
    );
  }
  await expect(undo('first')).rejects.toThrow('builds on this one');
  expect((await undo('second')).slice(-2)).toEqual(['2025-03-06 20.000 2000.00', '2025-04-07 30.000 3000.00']);
  expect(await undo('first')).toEqual(['2025-01-31 10.000 900.00', '2025-02-04 50.000 5000.00']);
});
