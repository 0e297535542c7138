import { and, desc, eq, type SQL } from 'drizzle-orm';
import { type Report, reportRoutes } from '@shared/contracts/reports';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { deleteReportFile } from './files';
import { reports } from './tables';

export type StoredReport = typeof reports.$inferSelect;

export const withFileUrl = (report: StoredReport): Report => ({
  ...report,
  fileUrl: `/api${reportRoutes.file.path.replace(':id', report.id)}`,
});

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

/** Its id is that of a file which is already stored. */
export async function addReport(db: Db, report: typeof reports.$inferInsert & { id: string }): Promise<StoredReport> {
  return only(await db.insert(reports).values(report).returning());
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
  await deleteReportFile(db, id);
}
