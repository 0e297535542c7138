/** Things that may be right, and that staff should look at before they commit. */
import { fromPrice } from '@shared/decimal';
import { formatDate, formatNav } from '@shared/format';
import type { UnitReplay } from '../../../valuation';
import { indexOn } from '../../../valuation/navs';
import type { DraftHolding, DraftRow } from './draft';
import type { Superseded } from './opening';

/** A plan's direct and regular NAVs soon differ by more than this. */
const NAV_SLACK = 0.02;

function otherScheme({ navs }: DraftHolding, priced: readonly DraftRow[]): string | undefined {
  const storedNav = ({ day }: DraftRow): number | undefined =>
    navs.days[indexOn(navs.days, day)] === day ? navs.prices[indexOn(navs.days, day)] : undefined;
  const comparable = priced.filter(storedNav);
  const differing = comparable.filter((row) => Math.abs(Number(row.nav) / (storedNav(row) ?? 1) - 1) > NAV_SLACK);
  const [row] = differing;
  if (!row || differing.length * 2 < comparable.length) return undefined;
  const [theirs, ours] = [row.nav, BigInt(storedNav(row) ?? 0)].map((nav) => formatNav(fromPrice(nav)));
  return `The file's NAV on ${formatDate(row.date)} is ${theirs}, and this scheme's is ${ours}. Check the plan and option.`;
}

function unseenChange({ unexplained, steps }: UnitReplay): string | undefined {
  const gap = unexplained.find(({ day }) => steps.findLast(({ row }) => row.day < day)?.units);
  if (!gap) return undefined;
  const [from, to] = [gap.previousPrice, gap.price].map((price) => formatNav(fromPrice(BigInt(price))));
  return (
    `The NAV has gone from ${from} to ${to}. If its face value changed, upload the scheme's NAV history, ` +
    'and the units will follow. Until then the client is told that the value is in doubt.'
  );
}

function impliedChange({ steps }: UnitReplay): string | undefined {
  const step = steps.find(({ change }) => change?.legs.length === 0);
  return (
    step &&
    `The NAVs show a change of face value by ${formatDate(step.row.date)}, so the units are restated. Check the closing units.`
  );
}

function earlyDividend({ steps: [first] }: UnitReplay): string | undefined {
  if (first?.row.kind !== 'dividend') return undefined;
  return `A dividend on ${formatDate(first.row.date)} comes before any units. Add an opening balance if some were held.`;
}

const replacedOpening = ({ date }: Superseded): string =>
  `This file replaces the opening balance that stood for the history up to ${formatDate(date)}. Check the closing units.`;

export function warningsAbout(holding: DraftHolding, replay: UnitReplay, superseded: readonly Superseded[]): string[] {
  const priced = holding.rows.filter(({ stored, nav, origin }) => !stored && nav > 0n && origin !== 'transfer');
  const doubts = [otherScheme(holding, priced) ?? unseenChange(replay) ?? impliedChange(replay), earlyDividend(replay)];
  return [...doubts.flatMap((doubt) => doubt ?? []), ...superseded.map(replacedOpening)];
}
