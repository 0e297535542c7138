import type { ClientFund, StatementPreview } from '@shared/contracts/statements';
import { formatCount } from '@shared/format';
import { invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import type { Fund } from '../../valuation';
import { storeBalances } from '../balances/store';
import { loadFunds } from '../ledger/funds';
import { planAhead } from '../ledger/plan-ahead';
import { draftLedger } from '../ledger/store';
import { rememberChoices } from './choices/queries';
import { listClosingBalances } from './closing';
import { checkImport, storeCheckedImports } from './commit';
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
  held: Fund[],
): Promise<{ funds: IdentifiedFund[]; plan: Plan }> {
  const funds = await identifyFunds(db, clientId, statement.funds, held, settlements);
  const holdings = await draftLedger(db, held, mayHoldAny(funds));
  return {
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
  const held = await loadFunds(db, upload.clientId);
  const { funds, plan } = await planFor(db, upload, statement, held);
  const suggestions = await suggestSchemes(db, funds, held, upload.settlements);
  const preview = await buildPreview(statement, upload.settlements, funds, plan, suggestions);
  return { ...preview, reading: statement.reading, clientFunds: held.map(asClientFund), importId: null };
}

type Store = (tx: Db) => Promise<StatementPreview>;

async function checkStatement(
  db: Db,
  upload: StatementUpload,
  statement: SettledStatement,
  held: Fund[],
): Promise<Store> {
  const { clientId, fileName, settlements } = upload;
  const { funds, plan } = await planFor(db, upload, statement, held);
  const preview = await buildPreview(statement, settlements, funds, plan);
  const { problems, added } = preview;
  if (problems[0]) {
    const byRow = problems.slice(0, MAX_PROBLEMS_IN_ERROR).map(({ row, message }) => [`rows.${row}`, message]);
    const summary = `Nothing was stored: the statement has ${formatCount(problems.length, 'problem')}.`;
    throw invalid(Object.fromEntries(byRow), `${summary} Row ${problems[0].row}: ${problems[0].message}`);
  }
  const changedFunds = preview.funds.filter((fund) => fund.added > 0).length;
  const checked = await checkImport(db, { clientId, fileName, added, funds: changedFunds }, plan);
  const importId = checked?.importId ?? null;

  return async (tx) => {
    if (checked) await storeCheckedImports(tx, [checked]);
    await storeBalances(
      tx,
      listClosingBalances(funds, plan).map((balance) => ({ ...balance, importId })),
    );
    await rememberChoices(tx, choicesIn(plan, importId));
    await rememberAnswers(tx, upload, statement.reading, importId);
    // The response is kept for a repeat of the request, and the file's own rows should not be.
    const withoutRows = { funds: preview.funds.map((fund) => ({ ...fund, rows: [] })), otherRows: [], reading: null };
    return { ...preview, ...withoutRows, clientFunds: held.map(asClientFund), importId };
  };
}

/** Gives the step that stores the statement, to run in a transaction. `db` must not be one. */
export async function prepareImport(db: Db, upload: StatementUpload, statement: SettledStatement): Promise<Store> {
  const takePlan = await planAhead(db, upload.clientId, (on, held) => checkStatement(on, upload, statement, held));
  return async (tx) => (await takePlan(tx))(tx);
}
