import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../platform/config';
import { openDatabase } from '../platform/db';
import { migrate, readMigrations } from '../platform/db/migrations';
import { createInstallation } from '../testing/installation';
import { sessions } from './sessions/tables';
import { getUserProfile } from './users/queries';

const MIGRATIONS_OF_FIRST_RELEASE = 4;

test("0.1.0's notes are told apart by the email of each request, and its failed invitations are shown", async () => {
  const installation = await createInstallation();
  const { db, close } = await openDatabase(readConfig(installation.settings));
  onTestFinished(() => close().then(installation.remove));
  await db.transaction((tx) => migrate(tx, readMigrations().slice(0, MIGRATIONS_OF_FIRST_RELEASE)));

  const [advisor, client] = [crypto.randomUUID(), crypto.randomUUID()];
  await db.execute(sql`insert into users (id, role, name, email)
    values (${advisor}, 'advisor', 'Advisor', 'a@firm.example'), (${client}, 'client', 'Client', 'c@firm.example')`);
  await db.execute(sql`insert into client_profiles (user_id, advisor_id, execution_team_email, scheduling_team_email)
    values (${client}, ${advisor}, 'e@firm.example', 's@firm.example')`);
  const mail = (recipient, subject, body, status) =>
    db.execute(
      sql`insert into outbox (recipient, subject, body, status) values (${recipient}, ${subject}, ${body}, ${status})`,
    );
  await mail('c@firm.example', 'Your account is ready', '', 'failed');
  const notes = [
    ['Tax\nand fees', 'Tax\nand fees'],
    ['Tax', 'Bring PAN'],
    [null, 'Yearly review'],
  ];
  for (const [number, [asked, stored]] of notes.entries()) {
    const id = crypto.randomUUID();
    await db.execute(sql`insert into sessions (id, client_id, number, starts_at, mode, status, note)
      values (${id}, ${client}, ${number + 1}, now(), 'video', 'scheduled', ${stored})`);
    const body = `Advisor: Advisor\nNote: ${asked}\n\nConfirm or reschedule it at https://firm.example/sessions/${id}`;
    if (asked) await mail('s@firm.example', 'Meeting request from Client', body, 'sent');
  }

  await db.transaction((tx) => migrate(tx));
  expect(await db.select().from(sessions).orderBy(sessions.number)).toMatchObject([
    { clientNote: 'Tax\nand fees', advisorNote: null },
    { clientNote: 'Tax', advisorNote: 'Bring PAN' },
    { clientNote: null, advisorNote: 'Yearly review' },
  ]);
  expect((await getUserProfile(db, client)).invitationStatus).toBe('failed');
  expect((await getUserProfile(db, advisor)).invitationStatus).toBe('sent');
});
