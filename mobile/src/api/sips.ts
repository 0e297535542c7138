import { sipSuggestionRoutes } from '@shared/contracts/sip-suggestions';
import { sipRoutes } from '@shared/contracts/sips';
import { mutation, query } from './core';

export const useSips = query(sipRoutes.list);
export const useSip = query(sipRoutes.get);
export const useAddSip = mutation(sipRoutes.create);
export const useUpdateSip = mutation(sipRoutes.update);
export const useDeleteSip = mutation(sipRoutes.remove);
export const useSettleInstalment = mutation(sipRoutes.settle);
export const useSipSuggestions = query(sipSuggestionRoutes.list);
export const useAddOfferedSips = mutation(sipSuggestionRoutes.accept);
export const useEndSip = mutation(sipSuggestionRoutes.end);
