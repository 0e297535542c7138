import { resolveClient } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { notFound } from '../../http/errors';
import type { Db } from '../../platform/db';
import { findHolder } from './queries';

/** Whose figures are wanted: one holder's or, with no holder, those of everyone in the client's account. */
export interface Owner {
  clientId: string;
  holderId?: string;
}

/** The scope check for `?clientId=&holderId=`. A holder says who the client is, so staff need not name both. */
export async function resolveOwner(db: Db, caller: Caller, { clientId, holderId }: Partial<Owner>): Promise<Owner> {
  if (!holderId) return { clientId: await resolveClient(db, caller, clientId) };
  const holder = await findHolder(db, caller, holderId);
  if (clientId && clientId !== holder.clientId) throw notFound();
  return { clientId: holder.clientId, holderId: holder.id };
}
