import { ledgerRoutes } from '@shared/contracts/ledger';
import { mutation, query } from './core';

export const useEntry = query(ledgerRoutes.entry);
export const useAddEntry = mutation(ledgerRoutes.addEntry);
export const useUpdateEntry = mutation(ledgerRoutes.update);
export const useDeleteEntry = mutation(ledgerRoutes.remove);
