/** From the opening value to the closing one, as a waterfall. */
import type { Bridge, PortfolioPerformance } from '@shared/contracts/portfolio';
import { type Paise, toPaise } from '@shared/decimal';
import { formatCount, formatDate } from '@shared/format';
import { splitFundName } from '@shared/fund-name';
import type { Paper } from './paper';
import type { Period, Review } from './review';
import { roundToRupee, roundToTotal, rupees, signedRupees } from './rupees';
import { INK, type Ink, inkOfGain, PAGE, TYPE } from './style';

const TITLE = 'How your mutual funds moved';
const BARS = { height: 72, width: 67 };
const LABELS_HEIGHT = 48;
const MOST_NAMED = 3;

interface Step {
  label: string;
  detail: string;
  figure: string;
  figureInk?: Ink;
  ink: Ink;
  from: Paise;
  to: Paise;
}

function listSteps(bridge: Bridge, { opensOn, closesOn }: Period): Step[] {
  const opening = roundToRupee(toPaise(bridge.openingInr));
  const closing = roundToRupee(toPaise(bridge.closingInr));
  const changes = [toPaise(bridge.moneyInInr), -toPaise(bridge.moneyOutInr), toPaise(bridge.gainInr)];
  const [moneyIn, moneyOut, gain] = roundToTotal(changes, closing - opening) as [Paise, Paise, Paise];
  const level = (value: Paise) => ({ figure: rupees(value), from: 0n, to: value });
  const change = (from: Paise, by: Paise) => ({ figure: signedRupees(by), from, to: from + by });
  return [
    { label: 'Opening', detail: opensOn ? formatDate(opensOn) : 'At the start', ink: 'grey', ...level(opening) },
    { label: 'You put in', detail: 'Purchases and SIPs', ink: 'blue', ...change(opening, moneyIn) },
    { label: 'You took out', detail: 'Sales and dividends', ink: 'blue', ...change(opening + moneyIn, moneyOut) },
    {
      label: gain < 0n ? 'Loss' : 'Gain',
      detail: bridge.gainParts ? 'With gain brought in' : 'In the period',
      ink: gain < 0n ? 'loss' : 'teal',
      figureInk: inkOfGain(gain),
      ...change(closing - gain, gain),
    },
    { label: 'Closing', detail: formatDate(closesOn), ink: 'amber', ...level(closing) },
  ];
}

function drawSteps(paper: Paper, steps: Step[]): void {
  const levels = [0, ...steps.map(({ to }) => Number(to))];
  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  const yOf = (value: Paise): number => paper.y + BARS.height * (1 - (Number(value) - low) / (high - low || 1));
  const slot = PAGE.width / steps.length;

  paper.rule(yOf(0n), 'grey');
  steps.forEach(({ label, detail, figure, figureInk, ink, from, to }, index) => {
    const middle = PAGE.left + slot * (index + 0.5);
    const height = Math.max(1.5, Math.abs(yOf(from) - yOf(to)));
    const top = Math.max(yOf(from), yOf(to)) - height;
    if (from !== to) paper.bar(middle - BARS.width / 2, top, BARS.width, height, ink, 1.5);
    if (index < steps.length - 1) {
      const passesThrough = steps[index + 1]!.from === steps[index + 1]!.to;
      paper.doc.save().moveTo(middle + BARS.width / 2, yOf(to));
      paper.doc.lineTo(middle + slot + (passesThrough ? BARS.width : -BARS.width) / 2, yOf(to));
      paper.doc.dash(2, { space: 2 }).lineWidth(0.6).stroke(INK.grey).restore();
    }
    const y = paper.y + BARS.height;
    const style = paper.fit(figure, slot - 6, { ...TYPE.lead, weight: 'bold', ink: figureInk });
    paper.write(figure, middle, y + 18, style, 'center');
    paper.write(label, middle, y + 32, { ...TYPE.body, weight: 'medium' }, 'center');
    paper.write(detail, middle, y + 45, TYPE.caption, 'center');
  });
  paper.y += BARS.height + LABELS_HEIGHT;
}

function describeMissingHistory({ missingHistory }: PortfolioPerformance): string {
  const named = missingHistory
    .slice(0, MOST_NAMED)
    .map(({ name, missingOn }) => `${splitFundName(name).shortName} on ${formatDate(missingOn)}`);
  const more = missingHistory.length - named.length;
  const funds = new Intl.ListFormat('en-GB').format(more > 0 ? [...named, formatCount(more, 'other fund')] : named);
  return `NAV history is missing${funds && ` for ${funds}`}, so the gain in this period is unknown.`;
}

export function drawBridge(paper: Paper, { portfolio, period }: Review): void {
  const { firstDate, bridge } = portfolio;
  if (firstDate && bridge) {
    paper.startSection(TITLE, BARS.height + LABELS_HEIGHT);
    drawSteps(paper, listSteps(bridge, period));
    return;
  }
  paper.startSection(TITLE, 30);
  const noFunds = `No mutual funds are on record up to ${formatDate(period.closesOn)}.`;
  paper.paragraph(firstDate ? describeMissingHistory(portfolio) : noFunds, { ...TYPE.body, ink: 'muted' });
}
