import { type Firm, firmRoutes } from '@shared/contracts/firm';
import { useEffect } from 'react';
import type { Query } from '../lib/query';
import type { AppStore } from '../store';
import { firmLoaded } from '../store/firm';
import { useAppDispatch } from '../store/hooks';
import { mutation, query, upload } from './core';
import { send, urlOf } from './core/http';

export const useUpdateFirm = mutation(firmRoutes.update);
export const useUploadLogo = upload(firmRoutes.setLogo);
export const useRemoveLogo = mutation(firmRoutes.removeLogo);

export async function loadFirm(store: AppStore): Promise<void> {
  store.dispatch(firmLoaded(await send<Firm>({ url: urlOf(firmRoutes.get.path) })));
}

const useFirm = query(firmRoutes.get);

/** The firm as it is now, for an admin to edit. The rail follows it. */
export function useFirmSettings(): Query<Firm> {
  const dispatch = useAppDispatch();
  const firm = useFirm();
  useEffect(() => {
    if (firm.data) dispatch(firmLoaded(firm.data));
  }, [dispatch, firm.data]);
  return firm;
}
