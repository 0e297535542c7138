import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Everything that it has printed so far. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Node's arguments for the command, from the repository's root. */
export const FROM_SOURCE = ['--import', 'tsx', 'server/cli.ts'];
export const FROM_BUILD = ['dist/cli.js'];

/** Runs `pfd serve`, or another command that serves, in a process of its own, and waits for its address. */
export function spawnServer(
  settings: Record<string, string>,
  command: string[] = [...FROM_SOURCE, 'serve'],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, command, { env: { ...process.env, ...settings } });
  const closed = once(child, 'close');
  let output = '';
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<void> => {
    child.kill(signal);
    await closed;
  };

  return new Promise((resolve, reject) => {
    let url: string | undefined;
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        url ??= /^(?:Serving on|The demo is at) (\S+)\n/m.exec(output)?.[1];
        if (url) resolve({ url, child, output: () => output, stop });
      });
    }
    closed.then(() => reject(new Error(`The server stopped:\n${output}`)), reject);
  });
}
