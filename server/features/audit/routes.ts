import { auditRoutes } from '@shared/contracts/audit';
import { endpoint } from '../../http/endpoint';
import { listChanges, listRateChanges } from './queries';

export const auditEndpoints = [
  endpoint(auditRoutes.list, ({ db, caller, query }) => listChanges(db, caller, query)),
  endpoint(auditRoutes.ofRates, ({ db, query }) => listRateChanges(db, query)),
];
