/** An upload's life: staged while hidden, stored in one step, and perhaps undone in another. */
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { PastNavImport } from '@shared/contracts/navs';
import type { List } from '@shared/contracts/responses';
import { conflict, found } from '../../http/errors';
import { type PageRequest, paging } from '../../http/paging';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { isOneOf, only } from '../../platform/db/sql';
import { users } from '../users/tables';
import { auditStoredImport, auditUndoneImport } from './audit';
import { lockNavs, recordNavChange } from './changes';
import { PERMANENT } from './entries';
import type { StagedChanges } from './staging';
import { navImports, schemes } from './tables';

type ImportRow = typeof navImports.$inferSelect;
type ImportFacts = Partial<
  Pick<ImportRow, 'schemeCode' | 'stored' | 'schemes' | 'firstDate' | 'lastDate' | 'describedOn'>
>;

export const UNFINISHED_UPLOADS: SQL = sql`(select seq from nav_imports where status in ('staged', 'abandoned'))`;

const isListed: SQL | undefined = and(gt(navImports.seq, PERMANENT), isOneOf(navImports.status, ['stored', 'undone']));

export async function beginImport(db: Db, fileName: string, uploadedBy: string | null): Promise<ImportRow> {
  return only(await db.insert(navImports).values({ status: 'staged', fileName, uploadedBy }).returning());
}

/** Puts all of a staged upload's NAVs in force at once, in a time that does not depend on how many they are. */
export async function publishImport(tx: Db, id: string, facts: ImportFacts, changes: StagedChanges): Promise<void> {
  const { corrected, firstMonth } = changes;
  if (firstMonth) await recordNavChange(tx, firstMonth);
  const stored = await tx
    .update(navImports)
    .set({ ...facts, corrected, firstMonth, status: 'stored' })
    .where(eq(navImports.id, id))
    .returning();
  await auditStoredImport(tx, only(stored), changes);
}

/** Lets later uploads clear away the entries of one that was not stored. */
export async function abandonIfStaged(db: Db, id: string): Promise<void> {
  await db
    .update(navImports)
    .set({ status: 'abandoned' })
    .where(and(eq(navImports.id, id), eq(navImports.status, 'staged')));
}

/** Each of its days goes back to the NAV of the latest other upload that has one. */
export async function undoImport(tx: Db, id: string, actorId: string | null): Promise<void> {
  await lockNavs(tx);
  const isThis = eq(navImports.id, id);
  const upload = found(await tx.select().from(navImports).where(and(isThis, isListed)));
  if (upload.status === 'undone') throw conflict('This upload is already undone.');
  await tx.update(navImports).set({ status: 'undone', undoneAt: NOW }).where(isThis);
  if (upload.firstMonth) await recordNavChange(tx, upload.firstMonth);
  await auditUndoneImport(tx, upload, actorId);
}

export async function listImports(db: Db, request: PageRequest): Promise<List<PastNavImport>> {
  const { id, seq, fileName, schemeCode, stored, corrected, firstDate, lastDate, createdAt, undoneAt } = navImports;
  const page = paging<{ seq: number }>(request, 'desc', [[seq, z.int32(), (row) => row.seq]]);
  const rows = await db
    .select({
      ...{ id, seq, fileName, schemeCode, stored, corrected, firstDate, lastDate, createdAt, undoneAt },
      schemes: navImports.schemes,
      schemeName: schemes.name,
      uploaderName: users.name,
    })
    .from(navImports)
    .leftJoin(schemes, eq(schemes.code, schemeCode))
    .leftJoin(users, eq(users.id, navImports.uploadedBy))
    .where(and(isListed, page.after))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toList(rows);
}
