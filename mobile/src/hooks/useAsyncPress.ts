import { useEffect, useRef, useState } from 'react';
import { holdLastTap } from '../lib/secondTap';
import { currentToast, toastError } from '../lib/toast';

function withdrawRetry(retry: unknown): void {
  if (retry && currentToast.get()?.retry === retry) currentToast.set(null);
}

/** Wraps a press handler. Further taps are ignored while it runs, and a failure becomes a toast with Retry. */
export function useAsyncPress<Args extends unknown[]>(
  action: ((...args: Args) => unknown) | undefined,
): [run: (...args: Args) => void, isBusy: boolean] {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);
  // Retry is withdrawn on the next try and on unmount, or it could run the handler twice.
  const offeredRetry = useRef<() => void>(undefined);
  useEffect(() => () => withdrawRetry(offeredRetry.current), []);

  function run(...args: Args): void {
    if (isRunning.current) return;
    withdrawRetry(offeredRetry.current);
    const outcome = action?.(...args);
    if (!(outcome instanceof Promise)) return;
    isRunning.current = true;
    setIsBusy(true);
    outcome
      .catch((error: unknown) => {
        offeredRetry.current = () => run(...args);
        toastError(error, offeredRetry.current);
      })
      .finally(() => {
        isRunning.current = false;
        setIsBusy(false);
        holdLastTap();
      });
  }
  return [run, isBusy];
}
