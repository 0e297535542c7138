/** Compares what the API answers for a household with figures that were computed outside the product. */
import type { FundSummary, SeriesPoint } from '@shared/contracts/portfolio';
import { abs, toScaled } from '@shared/decimal';
import { type ApiClient, ok } from '../../server/testing/api-client';

export type Expected = Record<string, string | null>;

export interface ExpectedOnDate {
  asOf: string;
  /** By range. */
  portfolio: Record<string, Expected>;
  /** By scheme code, for all time. */
  funds: Record<string, Expected>;
}

/** Named figures that are as expected, or are not. */
export type Outcome = { figure: string; got: unknown; expected: unknown; matches: boolean };

const PLACES = 4;
const SERIES_FIGURES = ['start', 'high', 'low'];

// The reference rounds lots and series values at other steps than the product does.
const toleranceFor = (figure: string): string =>
  figure.endsWith('Pct') ? '0.01' : ['fifoCostInr', 'high', 'low'].includes(figure) ? '0.10' : '0';

function matches(figure: string, got: unknown, expected: string | null): boolean {
  if (figure === 'start' || typeof got !== 'string' || expected === null) return got === expected;
  return abs(toScaled(got, PLACES) - toScaled(expected, PLACES)) <= toScaled(toleranceFor(figure), PLACES);
}

function compare(label: string, answer: object, expected: Expected): Outcome[] {
  return Object.entries(expected).map(([figure, value]) => {
    const got: unknown = Reflect.get(answer, figure);
    return { figure: `${label} ${figure}`, got, expected: value, matches: matches(figure, got, value) };
  });
}

function withSeriesFigures<Answer extends { series: SeriesPoint[] }>(answer: Answer): Answer {
  const values = answer.series.map(({ valueInr }) => valueInr).sort((a, b) => Number(a) - Number(b));
  return { ...answer, start: answer.series[0]?.date, high: values.at(-1), low: values[0] };
}

export async function compareHousehold(client: ApiClient, dates: ExpectedOnDate[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const { asOf, portfolio, funds } of dates) {
    const read = async (path: string, range: string) =>
      withSeriesFigures(await ok(client.get(`${path}/performance?range=${range}&asOf=${asOf}`)));

    for (const [range, expected] of Object.entries(portfolio)) {
      outcomes.push(...compare(`${asOf} portfolio ${range}`, await read('/portfolio', range), expected));
    }
    const listed: FundSummary[] = (await read('/portfolio', 'All')).funds;
    const fundCount = { count: String(Object.keys(funds).length) };
    outcomes.push(...compare(`${asOf} funds`, { count: String(listed.length) }, fundCount));

    for (const [code, expected] of Object.entries(funds)) {
      const fund = listed.find(({ schemeCode }) => schemeCode === code);
      const inList = Object.entries(expected).filter(([figure]) => !SERIES_FIGURES.includes(figure));
      outcomes.push(...compare(`${asOf} listed fund ${code}`, fund ?? {}, Object.fromEntries(inList)));
      if (fund) outcomes.push(...compare(`${asOf} fund ${code}`, await read(`/funds/${fund.id}`, 'All'), expected));
    }
  }
  return outcomes;
}
