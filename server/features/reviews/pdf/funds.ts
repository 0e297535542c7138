/** The tables of funds and of SIPs. */
import type { FundSummary, PortfolioPerformance } from '@shared/contracts/portfolio';
import { SIP_STATUS_LABELS } from '@shared/contracts/sips';
import { type Paise, sum, toPaise } from '@shared/decimal';
import { formatCount, formatDate, formatPercent, NO_FIGURE } from '@shared/format';
import { splitFundName } from '@shared/fund-name';
import { holderColumn } from './columns';
import type { Paper } from './paper';
import type { Review } from './review';
import { roundToTotal, rupees, signedRupees } from './rupees';
import { inkOfGain, TYPE } from './style';
import { type Cell, drawTable } from './table';

interface FundLine {
  name: string;
  plan?: string | null;
  holderId: string | null;
  /** Null for closed funds. */
  value: Paise | null;
  gain: Paise;
  xirrPct: string | null;
}

const MARKS = { doubt: '†', oldNav: '*' };

const gainCell = (gain: Paise): Cell => ({ text: signedRupees(gain), ink: inkOfGain(gain) });
const rateCell = (percent: string | null): Cell => ({
  text: formatPercent(percent, { signed: true }),
  ink: percent === null ? 'muted' : inkOfGain(toPaise(percent)),
});

function toLine(fund: FundSummary): FundLine {
  const { shortName, plan } = splitFundName(fund.name);
  const mark = (fund.navStale ? MARKS.oldNav : '') + (fund.valueInDoubt ? MARKS.doubt : '');
  const [value, gain] = [toPaise(fund.currentValueInr), toPaise(fund.totalGainInr)];
  return { name: shortName + mark, plan, holderId: fund.holderId, value, gain, xirrPct: fund.xirrPct };
}

function listLines({ funds, inTransitInr, totalGainInr }: PortfolioPerformance): FundLine[] {
  const lines = funds.filter(({ closed, firstDate }) => firstDate && !closed).map(toLine);
  const closed = funds.filter((fund) => fund.closed).map(toLine);
  if (closed[0]) {
    const { holderId } = closed[0];
    lines.push({
      name: formatCount(closed.length, 'closed fund'),
      holderId: closed.every((line) => line.holderId === holderId) ? holderId : null,
      value: null,
      gain: sum(closed.map(({ gain }) => gain)),
      xirrPct: null,
    });
  }
  // What belongs to the portfolio and to none of its funds, such as the money between a switch's two legs.
  const [value, gain] = [toPaise(inTransitInr), toPaise(totalGainInr) - sum(lines.map((line) => line.gain))];
  if (value !== 0n || gain !== 0n) lines.push({ name: 'Between funds', holderId: null, value, gain, xirrPct: null });
  return lines;
}

function listFootnotes({ funds }: PortfolioPerformance): string[] {
  const held = funds.filter(({ closed, firstDate }) => firstDate && !closed);
  const notes = [
    held.some(({ navStale }) => navStale) && `${MARKS.oldNav} Valued at a NAV that was over 7 days old.`,
    held.some(({ valueInDoubt }) => valueInDoubt) &&
      `${MARKS.doubt} The value may be far out: its NAV has leapt, and your advisor has yet to confirm why.`,
    held.some(({ xirrPct }) => xirrPct === null) &&
      'There is no XIRR where the money was in for under a year, or no rate can be worked out.',
  ];
  return notes.filter((note) => note !== false);
}

export function drawFunds(paper: Paper, review: Review): void {
  const { portfolio } = review;
  const lines = listLines(portfolio);
  const values = roundToTotal(lines.map(({ value }) => value ?? 0n));
  const gains = roundToTotal(lines.map(({ gain }) => gain));
  drawTable(paper, {
    title: 'Your funds',
    aside: `On ${formatDate(portfolio.asOf)}. Gain and XIRR run from the first purchase.`,
    items: lines.map((line, index) => ({ ...line, value: line.value && values[index]!, gain: gains[index]! })),
    columns: [
      {
        title: 'Fund',
        grows: true,
        cell: ({ name, plan }) => ({ text: name, tag: plan, weight: 'medium' }),
        total: 'All funds',
      },
      holderColumn(review),
      {
        title: 'Value',
        align: 'right',
        cell: ({ value }) => (value === null ? { text: NO_FIGURE, ink: 'muted' } : rupees(value)),
        total: rupees(sum(values)),
      },
      { title: 'Total gain', align: 'right', cell: ({ gain }) => gainCell(gain), total: gainCell(sum(gains)) },
      { title: 'XIRR', align: 'right', cell: ({ xirrPct }) => rateCell(xirrPct), total: rateCell(portfolio.xirrPct) },
    ],
  });
  listFootnotes(portfolio).forEach((note, index) => {
    if (index === 0) paper.y += 6;
    paper.paragraph(note, TYPE.small);
  });
}

export function drawSips(paper: Paper, review: Review): void {
  const sips = review.sips.toSorted((a, b) => Number(b.paid - a.paid));
  const monthly = roundToTotal(sips.map((sip) => (sip.status === 'active' ? sip.monthly : 0n)));
  const paid = roundToTotal(sips.map((sip) => sip.paid));
  drawTable(paper, {
    title: 'SIPs',
    aside: `Amounts a month are as on ${formatDate(review.preparedOn)}.`,
    items: sips.map((sip, index) => ({ ...sip, monthly: monthly[index]!, paid: paid[index]! })),
    columns: [
      {
        title: 'Fund',
        grows: true,
        cell: ({ fundName, isQuarterly }) => ({
          text: splitFundName(fundName).shortName,
          tag: isQuarterly ? 'Paid quarterly' : null,
          weight: 'medium',
        }),
        total: 'All SIPs',
      },
      holderColumn(review),
      {
        title: 'A month',
        align: 'right',
        cell: (sip) =>
          sip.status === 'active' ? rupees(sip.monthly) : { text: SIP_STATUS_LABELS[sip.status], ink: 'muted' },
        total: rupees(sum(monthly)),
      },
      { title: 'Instalments', align: 'right', cell: (sip) => `${sip.paidCount} of ${sip.expectedCount}` },
      { title: 'Paid in period', align: 'right', cell: (sip) => rupees(sip.paid), total: rupees(sum(paid)) },
    ],
  });
}
