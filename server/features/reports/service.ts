import { invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { reportFiles, reports } from './tables';

/** Goes by the content, since a file's name and stated type prove nothing. */
function requirePdf(content: Buffer): void {
  if (!/^\s*%PDF-\d/.test(content.toString('utf8', 0, 1024))) throw invalid({ file: 'This file is not a PDF.' });
  if (content.lastIndexOf('%%EOF') < 0)
    throw invalid({ file: 'This PDF is cut short. Save or download it again, then upload that copy.' });
  // The trailer's entry for it is itself never compressed or encrypted.
  if (/\/Encrypt\s*(\d+\s+\d+\s+R|<<)/.test(content.toString('latin1')))
    throw invalid({
      file: 'This PDF is protected with a password, which stops it opening or printing here. Upload a copy without one: only you and the client can reach it.',
    });
}

export async function publishReport(
  db: Db,
  fields: typeof reports.$inferInsert,
  content: Buffer,
): Promise<typeof reports.$inferSelect> {
  requirePdf(content);
  const report = only(await db.insert(reports).values(fields).returning());
  await db.insert(reportFiles).values({ reportId: report.id, content });
  return report;
}
