import type { movingInRoutes } from '@shared/contracts/moving-in';
import type { ParsedRequestOf } from '@shared/contracts/route';
import type { Caller } from '../../http/caller';
import { HttpError, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { assignFolios } from '../feeds/answers';
import { addHolder } from '../holders/service';
import { createUser } from '../users/service';

type NewClients = ParsedRequestOf<typeof movingInRoutes.create>['body'];
type Assignment = { clientId: string; holderId: string; folioIds: string[] };

export const folioIdsIn = ({ clients }: NewClients): string[] =>
  clients.flatMap((client) => [client, ...client.family].flatMap(({ folioIds }) => folioIds));

/** Creates the accounts with no invitation, and gives each holder their folios. Gives the clients' ids. */
export async function createClients(db: Db, caller: Caller, { clients, ...assignment }: NewClients): Promise<string[]> {
  const assignments: Assignment[] = [];
  for (const [at, { family, folioIds, advisorId, ...person }] of clients.entries()) {
    try {
      const account = { ...person, ...assignment, advisorId: advisorId ?? assignment.advisorId };
      const { id: clientId } = await createUser(db, { ...account, role: 'client' }, null);
      assignments.push({ clientId, holderId: clientId, folioIds });
      for (const member of family) {
        const { id: holderId } = await addHolder(db, clientId, member.name);
        assignments.push({ clientId, holderId, folioIds: member.folioIds });
      }
    } catch (error) {
      if (!(error instanceof HttpError && error.fields)) throw error;
      throw invalid({ [`clients.${at}`]: `${person.name}: ${error.message}` });
    }
  }
  const withFolios = assignments.filter(({ folioIds }) => folioIds.length > 0);
  if (withFolios.length > 0) await assignFolios(db, caller, withFolios);
  return [...new Set(assignments.map(({ clientId }) => clientId))];
}
