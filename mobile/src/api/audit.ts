import { auditRoutes } from '@shared/contracts/audit';
import { pagedQuery } from './core';

export const useAuditLog = pagedQuery(auditRoutes.list);
export const useRatesLog = pagedQuery(auditRoutes.ofRates);
