import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { withoutValues } from './logging';

export interface Job {
  name: string;
  everyMs: number;
  /** The wait before the first run, if it is not the usual one. */
  firstAfterMs?: number;
  /** A long run should end early once `stopping` is aborted. */
  run(stopping: AbortSignal): Promise<unknown>;
}

/** Repeats each job until the returned function is called, which waits for those that are running. */
export function startJobs(jobs: Job[], log: FastifyBaseLogger): () => Promise<unknown> {
  const stopping = new AbortController();
  const waited = (ms: number): Promise<boolean> => sleep(ms, true, { signal: stopping.signal }).catch(() => false);

  async function repeat({ name, everyMs, firstAfterMs = everyMs, run }: Job): Promise<void> {
    for (let wait = firstAfterMs; await waited(wait); wait = everyMs) {
      await run(stopping.signal).catch((error: Error) => log.error(withoutValues(error), `${name} failed`));
    }
  }

  const running = Promise.all(jobs.map(repeat));
  return () => {
    stopping.abort();
    return running;
  };
}
