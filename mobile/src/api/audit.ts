import { auditRoutes } from '@shared/contracts/audit';
import { pagedQuery } from './core';

export const useClientLog = pagedQuery(auditRoutes.ofClient);
export const useRatesLog = pagedQuery(auditRoutes.ofRates);
