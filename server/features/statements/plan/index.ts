/** Works out what a statement would change. Pure: the preview shows the result, and the commit stores it. */
import { groupBy } from '@shared/collections';
import type { Settlements } from '@shared/contracts/statements';
import type { IsoDate } from '@shared/dates';
import { sum, type Units } from '@shared/decimal';
import { quote } from '../../../platform/tabular';
import type { Movement } from '../read/movement';
import { type DraftHolding, type DraftRow, Findings } from './draft';
import { applyDuties } from './duty';
import { applyNetChange, netChangesIn, withSelfSwitchesAsChanges } from './face-value';
import { balancesOf, checkHistory, checkpointOf, replayTrimmed } from './history';
import { costArrivals, linkLegs } from './links';
import { addOpening, supersedeOpenings } from './opening';
import { type IdentifiedFund, type Placement, placeFunds } from './placement';
import { applyReversals } from './reversals';
import { applyTrades } from './trades';
import { warningsAbout } from './warnings';

interface PlanInput {
  funds: readonly IdentifiedFund[];
  isNewestFirst: boolean;
  settlements: Settlements;
  /** The client's funds. The plan changes them, and adds to them. */
  holdings: DraftHolding[];
}

interface HoldingPlan {
  holding: DraftHolding;
  closingUnits: Units;
  missing: { units: Units; date: IsoDate } | null;
  warnings: string[];
}

export interface Plan {
  holdings: DraftHolding[];
  /** Every fund that has movements. */
  byFund: Map<IdentifiedFund, HoldingPlan>;
  findings: Findings;
}

function applyMovements({ holding, siblings }: Placement, movements: readonly Movement[], findings: Findings): void {
  const allRows = (): DraftRow[] => [holding, ...siblings].flatMap(({ rows }) => rows);
  const byEffect = groupBy(movements, ({ effect }) => effect);
  const netChanges = new Set(netChangesIn(byEffect.get('trade') ?? []));
  const trades = (byEffect.get('trade') ?? []).filter((trade) => !netChanges.has(trade));

  applyTrades(holding, allRows(), trades, findings);
  applyDuties(allRows(), byEffect.get('duty') ?? [], findings);
  applyReversals(allRows(), byEffect.get('reversal') ?? [], findings);
  for (const change of netChanges) applyNetChange(holding, change, findings);
}

/** `funds` all belong to the one holding, as when a scheme's name changes partway through a file. */
function planHolding(funds: IdentifiedFund[], placement: Placement, input: PlanInput, findings: Findings): HoldingPlan {
  const { holding, siblings, isAmbiguous } = placement;
  const direction = input.isNewestFirst ? -1 : 1;
  const movements = withSelfSwitchesAsChanges(funds.flatMap((fund) => fund.movements)).sort(
    (a, b) => (a.date < b.date ? -1 : Number(a.date > b.date)) || direction * (a.line - b.line),
  );
  const first = movements[0] as Movement;

  const opening = funds.map(({ key }) => input.settlements.funds[key]?.opening).find(Boolean);
  if (opening) addOpening(holding, opening, first);
  applyMovements(placement, movements, findings);
  const superseded = supersedeOpenings(holding);
  const replay = replayTrimmed(holding);
  const planned = {
    holding,
    closingUnits: replay.closingUnits,
    missing: null,
    warnings: warningsAbout(holding, replay, superseded),
  };

  const unplaced = isAmbiguous && holding.rows.find(({ stored }) => !stored);
  if (unplaced) {
    const message = `The file gives no folio, and the client has ${quote(holding.name)} in several. Choose one.`;
    findings.addProblem(unplaced.source?.line ?? first.line, message, 'holding');
    return planned;
  }

  // A running balance is of one folio, so it says nothing where several share the rows.
  const isOneFolio = siblings.length === 0 && new Set(funds.map(({ folio }) => folio)).size === 1;
  const checkpoints = [
    ...(isOneFolio ? balancesOf(holding, movements) : []),
    ...superseded.map((opening) => checkpointOf(opening, first.line)),
  ];
  const missing = checkHistory(holding, replay, checkpoints, first, findings);
  const entered = sum(holding.rows.filter(({ stored, source }) => !stored && !source).map(({ units }) => units));
  return missing > 0n ? { ...planned, missing: { units: missing + entered, date: first.date } } : planned;
}

export function planImport(input: PlanInput): Plan {
  const { holdings, settlements } = input;
  const findings = new Findings();
  const byFund = new Map<IdentifiedFund, HoldingPlan>();
  const placements = placeFunds(
    input.funds.filter(({ movements }) => movements.length > 0),
    holdings,
  );

  for (const group of groupBy(placements, ([, { holding }]) => holding).values()) {
    const funds = group.map(([fund]) => fund);
    const [, placement] = group.at(-1) as [IdentifiedFund, Placement];
    const plan = planHolding(funds, placement, input, findings);
    for (const fund of funds) byFund.set(fund, plan);
  }
  linkLegs(holdings);
  costArrivals(holdings, settlements, findings);
  return { holdings, byFund, findings };
}
