/** Stores a plan, with a record of the holdings that it changed so that it can be undone. */
import { setImmediate } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import type { HoldingMeta } from '@shared/contracts/holding-details';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';
import type { DraftHolding, DraftRow } from '../ledger/draft/rows';
import { checkDraft, storeLedgers } from '../ledger/service';
import { isSameReport } from '../ledger/store';
import { statementImports, transactionSources } from '../ledger/tables';
import type { Plan } from './plan';
import { clipAndHidePan } from './read/fund-label';

const ROWS_PER_TURN = 250;

interface ImportInfo {
  clientId: string;
  fileName: string;
  added: number;
  funds: number;
  feedImportId?: string;
}

export interface PlannedImport {
  importId: string;
  info: ImportInfo;
  drafts: DraftHolding[];
}

export const tidyFileName = (name: string): string =>
  clipAndHidePan(name.replace(/[\p{Cc}\p{Surrogate}]/gu, '')) || 'Statement';

const isNew = ({ stored }: DraftHolding): boolean => !stored;
const isGivenFolio = ({ stored, folio }: DraftHolding): boolean => stored !== null && stored.folio !== folio;

async function insertHoldings(db: Db, imports: readonly PlannedImport[]): Promise<void> {
  const values = imports.flatMap(({ info: { clientId }, drafts }) =>
    drafts.filter(isNew).map(({ id, holderId, name, schemeCode, folio }) => {
      const meta: HoldingMeta = folio ? { folio } : {};
      return { id, clientId, holderId, type: 'mutual_fund' as const, name, schemeCode, meta };
    }),
  );
  if (values.length > 0) await db.insert(holdings).values(values);
}

/** It leaves `updatedAt` alone, which tells an undo whether staff have edited the holding. */
async function storeFolios(db: Db, changed: readonly DraftHolding[]): Promise<void> {
  if (changed.length === 0) return;
  const folios = JSON.stringify(changed.map(({ id, folio }) => ({ id, folio })));
  await db.execute(sql`
    update holdings set meta = meta || jsonb_build_object('folio', given.folio)
    from json_to_recordset(${folios}::text::json) as given (id uuid, folio text) where holdings.id = given.id`);
}

/** Whether a standing import is the same file: it says the same of the same rows, and of no others. */
async function isRepeat(db: Db, rows: readonly DraftRow[], importId: string): Promise<boolean> {
  let repeated: string[] | undefined;
  for (const [at, { sources }] of rows.entries()) {
    const own = sources.find((source) => source.importId === importId)!;
    const alike = sources.filter((source) => source !== own && isSameReport(source, own));
    repeated = alike.flatMap(({ importId: id }) => (id && (repeated?.includes(id) ?? true) ? id : []));
    if (repeated.length === 0) return false;
    if (at % ROWS_PER_TURN === 0) await setImmediate();
  }
  for (const id of repeated ?? []) {
    if ((await db.$count(transactionSources, eq(transactionSources.importId, id))) === rows.length) return true;
  }
  return false;
}

/** Stores one import each for several clients, whose drafts have passed `checkDraft`, in a few statements. */
export async function storeCheckedImports(db: Db, imports: readonly PlannedImport[]): Promise<void> {
  if (imports.length === 0) return;
  await insertHoldings(db, imports);
  await storeFolios(
    db,
    imports.flatMap(({ drafts }) => drafts.filter(isGivenFolio)),
  );
  await db.insert(statementImports).values(
    imports.map(({ importId, info, drafts }) => ({
      ...info,
      id: importId,
      fileName: tidyFileName(info.fileName),
      createdHoldingIds: drafts.filter(isNew).map(({ id }) => id),
      folioHoldingIds: drafts.filter(isGivenFolio).map(({ id }) => id),
    })),
  );
  await storeLedgers(
    db,
    imports.flatMap(({ drafts }) => drafts),
  );
}

/**
 * Gives null for a file that is empty or already imported. Any other is to be stored even if it adds nothing, since its
 * rows must stay when another import of them is undone.
 */
export async function checkImport(
  db: Db,
  info: ImportInfo,
  { importId, holdings: planned }: Plan,
): Promise<PlannedImport | null> {
  const drafts = planned.filter(({ stored, rows }) => stored || rows.length > 0);
  const rows = drafts
    .flatMap((draft) => draft.rows)
    .filter(({ sources }) => sources.some((it) => it.importId === importId));
  if (rows.length === 0 || (await isRepeat(db, rows, importId))) return null;

  await checkDraft(drafts);
  return { importId, info, drafts };
}
