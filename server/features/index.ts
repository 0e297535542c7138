import type { Endpoint } from '../http/endpoint';
import { actionEndpoints } from './actions/routes';
import { articleEndpoints } from './articles/routes';
import { auditEndpoints } from './audit/routes';
import type { SigningKey } from './auth/access-tokens';
import { authEndpoints } from './auth/routes';
import { backupEndpoints } from './backups/routes';
import { bookEndpoints } from './book/routes';
import { capitalGainsEndpoints } from './capital-gains/routes';
import { balanceEndpoints } from './balances/routes';
import { contactEndpoints } from './contacts/routes';
import { dashboardEndpoints } from './dashboard/routes';
import { firmEndpoints } from './firm/routes';
import { feedEndpoints } from './feeds/routes';
import { fxEndpoints } from './fx/routes';
import { holderEndpoints } from './holders/routes';
import { holdingEndpoints } from './holdings/routes';
import { ledgerEndpoints } from './ledger/routes';
import { movingInEndpoints } from './moving-in/routes';
import { navDoubtEndpoints } from './nav-doubts/routes';
import { navPointEndpoints } from './nav-points/routes';
import { navEndpoints } from './navs/routes';
import { orderEndpoints } from './orders/routes';
import { planEndpoints } from './plans/routes';
import { newsEndpoints } from './news/routes';
import { portfolioEndpoints } from './portfolio/routes';
import { recommendationEndpoints } from './recommendations/routes';
import { reportEndpoints } from './reports/routes';
import { reviewEndpoints } from './reviews/routes';
import { serviceRequestEndpoints } from './service-requests/routes';
import { sessionEndpoints } from './sessions/routes';
import { sipEndpoints } from './sips/routes';
import { statementEndpoints } from './statements/routes';
import { systemEndpoints } from './system/routes';
import { targetEndpoints } from './targets/routes';
import { todoEndpoints } from './todos/routes';
import { userEndpoints } from './users/routes';

export const allEndpoints = (key: SigningKey): Endpoint[] => [
  ...authEndpoints(key),
  ...systemEndpoints,
  ...firmEndpoints,
  ...userEndpoints,
  ...navEndpoints,
  ...statementEndpoints,
  ...holderEndpoints,
  ...feedEndpoints,
  ...movingInEndpoints,
  ...balanceEndpoints,
  ...holdingEndpoints,
  ...navPointEndpoints,
  ...navDoubtEndpoints,
  ...ledgerEndpoints,
  ...sipEndpoints,
  ...fxEndpoints,
  ...portfolioEndpoints,
  ...targetEndpoints,
  ...capitalGainsEndpoints,
  ...dashboardEndpoints,
  ...recommendationEndpoints,
  ...orderEndpoints,
  ...planEndpoints,
  ...bookEndpoints,
  ...actionEndpoints,
  ...newsEndpoints,
  ...sessionEndpoints,
  ...reportEndpoints,
  ...reviewEndpoints,
  ...serviceRequestEndpoints,
  ...articleEndpoints,
  ...contactEndpoints,
  ...auditEndpoints,
  ...backupEndpoints,
  ...todoEndpoints,
];
