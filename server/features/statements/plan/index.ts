/** Works out what a statement would change. It stores nothing: the preview shows the result, and the commit saves it. */
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { groupBy } from '@shared/collections';
import type { Settlements } from '@shared/contracts/statements';
import type { IsoDate } from '@shared/dates';
import { sum, type Units } from '@shared/decimal';
import { formatDate } from '@shared/format';
import { quote } from '../../../platform/tabular';
import { replayUnits } from '../../../valuation';
import { listUnearnedDividends } from '../../ledger/checks';
import { linkLegs } from '../../ledger/draft/links';
import type { DraftHolding, DraftRow } from '../../ledger/draft/rows';
import { settleHolding } from '../../ledger/draft/settle';
import type { Movement } from '../read/movement';
import type { Statement } from '../read/statement';
import { applyDuties } from './duty';
import { applyNetChange, netChangesIn, withSelfSwitchesAsChanges } from './face-value';
import { type FileSource, lineOf } from './file-source';
import { Findings } from './findings';
import { balancesOf, checkHistory } from './history';
import { addOpening, costArrivals, noteExplainedOpenings } from './opening';
import { type HolderOf, type IdentifiedFund, type Placement, placeFunds } from './placement';
import { applyReversals } from './reversals';
import { applyTrades, noteMatches } from './trades';
import { warningsAbout } from './warnings';

interface PlanInput {
  statement: Pick<Statement, 'isNewestFirst' | 'isRegistrars' | 'unitPlaces'>;
  funds: readonly IdentifiedFund[];
  settlements: Settlements;
  /** The client's funds, with those open that `mayHoldAny` picks. The plan changes them, and adds to them. */
  holdings: DraftHolding[];
  holderOf: HolderOf;
}

interface Planning extends PlanInput {
  file: FileSource;
  /** The lines that staff say are other trades than those they match. */
  separate: ReadonlySet<number>;
  findings: Findings;
}

interface HoldingPlan extends Pick<Placement, 'holding' | 'twin'> {
  closingUnits: Units;
  missing: { units: Units; date: IsoDate } | null;
  warnings: string[];
}

export interface Plan {
  importId: string;
  holdings: DraftHolding[];
  /** Every fund that has movements. */
  byFund: Map<IdentifiedFund, HoldingPlan>;
  findings: Findings;
}

function applyMovements({ holding, siblings }: Placement, movements: readonly Movement[], planning: Planning): void {
  const { file, findings } = planning;
  const allRows = (): DraftRow[] => [holding, ...siblings].flatMap(({ rows }) => rows);
  const byEffect = groupBy(movements, ({ effect }) => effect);
  const netChanges = new Set(netChangesIn(byEffect.get('trade') ?? []));
  const trades = (byEffect.get('trade') ?? []).filter((trade) => !netChanges.has(trade));

  applyTrades(
    holding,
    allRows().filter((row) => lineOf(row) === undefined),
    trades,
    planning,
  );
  applyDuties(allRows(), byEffect.get('duty') ?? [], file, findings);
  const reversals = movements.filter(({ effect }) => effect === 'reversal' || effect === 'reinstatement');
  applyReversals(allRows(), reversals, file, findings);
  for (const change of netChanges) {
    settleHolding(holding);
    applyNetChange(holding, change, file, findings);
  }
  for (const changed of [holding, ...siblings]) settleHolding(changed);
}

/** `funds` all belong to the one holding, as when a scheme's name changes partway through a file. */
function planHolding(funds: IdentifiedFund[], placement: Placement, planning: Planning): HoldingPlan {
  const { holding, siblings, twin, isAmbiguous } = placement;
  const { statement, settlements, file, findings } = planning;
  const direction = statement.isNewestFirst ? -1 : 1;
  const movements = withSelfSwitchesAsChanges(funds.flatMap((fund) => fund.movements)).sort(
    (a, b) => (a.date < b.date ? -1 : Number(a.date > b.date)) || direction * (a.line - b.line),
  );
  const first = movements[0] as Movement;

  const opening = funds.map(({ key }) => settlements.funds[key]?.opening).find(Boolean);
  if (opening) addOpening(holding, opening, first, file);
  applyMovements(placement, movements, planning);
  const replay = replayUnits(holding);
  const warnings = [...warningsAbout(replay), ...noteExplainedOpenings(holding, findings)];
  const planned = { holding, twin, closingUnits: replay.closingUnits, missing: null, warnings };

  const unplaced = isAmbiguous && holding.rows.find(({ stored }) => !stored);
  if (unplaced) {
    const message = `The file gives no folio, and the client has ${quote(holding.name)} in several. Choose one.`;
    findings.addProblem(lineOf(unplaced) ?? first.line, message, 'holding');
    return planned;
  }
  const dividend = listUnearnedDividends(holding.rows).find(({ stored }) => !stored);
  if (dividend) {
    const message = `There is a dividend on ${formatDate(dividend.date)}, and the fund has never held units.`;
    const remedy = 'History is missing: import the earlier statement, or enter the opening units and cost.';
    findings.addProblem(lineOf(dividend) ?? first.line, `${message} ${remedy}`, 'opening');
  }

  // A running balance is of one folio, so it says nothing where several share the rows.
  const isOneFolio = siblings.length === 0 && new Set(funds.map(({ folio }) => folio)).size === 1;
  const missing = checkHistory(holding, replay, isOneFolio ? balancesOf(holding, movements) : [], first, findings);
  const entered = sum(holding.rows.filter((row) => !row.stored && row.cause === 'opening').map(({ units }) => units));
  return missing > 0n ? { ...planned, missing: { units: missing + entered, date: first.date } } : planned;
}

export async function planImport(input: PlanInput): Promise<Plan> {
  const { statement, holdings, settlements } = input;
  const [importId, findings] = [randomUUID(), new Findings()];
  const file: FileSource = {
    importId,
    quality: statement.isRegistrars ? 'registrar' : 'file',
    unitPlaces: statement.unitPlaces,
  };
  const planning = { ...input, file, findings, separate: new Set(settlements.separateRows) };
  const byFund = new Map<IdentifiedFund, HoldingPlan>();
  const placements = placeFunds(
    input.funds.filter(({ movements }) => movements.length > 0),
    holdings,
    file,
    input.holderOf,
  );

  for (const group of groupBy(placements, ([, { holding }]) => holding).values()) {
    const funds = group.map(([fund]) => fund);
    const [, placement] = group.at(-1) as [IdentifiedFund, Placement];
    const plan = planHolding(funds, placement, planning);
    for (const fund of funds) byFund.set(fund, plan);
    await setImmediate();
  }
  linkLegs(holdings);
  costArrivals(holdings, settlements, findings);
  for (const { rows, isOpen } of holdings) if (isOpen) noteMatches(rows, findings);
  return { importId, holdings, byFund, findings };
}
