/**
 * XIRR: the yearly rate r, Actual/365, that solves Σ amount × (1 + r)^(−days since the first flow ÷ 365) = 0.
 *
 * The search steps outwards from r = 0 until the sum changes sign, then narrows that bracket. It assumes nothing about
 * the order or the signs of the flows, and gives null where it finds no change of sign.
 */

interface CashFlows {
  days: ArrayLike<number>;
  amounts: ArrayLike<number>;
}

// The search is over ln(1 + rate), where a loss of 99.999% is as easy to find as a gain of 10%.
const FIRST_STEP = 0.25;
const SEARCH_LIMIT = 64;
const GROWTH = 1.5;
const PRECISION = 1e-11;
const LONGEST_USUAL_GAP = 35;
const SMALLEST_EXACT_DISCOUNT = 1e-200;

interface Sample {
  at: number;
  worth: number;
  slope: number;
}

function sampler({ days, amounts }: CashFlows): (at: number) => Sample {
  let [first, last] = [Infinity, -Infinity];
  for (let index = 0; index < days.length; index++) {
    first = Math.min(first, days[index]!);
    last = Math.max(last, days[index]!);
  }
  const growthOverGap = new Array<number>(LONGEST_USUAL_GAP + 1).fill(0);
  return (at) => {
    // Discounting to the first day or to the last gives the same roots. This choice keeps exp() from overflowing.
    const origin = at >= 0 ? first : last;
    // Flows are mostly days apart, so each discount follows from the one before, which is far quicker than exp().
    const daily = Math.exp(-at / 365);
    growthOverGap[0] = 1;
    for (let gap = 1; gap <= LONGEST_USUAL_GAP; gap++) growthOverGap[gap] = growthOverGap[gap - 1]! * daily;
    let worth = 0;
    let slope = 0;
    let discount = 0;
    let previousDay = first;
    for (let index = 0; index < days.length; index++) {
      const day = days[index]!;
      const gap = day - previousDay;
      const follows = gap >= 0 && gap <= LONGEST_USUAL_GAP && discount > SMALLEST_EXACT_DISCOUNT;
      discount = follows ? discount * growthOverGap[gap]! : Math.exp((at * (origin - day)) / 365);
      const term = amounts[index]! * discount;
      worth += term;
      slope += term * (origin - day);
      previousDay = day;
    }
    return { at, worth, slope: slope / 365 };
  };
}

/** Newton's method, with a bisection whenever it would leave the bracket or is slow to narrow it. */
function refine(sample: (at: number) => Sample, near: Sample, far: Sample): number {
  let [sameSide, otherSide] = [near.at, far.at];
  let latest = Math.abs(near.worth / near.slope) < Math.abs(far.worth / far.slope) ? near : far;
  let step = Infinity;
  while (latest.worth !== 0 && step > PRECISION) {
    const newton = latest.at - latest.worth / latest.slope;
    const isSound = (newton - sameSide) * (newton - otherSide) <= 0 && Math.abs(newton - latest.at) < step / 2;
    const next = isSound ? newton : (sameSide + otherSide) / 2;
    step = Math.abs(next - latest.at);
    if (step <= PRECISION) return next;
    latest = sample(next);
    if (latest.worth > 0 === near.worth > 0) sameSide = next;
    else otherSide = next;
  }
  return latest.at;
}

/** Null where no rate exists. Of several, it takes the one nearest to zero on the side of the overall gain or loss. */
export function xirr(flows: CashFlows): number | null {
  const { amounts } = flows;
  const some = (test: (amount: number) => boolean): boolean => Array.prototype.some.call(amounts, test);
  if (!some((amount) => amount > 0) || !some((amount) => amount < 0)) return null;

  const sample = sampler(flows);
  const zero = sample(0);
  if (zero.worth === 0) return 0;
  for (const direction of zero.worth > 0 ? [1, -1] : [-1, 1]) {
    let near = zero;
    for (let reach = FIRST_STEP; reach <= SEARCH_LIMIT; reach *= GROWTH) {
      const far = sample(direction * reach);
      if (far.worth > 0 !== near.worth > 0 && far.worth !== 0) return Math.expm1(refine(sample, near, far));
      near = far;
    }
  }
  return null;
}
