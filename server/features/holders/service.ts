import { eq } from 'drizzle-orm';
import { type Holder, MOST_HOLDERS } from '@shared/contracts/holders';
import type { Caller } from '../../http/caller';
import { conflict, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { holdings } from '../holdings/tables';
import { lockLedger } from '../ledger/service';
import { findHolder, listHolders } from './queries';
import { holders } from './tables';

const keyOf = (name: string): string => name.toLowerCase().replace(/\s+/g, ' ');

/** A name is all that tells holders apart. */
function requireFreeName(others: readonly Holder[], name: string): void {
  const namesake = others.find((holder) => keyOf(holder.name) === keyOf(name));
  if (namesake) throw invalid({ name: `${namesake.name} is already a holder here. Add a middle name or an initial.` });
}

/** The caller has checked that the client is in scope. */
export async function addHolder(db: Db, clientId: string, name: string): Promise<Holder> {
  await lockLedger(db, clientId);
  const others = await listHolders(db, clientId);
  if (others.length >= MOST_HOLDERS) throw invalid({ name: `An account has at most ${MOST_HOLDERS} holders.` });
  requireFreeName(others, name);
  const { id } = only(await db.insert(holders).values({ clientId, name }).returning());
  return { id, clientId, name };
}

/** Finds a holder, and keeps them and their holdings from changing until the transaction ends. */
export async function lockHolder(db: Db, caller: Caller, id: string): Promise<Holder> {
  await lockLedger(db, (await findHolder(db, caller, id)).clientId);
  return findHolder(db, caller, id);
}

export async function renameHolder(db: Db, holder: Holder, name: string): Promise<Holder> {
  if (name === holder.name) return holder;
  if (holder.id === holder.clientId) throw conflict('This is the name on the account, which an admin can change.');
  const others = (await listHolders(db, holder.clientId)).filter(({ id }) => id !== holder.id);
  requireFreeName(others, name);
  await db.update(holders).set({ name }).where(eq(holders.id, holder.id));
  return { ...holder, name };
}

export async function deleteHolder(db: Db, { id, clientId, name }: Holder): Promise<void> {
  if (id === clientId) throw conflict('The client is always a holder.');
  const count = await db.$count(holdings, eq(holdings.holderId, id));
  if (count > 0) {
    const [held, them] = count === 1 ? ['a holding', 'it'] : [`${count} holdings`, 'them'];
    throw conflict(`${name} still has ${held}. Give ${them} to another holder, or delete ${them}, first.`);
  }
  await db.delete(holders).where(eq(holders.id, id));
}
