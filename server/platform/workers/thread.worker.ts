import { UnreadableFile } from '../tabular/unreadable';

export interface Task {
  url: string;
  exported: string;
  args: unknown[];
}

/** An error loses its class between threads, so a refusal travels as a value. */
export type Outcome = { result: unknown } | { refusal: string; field: UnreadableFile['field'] };

export default async function runTask({ url, exported, args }: Task): Promise<Outcome> {
  try {
    return { result: await (await import(url))[exported](...args) };
  } catch (error) {
    if (error instanceof UnreadableFile) return { refusal: error.message, field: error.field };
    throw error;
  }
}
