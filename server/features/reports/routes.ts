import { DONE } from '@shared/contracts/responses';
import { reportRoutes } from '@shared/contracts/reports';
import { resolveClient } from '../../access/scope';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { addNews } from '../news/queue';
import { openReportFile, storeReportFile } from './files';
import { requirePdf } from './pdf-check';
import { addReport, changeReport, deleteReport, getReport, listReports, withFileUrl } from './queries';

export const reportEndpoints = [
  endpoint(reportRoutes.list, async ({ db, caller, query }) => {
    const rows = await listReports(db, await resolveClient(db, caller, query.clientId));
    return wholeList(rows.map(withFileUrl));
  }),

  endpoint(reportRoutes.get, async ({ db, caller, params }) => withFileUrl(await getReport(db, caller, params.id))),

  endpoint(reportRoutes.file, async ({ db, caller, params }) => {
    const { id, periodEnd } = await getReport(db, caller, params.id);
    return { name: `report-${periodEnd}.pdf`, content: await openReportFile(db, id) };
  }),

  stagedEndpoint(reportRoutes.create, async ({ db, caller, body, file }, commit) => {
    await resolveClient(db, caller, body.clientId);
    await requirePdf(file.content);
    const id = await storeReportFile(db, file.content);
    return commit(async (tx) => {
      const report = await addReport(tx, { ...body, id });
      await addNews(tx, 'report', [report]);
      return withFileUrl(report);
    });
  }),

  endpoint(reportRoutes.update, async ({ db, caller, params, body }) =>
    withFileUrl(await changeReport(db, caller, params.id, body)),
  ),

  endpoint(reportRoutes.remove, async ({ db, caller, params }) => {
    await deleteReport(db, caller, params.id);
    return DONE;
  }),
];
