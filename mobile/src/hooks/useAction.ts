import { useRef, useState } from 'react';
import { toastError } from '../lib/toast';

/** Runs what a tap starts. While it is under way, further taps are ignored; if it fails, a toast says why. */
export function useAction<Args extends unknown[]>(
  action: ((...args: Args) => unknown) | undefined,
): [run: (...args: Args) => void, isBusy: boolean] {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  function run(...args: Args): void {
    if (isRunning.current) return;
    const outcome = action?.(...args);
    if (!(outcome instanceof Promise)) return;
    isRunning.current = true;
    setIsBusy(true);
    outcome
      .catch((error: unknown) => toastError(error, () => run(...args)))
      .finally(() => {
        isRunning.current = false;
        setIsBusy(false);
      });
  }
  return [run, isBusy];
}
