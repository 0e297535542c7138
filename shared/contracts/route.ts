import type { z } from 'zod';
import type { Role } from '../roles';

/** One API route. The server validates and documents by it, and the app takes its types and form rules from it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  roles: readonly Role[] | 'public';
  params?: z.ZodType;
  query?: z.ZodType;
  /** The JSON body or, beside `upload`, the multipart text fields. */
  body?: z.ZodType;
  /** Takes a multipart `file` of at most this size. A spooled one goes to the disk, and is never in memory. */
  upload?: { maxBytes: number; isSpooled?: true };
  /** The JSON response, or the media type of a file. */
  response: z.ZodType | string;
  status?: 201;
}

export const route = <const R extends Route>(definition: R): R => definition;

/** A PATCH or PUT changes a record that someone else may have changed too, so it takes `was`. */
export const isEditRoute = ({ method }: Route): boolean => method === 'PATCH' || method === 'PUT';

export type RecordFields = Record<string, unknown>;

export const isNested = (value: unknown): value is RecordFields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

type Part = 'params' | 'query' | 'body';

/** What a caller sends, by part. A part whose fields are all optional may be left out. */
export type RequestOf<R extends Route> = {
  [P in Part as P extends keyof R ? (object extends z.input<R[P]> ? never : P) : never]: z.input<R[P]>;
} & {
  [P in Part as P extends keyof R ? (object extends z.input<R[P]> ? P : never) : never]?: z.input<R[P]>;
} & (R['method'] extends 'PATCH' | 'PUT' ? { was?: object } : unknown);

/** The same parts once they are checked. */
export type ParsedRequestOf<R extends Route> = { [P in Part]: R[P] extends z.ZodType ? z.output<R[P]> : undefined };

export type ResponseOf<R extends Route> = z.output<R['response']>;

export interface ErrorBody {
  message: string;
  /** On a 422, what is wrong with each field, by its dotted path. */
  fields?: Record<string, string>;
}

/** The 412 for an edit of what someone else has changed. `fields` says how. */
export interface StaleEditBody extends ErrorBody {
  /** Those fields, as they are now. */
  stored: RecordFields;
}
