import { execFile } from 'node:child_process';
import { FROM_SOURCE } from './server-process';

export interface Outcome {
  code: number;
  output: string;
}

/** Runs a `pfd` command that ends by itself. */
export function pfd(settings: Record<string, string>, ...command: string[]): Promise<Outcome> {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [...FROM_SOURCE, ...command],
      { env: { ...process.env, ...settings } },
      (error, out, err) => resolve({ code: Number(error?.code ?? 0), output: out + err }),
    );
  });
}
