import { actionRoutes as routes } from '@shared/contracts/actions';
import { download, mutation, pagedQuery, query } from './core';
import { ACTION_POLLING } from './polling';

export const useActions = pagedQuery(routes.list);
export const useActionSummary = query(routes.summary);
export const useAssignees = query(routes.assignees);
export const useBoardClients = query(routes.clients);
export const useBoardOwners = query(routes.owners);
export const useExportBoard = download(routes.export);
export const useFolios = query(routes.folios);

export const useMoveAction = mutation(routes.move);
export const useAssignAction = mutation(routes.assign);
export const useBulkCommand = mutation(routes.bulk);
export const useSetWaiting = mutation(routes.setWaiting);
export const useSetReference = mutation(routes.setReference);
export const useAddActionNote = mutation(routes.addNote);
export const useResendApproval = mutation(routes.resend);
export const useRecordTransaction = mutation(routes.record);

export const useOpenActionCount = (): number | undefined => useActionSummary({}, ACTION_POLLING).data?.open.count;
