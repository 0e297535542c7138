import { balanceRoutes } from '@shared/contracts/balances';
import { feedRoutes } from '@shared/contracts/feeds';
import { mutation, pagedQuery, query, upload } from './core';

export const useImportFeed = upload(feedRoutes.import);
export const useFeedImports = pagedQuery(feedRoutes.imports);
export const useUndoFeedImport = mutation(feedRoutes.undo);
export const useFeedSummary = query(feedRoutes.summary);
export const useWaitingFolios = query(feedRoutes.waiting);
export const useWaitingFolio = query(feedRoutes.folio);
export const useWaitingInvestors = query(feedRoutes.investors);
export const useAssignFolios = mutation(feedRoutes.assignMany);
export const useSettleFolio = mutation(feedRoutes.settle);
export const useIgnoreFolios = mutation(feedRoutes.ignore);
export const useRetryFolios = mutation(feedRoutes.retry);
export const useAgreement = pagedQuery(balanceRoutes.agreement);

export const useWaitingFolioCount = (): number | undefined => useFeedSummary().data?.waitingFolios;
