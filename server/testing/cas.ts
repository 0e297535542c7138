/** Invented consolidated account statements, laid out as CAMS and KFintech are described to. */
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const CAS_PASSWORD = 'example-1234';

export type CasRow = [
  date: string,
  description: string,
  amount?: string,
  units?: string,
  price?: string,
  balance?: string,
];

export interface CasFund {
  folio: string;
  holder: string;
  /** The lines of the scheme's name, as they wrap. */
  heading: string[];
  opening?: string;
  /** A description wraps at each newline. */
  rows: CasRow[];
  closing: string;
}

interface CasOptions {
  isKfintech?: boolean;
  to?: string;
  linesPerPage?: number;
}

const FIGURE_EDGES = [350, 420, 490, 565];

/** A PDF under AES-256, as `draw` fills it. */
export function lockedPdfOf(draw: (pdf: PDFKit.PDFDocument) => void): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A4', margin: 0, userPassword: CAS_PASSWORD, pdfVersion: '1.7ext3' });
  draw(pdf.fontSize(7));
  pdf.end();
  return buffer(pdf);
}

export function casOf(funds: readonly CasFund[], options: CasOptions = {}): Promise<Buffer> {
  const { isKfintech = false, to = '31-Dec-2025', linesPerPage = 70 } = options;
  return lockedPdfOf((pdf) => {
    let [y, lines] = [0, 0];
    const write = (text: string, x: number, down = 0): unknown => pdf.text(text, x, y + down, { lineBreak: false });
    const writeUpTo = (text: string, edge: number, down = 0): unknown =>
      write(text, edge - pdf.widthOfString(text), down);

    function startPage(): void {
      pdf.save().rotate(90, { origin: [585, 300] });
      pdf.text(`${isKfintech ? 'KFIN' : 'CAMS'}CASWS-000 Invented`, 585, 300, { lineBreak: false }).restore();
      [y, lines] = [20, 0];
      write('Consolidated Account Statement', 245);
      write(`01-Jan-2000 To ${to}`, 250, 10);
      y = 60;
      write('Date', 30, isKfintech ? 5.5 : 0);
      write('Transaction', 80, isKfintech ? 5.5 : 0);
      for (const [at, title] of ['Amount', 'Units', 'Price', 'Unit'].entries()) writeUpTo(title, FIGURE_EDGES[at]!);
      writeUpTo('Balance', 565, 10);
      y = 80;
    }
    function addLine(text: string, x = 30): void {
      if (++lines > linesPerPage) {
        pdf.addPage();
        startPage();
      }
      y += 10;
      write(text, x);
    }

    startPage();
    for (const { folio, holder, heading, opening = '0.000', rows, closing } of funds) {
      addLine('Kadamba Mutual Fund');
      addLine(`Folio No: ${folio}`);
      write('PAN: XXXXX0000X', 350);
      addLine(holder);
      for (const [at, text] of heading.entries()) {
        addLine(text);
        if (at === 0) writeUpTo(isKfintech ? 'Registrar :' : 'Registrar : CAMS', 565);
        if (at === 1 && isKfintech) writeUpTo('KFINTECH', 565);
      }
      addLine(`Opening Unit Balance: ${opening}`, 460);
      for (const [date, description, ...figures] of rows) {
        const [first = '', ...wrapped] = description.split('\n');
        addLine(date);
        if (isKfintech) write(date, 30, 0.7);
        write(first, 80);
        for (const [at, figure] of figures.entries()) if (figure) writeUpTo(figure, FIGURE_EDGES[at]!);
        for (const text of wrapped) addLine(text, 80);
      }
      addLine(`Closing Unit Balance: ${closing}`);
      write('Market Value on 30-Dec-2025: INR 1.00', 400);
      addLine('Entry Load: Nil. These terms are invented.');
    }
  });
}
