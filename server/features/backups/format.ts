/**
 * A backup is gzipped text with one JSON value a line. A row is an object, as PostgreSQL wrote it, and is never parsed
 * here, so its numbers stay exact. Every other line is one of the markers below.
 */
import { constants } from 'node:zlib';
import { z } from 'zod';

export const FORMAT = 'pfd-backup';

export const COMPRESSION = { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 };

export const marker = z.union([
  z.tuple([z.literal(FORMAT), z.object({ schemaVersion: z.int().min(1), createdAt: z.string() })]),
  z.tuple([z.literal('table'), z.string()]),
  z.tuple([z.literal('sequence'), z.string(), z.string().regex(/^\d+$/)]),
  z.tuple([z.literal('end'), z.object({ rows: z.int() })]),
]);
export type Marker = z.infer<typeof marker>;

export const markerLine = (value: Marker): string => `${JSON.stringify(value)}\n`;
