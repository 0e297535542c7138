import { eq } from 'drizzle-orm';
import { type UserProfile, type UserChange, userProblems, type NewUser } from '@shared/contracts/users';
import { isTeamRole } from '@shared/roles';
import { invalid, refuseProblems } from '../../http/errors';
import type { Config } from '../../platform/config';
import type { Db } from '../../platform/db';
import { lock, only } from '../../platform/db/sql';
import { holders } from '../holders/tables';
import { liftPasswordLimits } from '../auth/limits';
import { hashPassword } from '../auth/passwords';
import { endSignInsAndCodes } from '../auth/sign-ins';
import { getUserProfile } from './queries';
import { requireAdvisor, requireFreeEmail, requireReplaceable } from './rules';
import { clientProfiles, users } from './tables';

type Settings = Omit<NewUser, 'interests'> & { interests?: string[] | null };

/** Changes to accounts take turns, since each rule reads other accounts. */
const lockUsers = (db: Db): Promise<void> => lock(db, 'accounts');

function userValues({ role, name, email, phone, teamEmail }: Settings): typeof users.$inferInsert {
  return { role, name, email, phone, teamEmail: isTeamRole(role) ? teamEmail : null };
}

async function saveProfile(db: Db, userId: string, settings: Settings): Promise<void> {
  const { role, advisorId, executionTeamEmail, schedulingTeamEmail, interests } = settings;
  if (role !== 'client' || !advisorId || !executionTeamEmail || !schedulingTeamEmail) return;
  await requireAdvisor(db, advisorId);
  const profile = { advisorId, executionTeamEmail, schedulingTeamEmail, interests: interests ?? [] };
  await db
    .insert(clientProfiles)
    .values({ userId, ...profile })
    .onConflictDoUpdate({ target: clientProfiles.userId, set: profile });
  await db.insert(holders).values({ id: userId, clientId: userId }).onConflictDoNothing();
}

export async function createUser(db: Db, fields: NewUser, passwordHash: string | null): Promise<UserProfile> {
  await lockUsers(db);
  await requireFreeEmail(db, fields.email);
  const created = db.insert(users).values({ ...userValues(fields), passwordHash });
  const { id } = only(await created.returning({ id: users.id }));
  await saveProfile(db, id, fields);
  return getUserProfile(db, id);
}

export async function changeUser(
  db: Db,
  id: string,
  change: UserChange,
  passwordHash?: string,
): Promise<{ before: UserProfile; after: UserProfile }> {
  await lockUsers(db);
  const before = await getUserProfile(db, id);
  const next = { ...before, ...change };
  const newEmail = next.email !== before.email;

  if ((next.role === 'client') !== (before.role === 'client'))
    throw invalid({ role: 'A client cannot become staff, nor staff a client. Create a separate account.' });
  refuseProblems(userProblems(next));
  if (newEmail) await requireFreeEmail(db, next.email);
  if (!before.disabled && (next.disabled || next.role !== before.role)) await requireReplaceable(db, before);

  await db
    .update(users)
    .set({ ...userValues(next), disabled: next.disabled, passwordHash })
    .where(eq(users.id, id));
  await saveProfile(db, id, next);
  if (passwordHash || newEmail || next.disabled) await endSignInsAndCodes(db, id);
  if (passwordHash) await liftPasswordLimits(db, next.email);
  return { before, after: await getUserProfile(db, id) };
}

/** Creates the admin that the settings name, on an installation with no user. False if nobody can sign in. */
export function ensureFirstAdmin(db: Db, { ADMIN_EMAIL, ADMIN_PASSWORD }: Config): Promise<boolean> {
  return db.transaction(async (tx) => {
    await lockUsers(tx);
    if ((await tx.$count(users)) > 0) return true;
    if (!ADMIN_EMAIL || !ADMIN_PASSWORD) return false;
    await createUser(tx, { role: 'admin', name: 'Admin', email: ADMIN_EMAIL }, await hashPassword(ADMIN_PASSWORD));
    return true;
  });
}
