import { useState } from 'react';

export interface BatchProgress {
  done: number;
  total: number;
}

type SendAll = <Item>(items: readonly Item[], size: number, send: (batch: Item[]) => Promise<unknown>) => Promise<void>;

/** Sends a long list a part at a time, so that no request runs out of time. A failure leaves the earlier parts done. */
export function useBatches(): [sendAll: SendAll, progress: BatchProgress | null] {
  const [progress, setProgress] = useState<BatchProgress | null>(null);
  const sendAll: SendAll = async (items, size, send) => {
    try {
      for (let done = 0; done < items.length; done += size) {
        if (items.length > size) setProgress({ done, total: items.length });
        await send(items.slice(done, done + size));
      }
    } finally {
      setProgress(null);
    }
  };
  return [sendAll, progress];
}
