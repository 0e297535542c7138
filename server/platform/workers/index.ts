/** Runs work that would hold up other requests, such as reading an uploaded file, on threads of its own. */
import { pathToFileURL } from 'node:url';
import { Piscina } from 'piscina';
import { BUNDLE_DIR } from '../paths';
import { UnreadableFile } from '../tabular/unreadable';
import type { Outcome, Task } from './thread.worker';

// Two, so that one long file never makes a short one wait.
const THREADS = 2;
const THREAD_HEAP_MB = 512;
const IDLE_MS = 20_000;

const IS_BUNDLED = !import.meta.url.endsWith('.ts');

const workerUrl = (callerUrl: string, name: string): string =>
  IS_BUNDLED ? pathToFileURL(`${BUNDLE_DIR}/${name}.worker.js`).href : new URL(`${name}.worker.ts`, callerUrl).href;

/** A thread inherits no TypeScript loader from tsx or Vitest. */
function loadTypeScript(): string[] {
  const code = `import { register } from ${JSON.stringify(import.meta.resolve('tsx/esm/api'))}; register();`;
  return ['--import', `data:text/javascript,${encodeURIComponent(code)}`];
}

let pool: Piscina<Task, Outcome> | undefined;

async function runOnThread(task: Task): Promise<unknown> {
  pool ??= new Piscina({
    filename: workerUrl(import.meta.url, 'thread'),
    execArgv: IS_BUNDLED ? [] : loadTypeScript(),
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: IDLE_MS,
    resourceLimits: { maxOldGenerationSizeMb: THREAD_HEAP_MB },
    recordTiming: false,
  });
  const outcome = await pool.run(task).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new UnreadableFile('This file is too large to read. Split it by date and upload each part.');
  });
  if ('refusal' in outcome) throw new UnreadableFile(outcome.refusal, outcome.field);
  return outcome.result;
}

type Tasks<Module> = Record<keyof Module, (...args: never[]) => unknown>;
type RunTask<Module extends Tasks<Module>> = <Name extends keyof Module & string>(
  name: Name,
  ...args: Parameters<Module[Name]>
) => Promise<Awaited<ReturnType<Module[Name]>>>;

/**
 * Gives a way to call the functions that `<name>.worker.ts`, beside the caller, exports. The build finds such files by
 * their names, which must be unique. Arguments and results are structured clones, so a Buffer arrives as a Uint8Array.
 */
export function tasksOf<Module extends Tasks<Module>>(callerUrl: string, name: string): RunTask<Module> {
  const url = workerUrl(callerUrl, name);
  return (exported, ...args) => runOnThread({ url, exported, args }) as never;
}
