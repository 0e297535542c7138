import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that never changes and always calls the latest `callback`, so that a memoized part can take it. */
export function useStableCallback<Args extends unknown[]>(callback: (...args: Args) => void): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
