import { ledgerRoutes } from '@shared/contracts/ledger';
import { mutation, query } from './core';

export const useLedgerEvent = query(ledgerRoutes.ledgerEvent);
export const useAddLedgerEvent = mutation(ledgerRoutes.addEvent);
export const useUpdateLedgerEvent = mutation(ledgerRoutes.update);
export const useDeleteLedgerEvent = mutation(ledgerRoutes.remove);
