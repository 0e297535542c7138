import type { Readable } from 'node:stream';
import type { ParsedRequestOf, ResponseOf, Route } from '@shared/contracts/route';
import type { Caller } from './caller';
import type { Config } from '../platform/config';
import type { Db } from '../platform/db';
import type { OpenFile } from '../platform/tabular';

export interface UploadedFile {
  name: string;
  content: Buffer;
}

/** The handler must close it. */
export interface SpooledFile {
  name: string;
  content: OpenFile;
  close(): Promise<void>;
}

export interface FileResponse {
  name: string;
  content: Buffer | string | Readable;
}

/** A response that is already JSON text, as a cache keeps it. */
export class ReadyJson {
  constructor(readonly text: string) {}
}

type HandlerResult<R extends Route> = R['response'] extends string ? FileResponse : ResponseOf<R> | ReadyJson;

type Call<R extends Route> = ParsedRequestOf<R> & {
  db: Db;
  caller: R['roles'] extends 'public' ? undefined : Caller;
  file: R['upload'] extends { isSpooled: true } ? SpooledFile : R['upload'] extends object ? UploadedFile : undefined;
  config: Config;
  /** The app's address, for links in mail. */
  appUrl: string;
  /** The caller's network address. */
  ip: string;
};

/** Runs the write as one transaction, and only once for an `Idempotency-Key`. */
type Commit<R extends Route> = (write: (db: Db) => Promise<HandlerResult<R>>) => Promise<HandlerResult<R>>;

export interface Endpoint {
  route: Route;
  handle(call: never, commit: never): Promise<unknown>;
}

/** For a route with slow work, such as reading a file or hashing a password, to do before it commits its write. */
export function stagedEndpoint<R extends Route>(
  route: R,
  handle: (call: Call<R>, commit: Commit<R>) => Promise<HandlerResult<R>>,
): Endpoint {
  return { route, handle };
}

/** Serves a route. For anything but a GET, `db` is a transaction: the whole handler is stored, or none of it. */
export function endpoint<R extends Route>(route: R, handle: (call: Call<R>) => Promise<HandlerResult<R>>): Endpoint {
  return stagedEndpoint(route, (call, commit) =>
    route.method === 'GET' ? handle(call) : commit((db) => handle({ ...call, db })),
  );
}
