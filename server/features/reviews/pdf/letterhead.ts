/** The top of the first page, and the header and footer of every page. */
import type { Firm } from '@shared/contracts/firm';
import { APP_NAME, describeRegistration } from '@shared/firm';
import { formatDate } from '@shared/format';
import type { Paper } from './paper';
import { describePeriod, type Review } from './review';
import { INK, PAGE, TYPE } from './style';

export const TITLE = 'Portfolio review';
const RISK = 'Mutual funds carry market risk. Past returns do not promise future returns. No tax is computed.';
const MARK = { top: 35, size: 27, widest: 100 };
const SPROUT = 'M8 21h11M13.5 21v-8C13.5 8.5 16 6 20.5 6c0 4.5-2.5 7-7 7M13.5 16c0-4-2.5-6-7-6c0 4 2.5 6 7 6';

/** Draws the logo, or the app's mark in its place, and gives its width. */
function drawMark(paper: Paper, { logo }: Firm): number {
  const { top, size, widest } = MARK;
  if (logo) {
    const width = Math.min(widest, (size * logo.width) / logo.height);
    paper.doc.image(logo.dataUrl, PAGE.left, top, { fit: [width, size], valign: 'center' });
    return width;
  }
  paper.bar(PAGE.left, top, size, size, 'amber', 7);
  paper.doc.save().translate(PAGE.left, top).path(SPROUT);
  paper.doc.lineWidth(1.3).lineCap('round').lineJoin('round').stroke(INK.onAmber).restore();
  return size;
}

/** SEBI gives an investment adviser a number that starts with INA. A distributor must not be called one. */
function describeStanding(firm: Firm): string {
  const isAdviser = /^INA\d/i.test(firm.registrationNumber ?? '');
  return [isAdviser && 'Investment adviser', describeRegistration(firm)].filter(Boolean).join(' · ');
}

function describeHolders({ holders, isEveryone }: Review): string | undefined {
  const names = holders.map(({ name }) => name);
  if (!isEveryone) return `${names[0]} only`;
  return names.length > 1 ? new Intl.ListFormat('en-GB').format(names) : undefined;
}

export function drawLetterhead(paper: Paper, review: Review): void {
  const { firm, clientName, advisorName, preparedOn } = review;
  const x = PAGE.left + drawMark(paper, firm) + 9;
  const [name, standing, author] = [firm.name ?? APP_NAME, describeStanding(firm), `Prepared by ${advisorName}`];
  const authorStyle = paper.fit(author, 170, TYPE.caption);
  const room = PAGE.right - paper.measure(author, authorStyle) - 16 - x;
  paper.write(name, x, standing ? 46 : 53, paper.fit(name, room, TYPE.heading));
  paper.write(standing, x, 60, paper.fit(standing, PAGE.right - 70 - x, TYPE.caption));
  paper.write(author, PAGE.right, 46, authorStyle, 'right');
  paper.write(formatDate(preparedOn), PAGE.right, 59, TYPE.caption, 'right');
  paper.rule(75, 'amber', 1.5);

  paper.write(TITLE, PAGE.left, 114, TYPE.title);
  const [strong, muted] = [{ ...TYPE.lead, weight: 'bold' } as const, { ...TYPE.lead, ink: 'muted' } as const];
  const scope = [describePeriod(review), describeHolders(review)].filter(Boolean).join(' · ');
  paper.y = 122;
  if (paper.measure(clientName, strong) + paper.measure(` · ${scope}`, muted) <= PAGE.width) {
    paper.write(` · ${scope}`, paper.write(clientName, PAGE.left, 133, strong), 133, muted);
    paper.y = 137;
  } else {
    paper.paragraph(clientName, strong);
    paper.paragraph(scope, muted);
  }
}

export function drawMargins(paper: Paper, review: Review): void {
  const { firm, clientName } = review;
  const header = `${TITLE} · ${clientName}`;
  const issuer = [firm.name, describeRegistration(firm)].filter(Boolean).join(' · ');
  paper.eachPage((number, count) => {
    if (number > 1) {
      paper.write(header, PAGE.left, 44, paper.fit(header, PAGE.width - 140, TYPE.caption));
      paper.write(describePeriod(review), PAGE.right, 44, TYPE.caption, 'right');
      paper.rule(52);
    }
    paper.rule(791);
    paper.write(issuer, PAGE.left, 805, paper.fit(issuer, PAGE.width, TYPE.small));
    paper.write(RISK, PAGE.left, 816, TYPE.small);
    paper.write(`Page ${number} of ${count}`, PAGE.right, 816, TYPE.small, 'right');
  });
}
