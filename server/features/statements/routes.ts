import { DONE } from '@shared/contracts/responses';
import { statementRoutes } from '@shared/contracts/statements';
import { resolveClient } from '../../access/scope';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { tasksOf } from '../../platform/workers';
import { listImports } from './queries';
import { TEMPLATE } from './read/layout';
import { commitStatement, previewStatement } from './service';
import type * as StatementTasks from './statement.worker';
import { undoImport } from './undo';

const runTask = tasksOf<typeof StatementTasks>(import.meta.url, 'statement');

export const statementEndpoints = [
  stagedEndpoint(statementRoutes.import, async ({ db, caller, query, body, file }, commit) => {
    const clientId = await resolveClient(db, caller, query.clientId);
    const upload = { clientId, fileName: file.name, statement: await runTask('readStatement', file.content), ...body };
    return query.commit === 'true' ? commit((tx) => commitStatement(tx, upload)) : previewStatement(db, upload);
  }),

  endpoint(statementRoutes.template, async () => ({ name: 'statement-template.csv', content: TEMPLATE })),

  endpoint(statementRoutes.list, async ({ db, caller, query }) =>
    wholeList(await listImports(db, await resolveClient(db, caller, query.clientId))),
  ),

  endpoint(statementRoutes.undo, async ({ db, caller, params }) => {
    await undoImport(db, caller, params.id);
    return DONE;
  }),
];
