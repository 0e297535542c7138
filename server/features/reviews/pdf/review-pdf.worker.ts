import { APP_NAME } from '@shared/firm';
import { drawAdvice } from './advice';
import { drawAllocation } from './allocation';
import { drawBridge } from './bridge';
import { drawFunds, drawSips } from './funds';
import { drawLetterhead, drawMargins, TITLE } from './letterhead';
import { drawNetWorth, drawOtherHoldings } from './net-worth';
import { Paper } from './paper';
import { describePeriod, type Review } from './review';
import { TYPE } from './style';
import { drawValueChart } from './value-chart';

/** On the first page, since the figures beside it may be wrong. */
function drawWarnings(paper: Paper, { portfolio: { valueInDoubt, navStale } }: Review): void {
  const warnings = [
    valueInDoubt && 'The value of a fund may be far out, as its NAV has leapt.',
    navStale && 'A fund is valued at a NAV that was over 7 days old.',
  ].filter(Boolean);
  if (warnings.length === 0) return;
  paper.y += 4;
  paper.paragraph(`${warnings.join(' ')} See the marks in “Your funds”.`, { ...TYPE.caption, ink: 'accent' });
}

function drawNote(paper: Paper, { note }: Review): void {
  if (!note) return;
  paper.startSection('A note from your advisor', 30);
  paper.paragraph(note, TYPE.body);
}

const PARTS = [
  drawLetterhead,
  drawNetWorth,
  drawWarnings,
  drawNote,
  drawBridge,
  drawValueChart,
  drawAllocation,
  drawFunds,
  drawSips,
  drawAdvice,
  drawOtherHoldings,
  drawMargins,
];

export function drawReview(review: Review): Promise<Uint8Array> {
  const paper = new Paper({
    Title: `${TITLE}, ${review.clientName}, ${describePeriod(review)}`,
    Author: review.firm.name ?? APP_NAME,
  });
  for (const draw of PARTS) draw(paper, review);
  return paper.finish();
}
