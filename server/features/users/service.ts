import { and, eq } from 'drizzle-orm';
import type { Account, NewAccount } from '@shared/contracts/users';
import { invalid } from '../../http/errors';
import type { Config } from '../../platform/config';
import type { Db } from '../../platform/db';
import { lock } from '../../platform/db/sql';
import { hashPassword } from '../auth/passwords';
import { getAccount } from './queries';
import { clientProfiles, users } from './tables';

async function requireAdvisor(db: Db, advisorId: string): Promise<void> {
  const active = and(eq(users.id, advisorId), eq(users.role, 'advisor'), eq(users.disabled, false));
  if ((await db.$count(users, active)) === 0) throw invalid({ advisorId: 'Choose an advisor.' });
}

export async function createAccount(db: Db, fields: NewAccount, passwordHash: string | null): Promise<Account> {
  const { role, name, email, phone, advisorId, executionTeamEmail, schedulingTeamEmail, interests } = fields;
  const teamEmail = role === 'execution' || role === 'scheduling' ? fields.teamEmail : null;
  const [user] = await db
    .insert(users)
    .values({ role, name, email, phone, teamEmail, passwordHash })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) throw invalid({ email: 'This address already has an account.' });

  if (role === 'client' && advisorId && executionTeamEmail && schedulingTeamEmail) {
    await requireAdvisor(db, advisorId);
    await db
      .insert(clientProfiles)
      .values({ userId: user.id, advisorId, executionTeamEmail, schedulingTeamEmail, interests });
  }
  return getAccount(db, user.id);
}

/** Creates the admin that the settings name, on an installation with no user. False if nobody can sign in. */
export function ensureFirstAdmin(db: Db, { ADMIN_EMAIL, ADMIN_PASSWORD }: Config): Promise<boolean> {
  return db.transaction(async (tx) => {
    await lock(tx, 'accounts');
    if ((await tx.$count(users)) > 0) return true;
    if (!ADMIN_EMAIL || !ADMIN_PASSWORD) return false;
    await createAccount(tx, { role: 'admin', name: 'Admin', email: ADMIN_EMAIL }, await hashPassword(ADMIN_PASSWORD));
    return true;
  });
}
