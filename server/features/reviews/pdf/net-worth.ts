/** The net worth card, and the table of the holdings in it that are not funds. */
import { groupBy } from '@shared/collections';
import { HOLDING_TYPE_INFO, HOLDING_TYPES, type HoldingType } from '@shared/contracts/holding-details';
import type { Holding } from '@shared/contracts/holdings';
import { type Paise, sum, toPaise } from '@shared/decimal';
import { formatDate, formatDayOf, NO_FIGURE } from '@shared/format';
import { holderColumn } from './columns';
import type { Paper } from './paper';
import type { Review } from './review';
import { roundToRupee, roundToTotal, rupees } from './rupees';
import { INK, PAGE, TYPE } from './style';
import { drawTable } from './table';

const CARD = { padding: 16, height: 121, split: 255 };

/** A liability's is below zero. */
type Valued = Holding & { value: Paise };

/** Rounded so that, with the funds, they come to the net worth. */
function valueOtherHoldings({ otherHoldings, portfolio }: Review): Valued[] {
  const funds = toPaise(portfolio.currentValueInr);
  const exact = otherHoldings.map(
    ({ type, currentValueInr }) => toPaise(currentValueInr ?? '0') * (type === 'liability' ? -1n : 1n),
  );
  const values = roundToTotal(exact, roundToRupee(funds + sum(exact)) - roundToRupee(funds));
  return otherHoldings
    .map((holding, index) => ({ ...holding, value: values[index]! }))
    .sort((a, b) => HOLDING_TYPES.indexOf(a.type) - HOLDING_TYPES.indexOf(b.type) || Number(b.value - a.value));
}

const totalOf = (parts: { value: Paise }[]): Paise => sum(parts.map(({ value }) => value));

function drawShares(paper: Paper, assets: { type: HoldingType; value: Paise }[], left: number, right: number): void {
  const [gap, least] = [1.5, 3];
  const room = right - left + gap - assets.length * (gap + least);
  if (assets.length === 0) paper.write('No assets are on record.', left, paper.y + 24, TYPE.caption);
  let x = left;
  assets.forEach(({ type, value }, index) => {
    const width = least + (room * Number(value)) / Number(totalOf(assets));
    paper.bar(x, paper.y + 17, width, 6, HOLDING_TYPE_INFO[type].color, 2.5);
    x += width + gap;

    const baseline = paper.y + 41 + index * 15.7;
    paper.bar(left, baseline - 6.2, 6, 6, HOLDING_TYPE_INFO[type].color);
    paper.write(HOLDING_TYPE_INFO[type].label, left + 12, baseline, TYPE.body);
    paper.write(rupees(value), right, baseline, TYPE.body, 'right');
  });
}

export function drawNetWorth(paper: Paper, review: Review): void {
  const { portfolio, period, otherHoldings } = review;
  const funds = { type: 'mutual_fund', value: roundToRupee(toPaise(portfolio.currentValueInr)) } as const;
  const byType = [...groupBy([funds, ...valueOtherHoldings(review)], ({ type }): HoldingType => type)]
    .map(([type, parts]) => ({ type, value: totalOf(parts) }))
    .sort((a, b) => Number(b.value - a.value));
  const assets = byType.filter(({ value }) => value > 0n);
  const netWorth = totalOf(byType);

  paper.y += 16;
  paper.makeRoom(CARD.height);
  const [top, left, right] = [paper.y, PAGE.left + CARD.padding, PAGE.left + CARD.split - 30];
  paper.doc.roundedRect(PAGE.left, top, PAGE.width, CARD.height, 9).lineWidth(0.75).stroke(INK.hairline);
  const muted = { ...TYPE.body, ink: 'muted' } as const;
  paper.write(`Net worth on ${formatDate(period.closesOn)}`, left, top + 24, muted);
  paper.write(rupees(netWorth), left, top + 51, paper.fit(rupees(netWorth), right - left, TYPE.hero));
  Object.entries({ Assets: totalOf(assets), Liabilities: netWorth - totalOf(assets) }).forEach(
    ([label, value], row) => {
      paper.write(label, left, top + 84 + row * 18, muted);
      paper.write(rupees(value), right, top + 84 + row * 18, { ...TYPE.body, weight: 'bold' }, 'right');
    },
  );
  drawShares(paper, assets, PAGE.left + CARD.split, PAGE.right - CARD.padding);
  paper.y += CARD.height;

  if (otherHoldings.length === 0) return;
  paper.y += 4;
  const lacksRate = otherHoldings.some(({ currentValueInr }) => currentValueInr === null);
  paper.paragraph(
    'Only mutual funds have a history. The rest count at their latest values, whose days are in the last table.' +
      (lacksRate ? ' Forex that has no rate yet is left out.' : ''),
    TYPE.small,
  );
}

function dayOfValue({ type, meta, fetchedAt, updatedAt }: Holding): string {
  if (type === 'forex') return fetchedAt ? formatDayOf(fetchedAt) : 'No rate yet';
  return type === 'other' && meta.valuedOn ? formatDate(meta.valuedOn) : formatDayOf(updatedAt);
}

export function drawOtherHoldings(paper: Paper, review: Review): void {
  const items = valueOtherHoldings(review);
  drawTable(paper, {
    title: 'What else you own and owe',
    items,
    columns: [
      { title: 'Holding', grows: true, cell: ({ name }) => ({ text: name, weight: 'medium' }), total: 'All of these' },
      { title: 'Kind', cell: ({ type }) => ({ text: HOLDING_TYPE_INFO[type].label, ink: 'muted' }) },
      holderColumn(review),
      { title: 'Value as of', align: 'right', cell: (holding) => ({ text: dayOfValue(holding), ink: 'muted' }) },
      {
        title: 'Value',
        align: 'right',
        cell: ({ currentValueInr, value }) => (currentValueInr === null ? NO_FIGURE : rupees(value)),
        total: rupees(totalOf(items)),
      },
    ],
  });
}
