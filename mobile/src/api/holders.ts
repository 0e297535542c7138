import { type Holder, holderRoutes } from '@shared/contracts/holders';
import type { Target } from '@shared/contracts/targets';
import { useMemo } from 'react';
import { holderChosen } from '../store/chosenHolders';
import { useAppDispatch, useAppSelector, useUser } from '../store/hooks';
import { mutation, query } from './core';

export const useHolders = query(holderRoutes.list);
export const useAddHolder = mutation(holderRoutes.create);
export const useRenameHolder = mutation(holderRoutes.update);
export const useDeleteHolder = mutation(holderRoutes.remove);

export interface HolderChoice {
  /** The client first. Empty until they are loaded. */
  holders: readonly Holder[];
  /** The allocation that they aim at together. */
  target: Target | undefined;
  /** Undefined for everyone. */
  holderId: string | undefined;
  choose: (holderId: string | undefined) => void;
  /** Undefined in an account with one holder, where the name would say nothing. */
  nameOf: (holderId: string | undefined) => string | undefined;
}

/** Whose figures to show, which all of one client's screens share. Staff name the client. */
export function useHolderChoice(staffsClientId?: string): HolderChoice {
  const dispatch = useAppDispatch();
  const ownId = useUser().id;
  const clientId = staffsClientId ?? ownId;
  const loaded = useHolders({ query: { clientId: staffsClientId } }).data;
  const chosen = useAppSelector((state) => state.chosenHolders[clientId]);

  return useMemo(() => {
    const holders = loaded?.items ?? [];
    const nameOf = (id: string | undefined): string | undefined =>
      holders.length > 1 ? holders.find((holder) => holder.id === id)?.name : undefined;
    return {
      holders,
      target: loaded?.target,
      // The advisor may have deleted the chosen one since.
      holderId: loaded && nameOf(chosen) === undefined ? undefined : chosen,
      choose: (holderId) => void dispatch(holderChosen({ clientId, holderId })),
      nameOf,
    };
  }, [loaded, chosen, clientId, dispatch]);
}
