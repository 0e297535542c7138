import { unescape } from 'node:querystring';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { MEGABYTE } from '@shared/contracts/fields';
import { isEditRoute, type RecordFields, type Route } from '@shared/contracts/route';
import type { SpooledFile, UploadedFile } from './endpoint';
import { HttpError, invalid, notFound } from './errors';
import { spool } from './spool';

const MAX_REPORTED_FIELDS = 50;
/** Room for the multipart boundaries and text fields around a file at its limit. */
const FORM_OVERHEAD_BYTES = 256 * 1024;

export const editFields = z.object({
  was: z
    .record(z.string(), z.unknown(), { error: 'Send the fields as you read them.' })
    .optional()
    .describe('Fields as a GET of this path gave them. Replacing one that has changed since is refused with 412'),
});

export interface Input {
  params: unknown;
  query: unknown;
  body: unknown;
  was: RecordFields | undefined;
  file: UploadedFile | SpooledFile | undefined;
}

function check(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value ?? {});
  if (!result?.error) return result?.data;
  const fields = new Map<string, string>();
  for (const { path, message } of result.error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    const field = path.join('.') || 'body';
    if (!fields.has(field)) fields.set(field, message);
  }
  throw invalid(Object.fromEntries(fields));
}

/** React Native percent-encodes a file's name, where a browser sends it as it is. */
const nameAsSaved = (sent: string): string => (/^[\w.!~*'()%-]+$/.test(sent) ? unescape(sent) : sent);

const discard = async (file: Input['file']): Promise<unknown> => file && 'close' in file && file.close();

async function readForm(
  request: FastifyRequest,
  { maxBytes, isSpooled }: NonNullable<Route['upload']>,
): Promise<{ body: object; file: Input['file'] }> {
  const tooLarge = new HttpError(413, `The file is over the limit of ${maxBytes / MEGABYTE} MB.`);
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD_BYTES) throw tooLarge;

  const fields = new Map<string, unknown>();
  let file: Input['file'];
  const limits = { fileSize: maxBytes, files: 1, fields: 20, fieldSize: FORM_OVERHEAD_BYTES };
  try {
    for await (const part of request.isMultipart() ? request.parts({ limits }) : []) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
        continue;
      }
      const name = nameAsSaved(part.filename);
      file = isSpooled ? { name, ...(await spool(part.file)) } : { name, content: await part.toBuffer() };
      // One byte over the limit can arrive cut short with no error.
      if (part.file.truncated) throw tooLarge;
    }
  } catch (error) {
    await discard(file);
    if ((error as NodeJS.ErrnoException).code === 'ENOSPC') throw error;
    if (error === tooLarge || (error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge;
    throw invalid({ file: 'The upload could not be read. Send one file and try again.' });
  }
  if (!file) throw invalid({ file: 'Choose a file.' });
  return { body: Object.fromEntries(fields), file };
}

/** Reads a request by its contract. */
export async function readInput(route: Route, request: FastifyRequest): Promise<Input> {
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw notFound();
  // `?range=&asOf=` is how a filled-in template or a form leaves a parameter out.
  const given = Object.entries(request.query as object).filter(([, value]) => value !== '');
  const query = check(route.query, Object.fromEntries(given));
  const { body, file } = route.upload ? await readForm(request, route.upload) : { body: request.body, file: undefined };
  let checked: unknown;
  try {
    checked = check(route.body, body);
  } catch (error) {
    await discard(file);
    throw error;
  }
  const { was } = isEditRoute(route) ? (check(editFields, body) as z.infer<typeof editFields>) : {};
  // A form that is saved untouched sends `was` alone.
  if (route.method === 'PATCH' && !was && Object.keys(checked ?? {}).length === 0)
    throw invalid({ body: 'Name a field to change.' });
  return { params: params?.data, query, body: checked, was, file };
}
