import { isNested, type RequestOf, type ResponseOf, type Route } from '@shared/contracts/route';
import type { AxiosRequestConfig } from 'axios';
import { randomUUID } from 'expo-crypto';
import { useCallback, useRef } from 'react';
import { z } from 'zod';
import { failureOf, isTransient } from '../../lib/errors';
import { useAppStore } from '../../store/hooks';
import { cache, tagsChangedBy } from './cache';
import { type RequestParts, urlOf } from './http';
import { sendSignedIn } from './signIn';

export type RequestArguments<R extends Route> =
  object extends RequestOf<R> ? [request?: RequestOf<R>] : [request: RequestOf<R>];

/** These statuses mean that the screen's data is stale. */
const OUT_OF_DATE = [404, 409, 412];

/**
 * Sends writes. A retry of one that got no response reuses its Idempotency-Key, so it is applied once. So does any
 * repeat of one with a `version`, which would otherwise be refused as a conflict with itself.
 */
export function useWriter(): <T>(request: AxiosRequestConfig, content: unknown) => Promise<T> {
  const store = useAppStore();
  const pendingKeys = useRef(new Map<string, string>());

  return useCallback(
    async <T>(request: AxiosRequestConfig, content: unknown) => {
      const identity = JSON.stringify([request.url, content]);
      const key = pendingKeys.current.get(identity) ?? randomUUID();
      pendingKeys.current.set(identity, key);
      const isVersioned = isNested(content) && content.version !== undefined;
      const needsKey = isVersioned || request.method === 'POST';
      const headers = { ...request.headers, ...(needsKey && { 'Idempotency-Key': key }) };
      const changed = tagsChangedBy(store.getState().auth.signIn?.user.role, request.url ?? '');
      const reload = (): unknown => store.dispatch(cache.util.invalidateTags(changed));
      try {
        const response = await sendSignedIn<T>(store, { ...request, headers });
        if (!isVersioned) pendingKeys.current.delete(identity);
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

/** The part of a record that a route can edit. The rest, such as when it was updated, follows from that. */
function pickEditable({ body }: Route, record: object): object {
  const isEditable = (key: string): boolean => key !== 'version' && body instanceof z.ZodObject && key in body.shape;
  return Object.fromEntries(Object.entries(record).filter(([key]) => isEditable(key)));
}

/** The hook that writes to a route. Its function resolves to the response, or throws an `ApiError`. */
export function mutation<R extends Route>(route: R): () => (...args: RequestArguments<R>) => Promise<ResponseOf<R>> {
  return function useMutation() {
    const write = useWriter();
    return useCallback(
      (...[request]) => {
        const parts: RequestParts & { was?: object } = request ?? {};
        const body = parts.was ? { ...(parts.body as object), was: pickEditable(route, parts.was) } : parts.body;
        // With no body, axios would send a form's content type, which the server refuses.
        const data = body ?? (route.method === 'DELETE' ? undefined : {});
        return write({ method: route.method, url: urlOf(route.path, parts), data }, data);
      },
      [write],
    );
  };
}
