import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { UserProfile } from '@shared/contracts/users';
import { formatCount } from '@shared/format';
import type { Role } from '@shared/roles';
import { conflict, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { clientProfiles, users } from './tables';

const activeAs = (role: Role): SQL | undefined => and(eq(users.role, role), eq(users.disabled, false));

export async function requireAdvisor(db: Db, advisorId: string): Promise<void> {
  if ((await db.$count(users, and(eq(users.id, advisorId), activeAs('advisor')))) === 0)
    throw invalid({ advisorId: 'Choose an advisor.' });
}

export async function requireFreeEmail(db: Db, email: string): Promise<void> {
  if ((await db.$count(users, eq(users.email, email))) > 0)
    throw invalid({ email: 'This address already has an account.' });
}

/** Refuses to take someone out of their role, by a change of role or by disabling, while the firm depends on them. */
export async function requireReplaceable(db: Db, { id, name, role }: UserProfile): Promise<void> {
  if (role === 'admin' && (await db.$count(users, and(activeAs('admin'), ne(users.id, id)))) === 0)
    throw conflict('This is the last admin. Make someone else an admin first.');
  const clients = await db.$count(clientProfiles, eq(clientProfiles.advisorId, id));
  if (clients > 0)
    throw conflict(`${name} still advises ${formatCount(clients, 'client')}. Assign another advisor first.`);
}
