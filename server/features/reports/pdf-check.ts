import { invalid } from '../../http/errors';
import { tasksOf } from '../../platform/workers';
import type * as protection from './pdf-protection.worker';

const runTask = tasksOf<typeof protection>(import.meta.url, 'pdf-protection');

/** The format puts its header within this many bytes of the start, and readers look for its end as far from the end. */
const MARGIN = 1024;
const PADDING = new Set(Buffer.from('\0\t\n\f\r '));

/** A linearized PDF has an end marker after its first page too, and states its whole length at the start. */
function isCutShort(content: Buffer, head: string): boolean {
  const statedLength = /<<[^>]*\/Linearized[^>]*>>/.exec(head)?.[0].match(/\/L\s+(\d+)/)?.[1];
  if (content.length < Number(statedLength ?? 0)) return true;
  let end = content.length;
  while (PADDING.has(content[end - 1]!)) end--;
  return !content.subarray(Math.max(0, end - MARGIN), end).includes('%%EOF');
}

/** Goes by the content, since a file's name and stated type prove nothing. */
export async function requirePdf(content: Buffer): Promise<void> {
  const head = content.toString('utf8', 0, MARGIN);
  if (!/^\s*%PDF-\d/.test(head)) throw invalid({ file: 'This file is not a PDF.' });
  if (isCutShort(content, head))
    throw invalid({ file: 'This PDF is cut short. Save or download it again, then upload that copy.' });
  // The trailer's entry for encryption is itself never compressed or encrypted.
  if (content.includes('/Encrypt')) await runTask('requireOpenAndPrintable', content);
}
