import type { AwaitingClients, ReviewDraft } from '@shared/contracts/reviews';
import { useEffect, useRef, useState } from 'react';
import { usePublishReview } from '../../../api/reviews';
import { failureOf } from '../../../lib/errors';

type Clients = AwaitingClients['items'];

export interface Progress {
  isRunning: boolean;
  total: number;
  published: number;
  failures: { name: string; message: string }[];
}

interface Publisher {
  progress: Progress | undefined;
  start: (clients: Clients) => Promise<Progress>;
  stop: () => void;
}

/**
 * Publishes one client at a time, so that it can stop anywhere and holds up nobody. The server knows who has the
 * review, so a later run does only the rest.
 */
export function usePublishToAll(draft: ReviewDraft): Publisher {
  const publish = usePublishReview();
  const [progress, setProgress] = useState<Progress>();
  const isStopped = useRef(false);
  const stop = (): void => void (isStopped.current = true);
  useEffect(() => () => void (isStopped.current = true), []);

  async function start(clients: Clients): Promise<Progress> {
    isStopped.current = false;
    let now: Progress = { isRunning: true, total: clients.length, published: 0, failures: [] };
    for (const { clientId, name } of clients) {
      setProgress(now);
      const failure = await publish({ body: { ...draft, clientId } }).then(() => undefined, failureOf);
      // A 409 means that they got it in the meantime.
      if (!failure || failure.status === 409) now = { ...now, published: now.published + 1 };
      else now = { ...now, failures: [...now.failures, { name, message: failure.message }] };
      if (isStopped.current || failure?.status === 0 || failure?.status === 401) break;
    }
    now = { ...now, isRunning: false };
    setProgress(now);
    return now;
  }

  return { progress, start, stop };
}
