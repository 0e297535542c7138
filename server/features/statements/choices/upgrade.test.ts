import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { migrate, readMigrations } from '../../../platform/db/migrations';
import { databaseForTest } from '../../../testing/empty-database';
import { findFundChoices } from './queries';

test("0.1.0's firm-wide choices stay only with the client whose import made them", async () => {
  const { db } = await databaseForTest();
  await db.transaction((tx) => migrate(tx, readMigrations().slice(0, 4)));
  const insert = (table, record) =>
    db.execute(
      sql`insert into ${sql.identifier(table)} (${sql.raw(Object.keys(record).join())}) values ${Object.values(record)}`,
    );
  const [advisor, chooser, other, listed, unlisted, imported] = Array.from({ length: 6 }, () => randomUUID());
  await insert('users', { id: advisor, role: 'advisor', name: 'A', email: advisor });
  for (const code of ['1', '2']) await insert('schemes', { code, name: code });
  for (const id of [chooser, other]) {
    await insert('users', { id, role: 'client', name: 'C', email: id });
    await insert('client_profiles', {
      user_id: id,
      advisor_id: advisor,
      execution_team_email: '',
      scheduling_team_email: '',
    });
  }
  for (const [id, client_id, scheme_code] of [
    [listed, chooser, '1'],
    [unlisted, chooser, null],
    [randomUUID(), other, '1'],
  ]) {
    await insert('holdings', { id, client_id, scheme_code, type: 'mutual_fund', name: 'Fund' });
  }
  const counts = { added: 1, funds: 1, created_holding_ids: '[]', folio_holding_ids: '[]' };
  await insert('statement_imports', { id: imported, client_id: chooser, file_name: 'first', ...counts });
  await insert('fund_choices', { key: 'listed', scheme_code: '1', import_id: imported });
  await insert('fund_choices', { key: 'since-corrected', scheme_code: '2', import_id: imported });
  await insert('fund_choices', { key: 'of-no-import', scheme_code: '1' });
  await insert('fund_choices', { key: `${chooser} unlisted`, holding_id: unlisted, import_id: imported });

  await db.transaction((tx) => migrate(tx));
  const keys = ['listed', 'since-corrected', 'of-no-import', 'unlisted'];
  expect(Object.fromEntries(await findFundChoices(db, chooser, keys))).toEqual({ listed, unlisted });
  expect((await findFundChoices(db, other, keys)).size).toBe(0);
});
