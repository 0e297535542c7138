import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { migrate, readMigrations } from '../../platform/db/migrations';
import { databaseForTest } from '../../testing/empty-database';
import { auditLog } from '../audit/tables';
import { listHoldings } from '../holdings/queries';
import { listHolders } from './queries';

test('what 0.1.0 stored belongs to the client, and the audit log shows no change', async () => {
  const { db } = await databaseForTest();
  await db.transaction((tx) => migrate(tx, readMigrations().slice(0, 4)));
  const [advisor, clientId] = [randomUUID(), randomUUID()];
  await db.execute(sql`insert into users (id, role, name, email)
    values (${advisor}, 'advisor', 'A', 'a'), (${clientId}, 'client', 'Vikram Rao', 'c')`);
  await db.execute(sql`insert into client_profiles (user_id, advisor_id, execution_team_email, scheduling_team_email)
    values (${clientId}, ${advisor}, '', '')`);
  await db.execute(sql`insert into holdings (client_id, type, name) values (${clientId}, 'mutual_fund', 'Fund')`);

  await db.transaction((tx) => migrate(tx));
  expect(await listHolders(db, clientId)).toEqual([{ id: clientId, clientId, name: 'Vikram Rao' }]);
  expect(await listHoldings(db, { clientId, holderId: clientId })).toMatchObject([{ name: 'Fund' }]);
  expect(await db.$count(auditLog)).toBe(1);
});
