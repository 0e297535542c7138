/** What a change may not do to a client's ledgers. Each check compares the funds after it with those before. */
import { fromDayNumber } from '@shared/dates';
import { fromUnits } from '@shared/decimal';
import { formatDate, formatUnits, groupDigits } from '@shared/format';
import { conflict, type HttpError, invalid } from '../../http/errors';
import { type Fund, type Oversell, replayUnits, type UnitReplay } from '../../valuation';

export interface LedgerChecks {
  /** The field to blame for selling too much, given the row that does. */
  fieldOf?: (rowId: string) => string;
  /** Refuses a NAV that would read as a change of face value: typed, it is more often a misplaced point. */
  refuseJumps?: boolean;
}

function oversold(fund: Fund, { rowId, date, held, shortBy }: Oversell, { fieldOf }: LedgerChecks): HttpError {
  const [wanted, available] = [held + shortBy, held].map((units) => formatUnits(fromUnits(units)));
  const message = `On ${formatDate(date)}, ${wanted} units would leave ${fund.name}, which would hold only ${available}.`;
  // The field's text is for people; a program finds the day in the message.
  return invalid({ [fieldOf?.(rowId) ?? 'units']: message }, `Units would be negative on ${date}. ${message}`);
}

const impliedChanges = (replay: UnitReplay | undefined): UnitReplay['quotes']['changes'] =>
  replay?.quotes.changes.filter(({ legs }) => legs.length === 0) ?? [];

export function checkLedger(fund: Fund, before: Fund | undefined, checks: LedgerChecks): void {
  if (before?.rows === fund.rows && before.navs === fund.navs) return;
  const replay = replayUnits(fund);
  const jumps = checks.refuseJumps ? impliedChanges(replay) : [];
  if (replay.oversells.length === 0 && jumps.length === 0) return;
  const earlier = before && replayUnits(before);

  const jump = jumps.find(({ navDay }) => !impliedChanges(earlier).some((known) => known.navDay === navDay));
  if (jump) {
    const factor = groupDigits(String(jump.times > jump.over ? jump.times : jump.over));
    const [navMove, unitMove] = jump.times > jump.over ? ['rises', 'divided'] : ['falls', 'multiplied'];
    throw conflict(
      `The NAV ${navMove} about ${factor} times on ${formatDate(fromDayNumber(jump.navDay))}. ` +
        `That counts as a change of face value, so the units held will be ${unitMove} by ${factor}.`,
    );
  }

  // A NAV upload can reveal a change of face value and so leave sales short. Staff must be able to mend them one by one.
  const wasShort = ({ rowId, shortBy }: Oversell): boolean =>
    earlier?.oversells.some((known) => known.rowId === rowId && known.shortBy >= shortBy) ?? false;
  const oversell = replay.oversells.find((it) => !wasShort(it));
  if (oversell) throw oversold(fund, oversell, checks);
}
