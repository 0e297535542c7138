/** What the audit log says of an upload. Triggers cannot: its rows are written long before they count. */
import { fromScaled, PRICE_PLACES } from '@shared/decimal';
import type { Db } from '../../platform/db';
import { auditLog } from '../audit/tables';
import type { Correction, StagedChanges } from './staging';
import type { navImports } from './tables';

type ImportRow = typeof navImports.$inferSelect;
type Change = Pick<typeof auditLog.$inferInsert, 'operation' | 'before' | 'after'>;

const summaryOf = (upload: ImportRow, navs: number): Record<string, unknown> => ({
  import_id: upload.id,
  file_name: upload.fileName,
  navs,
  first_date: upload.firstDate,
  last_date: upload.lastDate,
});

function describeCorrection({ schemeCode, date, before, after }: Correction): Change {
  const rowAt = (price: number): Record<string, unknown> => ({
    scheme_code: schemeCode,
    date,
    nav: fromScaled(BigInt(price), PRICE_PLACES),
  });
  return { operation: 'update', before: rowAt(before), after: rowAt(after) };
}

async function writeAudit(tx: Db, actorId: string | null, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  await tx.insert(auditLog).values(changes.map((change) => ({ ...change, actorId, record: 'scheme_navs' })));
}

export async function auditStoredImport(tx: Db, upload: ImportRow, staged: StagedChanges): Promise<void> {
  const { added, corrected, firstCorrections } = staged;
  const changes = firstCorrections.map(describeCorrection);
  if (corrected > changes.length) changes.push({ operation: 'update', after: summaryOf(upload, corrected) });
  if (added > 0) changes.push({ operation: 'insert', after: summaryOf(upload, added) });
  await writeAudit(tx, upload.uploadedBy, changes);
}

export const auditUndoneImport = (tx: Db, upload: ImportRow, actorId: string | null): Promise<void> =>
  writeAudit(tx, actorId, [{ operation: 'delete', before: summaryOf(upload, upload.stored) }]);
