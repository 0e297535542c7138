import { invalid } from '../../http/errors';

/** Goes by the content, since a file's name and stated type prove nothing. */
export function requirePdf(content: Buffer): void {
  if (!/^\s*%PDF-\d/.test(content.toString('utf8', 0, 1024))) throw invalid({ file: 'This file is not a PDF.' });
  if (content.lastIndexOf('%%EOF') < 0)
    throw invalid({ file: 'This PDF is cut short. Save or download it again, then upload that copy.' });
  // The trailer's entry for it is itself never compressed or encrypted.
  if (/\/Encrypt\s*(\d+\s+\d+\s+R|<<)/.test(content.toString('latin1')))
    throw invalid({
      file: 'This PDF is protected with a password, which stops it opening or printing here. Upload a copy without one: only you and the client can reach it.',
    });
}
