/** Stores a plan, with a record of all that it changed so that it can be undone. */
import { randomUUID } from 'node:crypto';
import { fromPaise, fromPrice, fromUnits } from '@shared/decimal';
import type { Db } from '../../platform/db';
import type { LedgerRow } from '../../valuation';
import { listHoldings } from '../holdings/queries';
import { createHolding, updateHolding } from '../holdings/service';
import { type NewTransaction, writeLedger } from '../ledger/service';
import { statementImports } from '../ledger/tables';
import type { DraftHolding, DraftRow } from './plan/draft';
import { type Amendment, insertAmendments } from './queries';
import { clipAndHidePan } from './read/fund-label';

type Fields = Omit<NewTransaction, 'id' | 'holdingId' | 'importId'>;

interface ImportInfo {
  clientId: string;
  fileName: string;
  added: number;
  funds: number;
}

export function fieldsOf({ date, kind, origin, cause, units, nav, amount, linkId, reversedOn }: LedgerRow): Fields {
  const figures = { units: fromUnits(units), nav: fromPrice(nav), amountInr: fromPaise(amount) };
  return { date, kind, origin, cause, ...figures, linkId, reversedOn };
}

function amendmentOf(row: DraftRow, importId: string): Amendment[] {
  const [was, is] = row.stored ? [fieldsOf(row.stored), fieldsOf(row)] : [];
  const changed = (Object.keys(is ?? {}) as (keyof Fields)[]).filter((field) => was?.[field] !== is?.[field]);
  if (changed.length === 0 && !row.gainsDuty) return [];
  const changedIn = (fields?: Fields): Partial<Fields> =>
    Object.fromEntries(changed.map((field) => [field, fields?.[field]]));
  return [{ importId, transactionId: row.id, addedDuty: row.gainsDuty, before: changedIn(was), after: changedIn(is) }];
}

/** Creates the new holdings and gives folios to those that take one. A new holding's draft then has its stored id. */
async function storeHoldings(db: Db, clientId: string, drafts: readonly DraftHolding[]): Promise<void> {
  const stored = await listHoldings(db, clientId, 'mutual_fund');
  for (const draft of drafts) {
    const { name, schemeCode, folio } = draft;
    const holding = stored.find(({ id }) => id === draft.id);
    if (!holding)
      draft.id = (await createHolding(db, { clientId, type: 'mutual_fund', name, schemeCode, meta: { folio } })).id;
    else if (draft.takesFolio) await updateHolding(db, holding, { meta: { folio } });
  }
}

/** Gives the import's id, or null if the statement changes nothing. */
export async function storeImport(db: Db, info: ImportInfo, planned: readonly DraftHolding[]): Promise<string | null> {
  const importId = randomUUID();
  const holdings = planned.filter(({ rows, takesFolio }) => rows.length > 0 || takesFolio);
  const amendments = holdings.flatMap(({ rows }) => rows.flatMap((row) => amendmentOf(row, importId)));
  if (amendments.length === 0 && holdings.every(({ rows }) => rows.every(({ stored }) => stored))) return null;

  await storeHoldings(db, info.clientId, holdings);
  await db.insert(statementImports).values({
    ...info,
    id: importId,
    fileName: clipAndHidePan(info.fileName.replace(/[\p{Cc}\p{Surrogate}]/gu, '')) || 'Statement',
    createdHoldingIds: holdings.filter(({ isNew }) => isNew).map(({ id }) => id),
    folioHoldingIds: holdings.filter(({ takesFolio }) => takesFolio).map(({ id }) => id),
  });
  await writeLedger(db, info.clientId, {
    add: holdings.flatMap(({ id: holdingId, rows }) =>
      rows.filter(({ stored }) => !stored).map((row) => ({ ...fieldsOf(row), id: row.id, holdingId, importId })),
    ),
    update: amendments.flatMap(({ transactionId: id, after }) =>
      Object.keys(after).length > 0 ? { ...after, id } : [],
    ),
  });
  await insertAmendments(db, amendments);
  return importId;
}
