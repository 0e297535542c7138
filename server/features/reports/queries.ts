import { and, desc, eq, type SQL } from 'drizzle-orm';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { reportFiles, reports } from './tables';

export type StoredReport = typeof reports.$inferSelect;

const byId = (caller: Caller, id: string): SQL | undefined =>
  and(eq(reports.id, id), inScope(caller, reports.clientId));

/** The latest period first. */
export const listReports = (db: Db, clientId: string): Promise<StoredReport[]> =>
  db
    .select()
    .from(reports)
    .where(eq(reports.clientId, clientId))
    .orderBy(desc(reports.periodEnd), desc(reports.publishedAt));

export async function getReport(db: Db, caller: Caller, id: string): Promise<StoredReport> {
  return found(await db.select().from(reports).where(byId(caller, id)));
}

export async function getReportFile(
  db: Db,
  caller: Caller,
  id: string,
): Promise<{ periodEnd: string; content: Buffer }> {
  return found(
    await db
      .select({ periodEnd: reports.periodEnd, content: reportFiles.content })
      .from(reports)
      .innerJoin(reportFiles, eq(reportFiles.reportId, reports.id))
      .where(byId(caller, id)),
  );
}

export async function changeReport(
  db: Db,
  caller: Caller,
  id: string,
  changes: Partial<StoredReport>,
): Promise<StoredReport> {
  return found(await db.update(reports).set(changes).where(byId(caller, id)).returning());
}

export async function deleteReport(db: Db, caller: Caller, id: string): Promise<void> {
  found(await db.delete(reports).where(byId(caller, id)).returning());
}
