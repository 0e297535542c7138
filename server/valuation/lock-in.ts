/** Which of a fund's units can be sold. An ELSS lot is locked in for three years from its allotment. */
import { sum, type Units } from '@shared/decimal';
import { lotsHeldOn } from './booking';
import { isDated } from './lots';
import { balanceOn } from './position';
import type { FundHistory } from './replay';
import type { Fund } from './rows';
import { lockInEndOf } from './tax-law';

export interface Release {
  /** The first day on which the units can be sold. */
  day: number;
  units: Units;
  /** False where their purchase date is unknown, so that they come free on `day` at the latest. */
  isExact: boolean;
}

export interface FreeUnits {
  held: Units;
  free: Units;
  locked: Units;
  /** The locked units, soonest first. */
  releases: Release[];
}

/** AMFI lists some ELSS schemes as index funds, with ELSS in their names. */
const isElss = ({ category, name }: Fund): boolean => category === 'ELSS' || /\belss\b/i.test(name);

/** At the close of a day. */
export function countFreeUnits(fundHistory: FundHistory, day: number): FreeUnits {
  const releases: Release[] = [];
  for (const lot of isElss(fundHistory.fund) ? lotsHeldOn(fundHistory, day) : []) {
    const release = { day: lockInEndOf(lot.day), units: lot.units, isExact: isDated(lot) };
    if (release.day <= day) continue;
    const last = releases.at(-1);
    if (last?.day === release.day && last.isExact === release.isExact) last.units += release.units;
    else releases.push(release);
  }
  const held = balanceOn(fundHistory, day).units;
  const locked = sum(releases.map(({ units }) => units));
  return { held, free: held - locked, locked, releases };
}
