import { ledgerRoutes } from '@shared/contracts/ledger';
import { mutation, query } from './core';

export const useLedgerEvent = query(ledgerRoutes.entry);
export const useAddLedgerEvent = mutation(ledgerRoutes.addEntry);
export const useUpdateLedgerEvent = mutation(ledgerRoutes.update);
export const useDeleteLedgerEvent = mutation(ledgerRoutes.remove);
