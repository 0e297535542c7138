import { and, desc, eq, type SQL } from 'drizzle-orm';
import { DONE } from '@shared/contracts/answers';
import { type Report, reportRoutes } from '@shared/contracts/reports';
import { type Caller, inScope, resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { found } from '../../http/errors';
import { wholeList } from '../../http/paging';
import { publishReport } from './service';
import { reportFiles, reports } from './tables';

const byId = (caller: Caller, id: string): SQL | undefined =>
  and(eq(reports.id, id), inScope(caller, reports.clientId));

const withFileUrl = (report: typeof reports.$inferSelect): Report => ({
  ...report,
  fileUrl: `/api${reportRoutes.file.path.replace(':id', report.id)}`,
});

export const reportEndpoints = [
  endpoint(reportRoutes.list, async ({ db, caller, query }) => {
    const rows = await db
      .select()
      .from(reports)
      .where(eq(reports.clientId, await resolveClient(db, caller, query.clientId)))
      .orderBy(desc(reports.periodEnd), desc(reports.publishedAt));
    return wholeList(rows.map(withFileUrl));
  }),

  endpoint(reportRoutes.get, async ({ db, caller, params }) =>
    withFileUrl(found(await db.select().from(reports).where(byId(caller, params.id)))),
  ),

  endpoint(reportRoutes.file, async ({ db, caller, params }) => {
    const { periodEnd, content } = found(
      await db
        .select({ periodEnd: reports.periodEnd, content: reportFiles.content })
        .from(reports)
        .innerJoin(reportFiles, eq(reportFiles.reportId, reports.id))
        .where(byId(caller, params.id)),
    );
    return { name: `report-${periodEnd}.pdf`, content };
  }),

  endpoint(reportRoutes.create, async ({ db, caller, body, file }) => {
    await resolveClient(db, caller, body.clientId);
    return withFileUrl(await publishReport(db, body, file.content));
  }),

  endpoint(reportRoutes.update, async ({ db, caller, params, body }) =>
    withFileUrl(found(await db.update(reports).set(body).where(byId(caller, params.id)).returning())),
  ),

  endpoint(reportRoutes.remove, async ({ db, caller, params }) => {
    found(await db.delete(reports).where(byId(caller, params.id)).returning());
    return DONE;
  }),
];
