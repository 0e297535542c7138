import { balanceRoutes } from '@shared/contracts/balances';
import { ofClientOrScope } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { holdings } from '../holdings/tables';
import { describeAgreement } from './agreement';

export const balanceEndpoints = [
  endpoint(balanceRoutes.agreement, async ({ db, caller, query }) =>
    describeAgreement(db, await ofClientOrScope(db, caller, holdings.clientId, query.clientId), query),
  ),
];
