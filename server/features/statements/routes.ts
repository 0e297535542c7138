import { DONE } from '@shared/contracts/responses';
import { statementRoutes } from '@shared/contracts/statements';
import { resolveClient } from '../../access/scope';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { resolveOwner } from '../holders/scope';
import { listImports } from './queries';
import { TEMPLATE } from './read/layout';
import { prepareImport, previewStatement } from './service';
import { settleStatement } from './settle';
import { prepareUndo } from './undo';

export const statementEndpoints = [
  stagedEndpoint(statementRoutes.import, async ({ db, caller, query, body, file }, commit) => {
    const { clientId, holderId } = await resolveOwner(db, caller, query);
    const settlements = { holderId, ...body.settlements };
    const upload = { clientId, advisorId: caller.id, fileName: file.name, content: file.content, ...body, settlements };
    const statement = await settleStatement(db, upload);
    return query.commit === 'true'
      ? commit(await prepareImport(db, upload, statement))
      : previewStatement(db, upload, statement);
  }),

  endpoint(statementRoutes.template, async () => ({ name: 'statement-template.csv', content: TEMPLATE })),

  endpoint(statementRoutes.list, async ({ db, caller, query }) =>
    wholeList(await listImports(db, await resolveClient(db, caller, query.clientId))),
  ),

  stagedEndpoint(statementRoutes.undo, async ({ db, caller, params }, commit) => {
    const undo = await prepareUndo(db, caller, params.id);
    return commit((tx) => undo(tx).then(() => DONE));
  }),
];
