import { useEffect, useRef, useState } from 'react';
import { currentToast, toastError } from '../lib/toast';

function withdrawRetry(retry: unknown): void {
  if (retry && currentToast.get()?.retry === retry) currentToast.set(null);
}

/** Runs what a tap starts. While it is under way, further taps are ignored; if it fails, a toast says why. */
export function useAsyncPress<Args extends unknown[]>(
  action: ((...args: Args) => unknown) | undefined,
): [run: (...args: Args) => void, isBusy: boolean] {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);
  // A Retry that outlived a second try, or its own screen, would do the thing twice.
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
      });
  }
  return [run, isBusy];
}
