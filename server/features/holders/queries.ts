import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Holder } from '@shared/contracts/holders';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { users } from '../users/tables';
import { holders } from './tables';

const selectHolders = (db: Db, where: SQL | undefined): Promise<Holder[]> =>
  db
    .select({ id: holders.id, clientId: holders.clientId, name: sql<string>`coalesce(${holders.name}, ${users.name})` })
    .from(holders)
    .innerJoin(users, eq(users.id, holders.clientId))
    .where(where)
    .orderBy(holders.seq);

/** The client first. */
export const listHolders = (db: Db, clientId: string): Promise<Holder[]> =>
  selectHolders(db, eq(holders.clientId, clientId));

export const findHolder = async (db: Db, caller: Caller, id: string): Promise<Holder> =>
  found(await selectHolders(db, and(eq(holders.id, id), inScope(caller, holders.clientId))));

/** A 404 for a holder in any other account. */
export const requireHolder = async (db: Db, clientId: string, id: string): Promise<Holder> =>
  found(await selectHolders(db, and(eq(holders.id, id), eq(holders.clientId, clientId))));
