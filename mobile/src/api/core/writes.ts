import type { RequestOf, ResponseOf, Route } from '@shared/contracts/route';
import type { AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';
import { useCallback, useRef } from 'react';
import { failureOf, isTransient } from '../../lib/errors';
import { useAppStore } from '../../store/hooks';
import { cache, tagsChangedBy } from './cache';
import { type RequestParts, urlOf } from './http';
import { sendSignedIn } from './signIn';

export type RequestArguments<R extends Route> =
  object extends RequestOf<R> ? [request?: RequestOf<R>] : [request: RequestOf<R>];

/** These statuses mean that the screen's data is stale. */
const OUT_OF_DATE = [404, 409];

/** Sends writes. A retry of one that got no response reuses its Idempotency-Key, so it is applied once. */
export function useWriter(): <T>(request: AxiosRequestConfig, content: unknown) => Promise<T> {
  const store = useAppStore();
  const pendingKeys = useRef(new Map<string, string>());

  return useCallback(
    async <T>(request: AxiosRequestConfig, content: unknown) => {
      const identity = JSON.stringify([request.url, content]);
      const key = pendingKeys.current.get(identity) ?? randomUUID();
      pendingKeys.current.set(identity, key);
      const headers = { ...request.headers, ...(request.method === 'POST' && { 'Idempotency-Key': key }) };
      const changed = tagsChangedBy(store.getState().auth.signIn?.user.role, request.url ?? '');
      const reload = (): unknown => store.dispatch(cache.util.invalidateTags(changed));
      try {
        const response = await sendSignedIn<T>(store, { ...request, headers });
        pendingKeys.current.delete(identity);
        reload();
        return response;
      } catch (error) {
        const failure = failureOf(error);
        if (!isTransient(failure)) pendingKeys.current.delete(identity);
        if (OUT_OF_DATE.includes(failure.status)) reload();
        throw error;
      }
    },
    [store],
  );
}

/** The hook that writes to a route. Its function resolves to the response, or throws an `ApiError`. */
export function mutation<R extends Route>(route: R): () => (...args: RequestArguments<R>) => Promise<ResponseOf<R>> {
  return function useMutation() {
    const write = useWriter();
    return useCallback(
      (...[request]) => {
        const parts: RequestParts = request ?? {};
        // With no body, axios would send a form's content type, which the server refuses.
        const data = parts.body ?? (route.method === 'DELETE' ? undefined : {});
        return write({ method: route.method, url: urlOf(route.path, parts), data }, data);
      },
      [write],
    );
  };
}
