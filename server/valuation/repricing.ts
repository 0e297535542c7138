/**
 * When a fund may be valued again without replaying its rows.
 *
 * NAVs change a fund's units, or put it in doubt, only where they leap, have a gap or have been judged. After the last
 * of those a history is steady. While the NAVs before the steady ones stay as they are, and the latest is recent enough
 * for the fund's rows, the units stay too, and
 *
 *   value = units × the latest NAV
 *
 * whichever steady NAVs are added, corrected or undone.
 */
import type { JudgedLedger } from './leaps';
import { FRESH_NAV_DAYS, indexOn } from './navs';
import type { FundHistory } from './replay';

/** How a NAV is read can depend on the next one, and a wrong NAV's neighbours meet. */
const SETTLING_NAVS = 2;

/** The index of the first steady NAV, which is past the end where there is none. */
export function findFirstSteadyNav({ navs, verdicts = [] }: Pick<JudgedLedger, 'navs' | 'verdicts'>): number {
  const lastUnsteady = Math.max(
    ...[navs.leaps.at(-1), navs.gaps.at(-1), ...verdicts].map((step) => step?.day ?? -Infinity),
  );
  return Math.max(indexOn(navs.days, lastUnsteady), 0) + SETTLING_NAVS + 1;
}

/** The earliest day of a latest NAV that neither gives way to a row's own nor is converted for a change of face value. */
export function findEarliestNavDay({ days, quotes }: FundHistory): number {
  const afterChanges = quotes.changes.map(({ day, navDay }) => Math.max(day, navDay) + SETTLING_NAVS);
  return Math.max((days.at(-1) ?? 0) - FRESH_NAV_DAYS, ...afterChanges);
}
