/** Things that may be right, and that staff should look at before they commit. */
import { fromPrice } from '@shared/decimal';
import { formatDate, formatNav } from '@shared/format';
import type { UnitReplay } from '../../../valuation';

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

function earlyDividend({ steps }: UnitReplay): string | undefined {
  const [first] = steps;
  if (first?.row.kind !== 'dividend' || steps.every(({ row }) => row.kind !== 'buy' || row.day === first.row.day))
    return undefined;
  return `A dividend on ${formatDate(first.row.date)} comes before any units. Add an opening balance if some were held.`;
}

export const warningsAbout = (replay: UnitReplay): string[] =>
  [unseenChange(replay) ?? impliedChange(replay), earlyDividend(replay)].flatMap((doubt) => doubt ?? []);
