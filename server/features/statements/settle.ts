/** Reads an uploaded statement as staff have said that it should be read, and finds what they must still say. */
import type { ReadingSettlements, StatementReading } from '@shared/contracts/statement-reading';
import type { Settlements } from '@shared/contracts/statements';
import { folioKey } from '@shared/folio';
import type { Db } from '../../platform/db';
import { listHolders, requireHolder } from '../holders/queries';
import { listHoldings } from '../holdings/queries';
import { listLayoutChoices, rememberInvestors, rememberLayout } from './choices/queries';
import { identifyFunds } from './identify';
import { findFundsOfOthers, folioProblem, identifyInvestors, investorProblem } from './ownership';
import type { HolderOf } from './plan/placement';
import { dateOrderByNavs } from './prices';
import { leaveOut } from './read/funds';
import { unpackStatement } from './read/handover';
import type { Statement, StatementFund } from './read/statement';
import { splitAmongHolders } from './split';
import { runTask } from './tasks';

export interface StatementUpload {
  clientId: string;
  advisorId: string;
  fileName: string;
  content: Uint8Array;
  password?: string;
  settlements: Settlements;
}

export interface SettledStatement extends Statement {
  reading: StatementReading;
  holderOf: HolderOf;
}

type Held = Awaited<ReturnType<typeof listHoldings>>;

/** Where nothing in the file shows the order of its dates, the stored NAVs may. */
async function readInRightOrder(db: Db, upload: StatementUpload, held: Held): Promise<Statement> {
  const { clientId, advisorId, content, password, settlements } = upload;
  const remembered = await listLayoutChoices(db, advisorId);
  const read = (said: ReadingSettlements): Promise<Statement> =>
    runTask('readPacked', content, { password, settlements: said, remembered }).then(unpackStatement);

  const statement = await read(settlements);
  const { dates } = statement.reading;
  if (dates?.decidedBy !== 'default' && dates?.decidedBy !== 'remembered') return statement;
  const order = dateOrderByNavs(await identifyFunds(db, clientId, statement.funds, held, settlements));
  if (!order) return statement;
  const inOrder = order === dates.order ? statement : await read({ ...settlements, dateOrder: order });
  return { ...inOrder, reading: { ...inOrder.reading, dates: { order, decidedBy: 'navs' } } };
}

export async function settleStatement(db: Db, upload: StatementUpload): Promise<SettledStatement> {
  const { clientId, settlements } = upload;
  const { holderId } = settlements;
  if (holderId) await requireHolder(db, clientId, holderId);
  const held = await listHoldings(db, { clientId }, 'mutual_fund');
  const statement = await readInRightOrder(db, upload, held);
  const holders = await listHolders(db, clientId);
  const investors = await identifyInvestors(db, clientId, statement.investors, holders, settlements);

  const strangers = new Set(investors.flatMap((it) => (it.matchedBy && !it.holderId ? it.key : [])));
  const funds = statement.funds.map((fund) => {
    if (strangers.has(fund.investorKey ?? '')) return leaveOut(fund, "It is another investor's.");
    return settlements.funds[fund.key]?.isLeftOut ? leaveOut(fund, 'Staff chose to leave this fund out.') : fund;
  });

  // A folio that the client has already was asked about then.
  const ownFolios = new Set(held.map(({ meta }) => folioKey(meta.folio)));
  const isInNewFolio = ({ folio, movements }: StatementFund): boolean =>
    folio !== null && movements.length > 0 && !ownFolios.has(folioKey(folio));
  const doubted = settlements.sharedFolios === 'import' ? [] : funds.filter(isInNewFolio);
  const ofOthers = await findFundsOfOthers(db, clientId, await identifyFunds(db, clientId, doubted, held, settlements));
  const skipped = new Set(settlements.sharedFolios === 'skip' ? ofOthers.map(({ key }) => key) : []);

  return {
    ...statement,
    funds: funds.map((fund) => (skipped.has(fund.key) ? leaveOut(fund, 'Another client holds this folio.') : fund)),
    problems: [
      ...statement.problems,
      ...investors.filter(({ matchedBy }) => !matchedBy).map((investor) => investorProblem(investor, holders)),
      ...(ofOthers.length > skipped.size ? [folioProblem(ofOthers)] : []),
    ],
    reading: { ...statement.reading, investors, holders },
    holderOf: splitAmongHolders(funds, { clientId, holderId, investors, held }),
  };
}

/** Keeps the answers that this statement used. Those about single rows serve no other file. */
export async function rememberAnswers(
  db: Db,
  { clientId, advisorId, settlements }: StatementUpload,
  { layoutKey: key, wordings: asked, dates, investors }: StatementReading,
  importId: string | null,
): Promise<void> {
  const confirmed = investors.filter(
    ({ matchedBy }) => matchedBy === 'chosen' || (importId && matchedBy === 'remembered'),
  );
  await rememberInvestors(
    db,
    confirmed.flatMap((it) => (it.holderId ? { clientId, holderId: it.holderId, key: it.key, importId } : [])),
  );

  const columns = settlements.columns?.[key] ?? null;
  const answered = Object.entries(settlements.wordings ?? {}).filter(([wording]) =>
    asked.some((it) => it.key === wording),
  );
  const dateOrders = dates?.decidedBy === 'chosen' ? { [advisorId]: dates.order } : {};
  if (columns || answered.length > 0 || dates?.decidedBy === 'chosen') {
    await rememberLayout(db, { key, columns, wordings: Object.fromEntries(answered), dateOrders });
  }
}
