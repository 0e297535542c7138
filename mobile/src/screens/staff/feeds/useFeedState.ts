import type { Agreement } from '@shared/contracts/balances';
import type { feedRoutes } from '@shared/contracts/feeds';
import type { ResponseOf } from '@shared/contracts/route';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  useAgreement,
  useFeedImports,
  useFeedSummary,
  useWaitingFolios,
  useWaitingInvestors,
} from '../../../api/feeds';
import { combineQueries, type Query } from '../../../lib/query';

const PROGRESS_POLL_MS = 1500;

interface FeedState {
  uploads: ResponseOf<typeof feedRoutes.imports>;
  summary: ResponseOf<typeof feedRoutes.summary>;
  investors: ResponseOf<typeof feedRoutes.investors>;
  folios: ResponseOf<typeof feedRoutes.waiting>;
  agreement: Agreement;
}

/** Follows the server's progress closely while it works on a file, whoever sent it, and reloads the rest when it ends. */
export function useFeedState(isSending: boolean): Query<FeedState> {
  const [isStoring, setIsStoring] = useState(false);
  const uploads = useFeedImports({ query: {} }, { pollMs: isSending || isStoring ? PROGRESS_POLL_MS : undefined });
  const state = combineQueries<FeedState>({
    uploads,
    summary: useFeedSummary(),
    investors: useWaitingInvestors(),
    folios: useWaitingFolios(),
    agreement: useAgreement({ query: {} }),
  });

  const isUnfinished = uploads.data?.items.some(({ status }) => status !== 'stored') ?? false;
  if (isUnfinished !== isStoring) setIsStoring(isUnfinished);
  const reload = useEffectEvent(() => void state.refetch());
  useEffect(() => (isStoring ? () => reload() : undefined), [isStoring]);
  return state;
}
