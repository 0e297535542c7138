import type { ClientFund, StatementPreview } from '@shared/contracts/statements';
import { formatCount } from '@shared/format';
import { invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import type { Fund } from '../../valuation';
import { storeBalances } from '../balances/store';
import { lockLedger } from '../ledger/service';
import { loadFunds } from '../ledger/funds';
import { draftLedger } from '../ledger/store';
import { rememberChoices } from './choices/queries';
import { listClosingBalances } from './closing';
import { storeImport } from './commit';
import { choicesIn, identifyFunds, suggestSchemes } from './identify';
import { type Plan, planImport } from './plan';
import { type IdentifiedFund, mayHoldAny } from './plan/placement';
import { buildPreview } from './preview';
import { rememberAnswers, type SettledStatement, type StatementUpload } from './settle';

const MAX_PROBLEMS_IN_ERROR = 50;

async function planFor(
  db: Db,
  { clientId, settlements }: StatementUpload,
  statement: SettledStatement,
): Promise<{ held: Fund[]; funds: IdentifiedFund[]; plan: Plan }> {
  const held = await loadFunds(db, clientId);
  const funds = await identifyFunds(db, clientId, statement.funds, held, settlements);
  const holdings = await draftLedger(db, held, mayHoldAny(funds));
  return {
    held,
    funds,
    plan: await planImport({ statement, funds, holdings, settlements, holderOf: statement.holderOf }),
  };
}

const asClientFund = ({ id, holderId, name, folio, schemeCode }: Fund): ClientFund => ({
  id,
  holderId,
  name,
  folio,
  schemeCode,
});

export async function previewStatement(
  db: Db,
  upload: StatementUpload,
  statement: SettledStatement,
): Promise<StatementPreview> {
  const { held, funds, plan } = await planFor(db, upload, statement);
  const suggestions = await suggestSchemes(db, funds, held, upload.settlements);
  const preview = await buildPreview(statement, upload.settlements, funds, plan, suggestions);
  return { ...preview, reading: statement.reading, clientFunds: held.map(asClientFund), importId: null };
}

export async function commitStatement(
  db: Db,
  upload: StatementUpload,
  statement: SettledStatement,
): Promise<StatementPreview> {
  const { clientId, fileName, settlements } = upload;
  // Planned under the lock, so that the second of two commits of one file finds the first one's rows.
  await lockLedger(db, clientId);
  const { held, funds, plan } = await planFor(db, upload, statement);
  const preview = await buildPreview(statement, settlements, funds, plan);
  const { problems, added } = preview;
  if (problems[0]) {
    const byRow = problems.slice(0, MAX_PROBLEMS_IN_ERROR).map(({ row, message }) => [`rows.${row}`, message]);
    const summary = `Nothing was stored: the statement has ${formatCount(problems.length, 'problem')}.`;
    throw invalid(Object.fromEntries(byRow), `${summary} Row ${problems[0].row}: ${problems[0].message}`);
  }

  const changedFunds = preview.funds.filter((fund) => fund.added > 0).length;
  const importId = await storeImport(db, { clientId, fileName, added, funds: changedFunds }, plan);
  await storeBalances(
    db,
    listClosingBalances(funds, plan).map((balance) => ({ ...balance, importId })),
  );
  await rememberChoices(db, choicesIn(plan, importId));
  await rememberAnswers(db, upload, statement.reading, importId);
  // The response is kept for a repeat of the request, and the file's own rows should not be.
  const withoutRows = { funds: preview.funds.map((fund) => ({ ...fund, rows: [] })), otherRows: [], reading: null };
  return { ...preview, ...withoutRows, clientFunds: held.map(asClientFund), importId };
}
