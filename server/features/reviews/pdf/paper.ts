/** Pages to write on, from the top down. PDFKit sets a run of text in one font, so lines are broken here. */
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { type Family, openFont, splitByFamily } from './fonts';
import { INK, type Ink, lineHeightOf, PAGE, type TextStyle, TYPE } from './style';

export type Align = 'left' | 'center' | 'right';

const SHARE_BEFORE: Record<Align, number> = { left: 0, center: 0.5, right: 1 };
const SECTION_GAP = 17;

const letters = new Intl.Segmenter();

export class Paper {
  readonly doc: PDFKit.PDFDocument;
  /** Where the next thing goes. */
  y: number = PAGE.top;
  private readonly fonts = new Set<string>();

  constructor(info: PDFKit.DocumentInfo) {
    this.doc = new PDFDocument({ size: 'A4', margin: 0, bufferPages: true, info, lang: 'en-IN', displayTitle: true });
  }

  private setFont({ size, weight = 'regular' }: TextStyle, family: Family): PDFKit.PDFDocument {
    const name = `${family} ${weight}`;
    // PDFKit takes an opened font, though its types do not say so.
    if (!this.fonts.has(name)) this.doc.registerFont(name, openFont(family, weight) as never);
    this.fonts.add(name);
    return this.doc.font(name, size);
  }

  measure(text: string, style: TextStyle): number {
    return splitByFamily(text).reduce(
      (width, { run, family }) => width + this.setFont(style, family).widthOfString(run),
      0,
    );
  }

  /**
   * Devanagari's vowel signs are drawn out of order, so a search or a copy needs the letters as they were typed. A reader
   * places those by the state in which the mark ends, so that is given the text's size and the PDF's upward axis.
   */
  private markAsTyped(text: string, size: number, draw: () => unknown): void {
    const { doc } = this;
    const flip = (): unknown => doc.save().transform(1, 0, 0, -1, 0, doc.page.height);
    flip();
    doc.markContent('Span', { actual: text });
    flip();
    draw();
    doc.restore().addContent(`/${Object.keys(doc.page.fonts)[0]} ${size} Tf`);
    doc.endMarkedContent().restore();
  }

  /** Writes one line on its baseline, and gives where it ends. */
  write(text: string, x: number, baseline: number, style: TextStyle, align: Align = 'left'): number {
    let at = x - this.measure(text, style) * SHARE_BEFORE[align];
    this.doc.fillColor(INK[style.ink ?? 'text']);
    for (const { run, family } of splitByFamily(text)) {
      const draw = (): unknown =>
        this.setFont(style, family).text(run, at, baseline, { lineBreak: false, baseline: 'alphabetic' });
      if (family === 'Inter') draw();
      else this.markAsTyped(run, style.size, draw);
      at += this.doc.widthOfString(run);
    }
    return at;
  }

  /** The style, made smaller if the text would be wider than `width`. */
  fit(text: string, width: number, style: TextStyle): TextStyle {
    return { ...style, size: style.size * Math.min(1, width / this.measure(text, style)) };
  }

  /** Breaks between words, and inside one only if it is wider than a line. */
  wrap(text: string, width: number, style: TextStyle): string[] {
    const fits = (part: string): boolean => this.measure(part.trimEnd(), style) <= width + 0.01;
    return text.split(/\r?\n/).flatMap((paragraph) => {
      const pieces = paragraph
        .split(/(?<= )/)
        .flatMap((word) => (fits(word) ? word : [...letters.segment(word)].map(({ segment }) => segment)));
      const lines = [''];
      for (const piece of pieces) {
        if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
        else lines.push(piece);
      }
      return lines.map((line) => line.trimEnd());
    });
  }

  rule(y: number, ink: Ink = 'hairline', thickness = 0.75): void {
    this.doc.moveTo(PAGE.left, y).lineTo(PAGE.right, y).lineWidth(thickness).stroke(INK[ink]);
  }

  bar(x: number, y: number, width: number, height: number, ink: Ink, radius = 2): void {
    this.doc.roundedRect(x, y, width, height, Math.min(radius, width / 2, height / 2)).fill(INK[ink]);
  }

  /** Starts a page if this one has less than `height` left, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= PAGE.bottom) return false;
    this.doc.addPage();
    this.y = PAGE.top;
    return true;
  }

  paragraph(text: string, style: TextStyle): void {
    for (const line of this.wrap(text, PAGE.width, style)) {
      this.makeRoom(lineHeightOf(style));
      this.write(line, PAGE.left, this.y + style.size, style);
      this.y += lineHeightOf(style);
    }
  }

  /** Keeps the heading on one page with the first `height` of what follows it. */
  startSection(title: string, height: number, aside = ''): void {
    if (this.y > PAGE.top) this.y += SECTION_GAP;
    this.makeRoom(height + 22);
    this.write(title, PAGE.left, this.y + 12, TYPE.heading);
    this.write(aside, PAGE.right, this.y + 12, TYPE.caption, 'right');
    this.y += 22;
  }

  eachPage(draw: (number: number, count: number) => void): void {
    const { count } = this.doc.bufferedPageRange();
    for (let index = 0; index < count; index++) {
      this.doc.switchToPage(index);
      draw(index + 1, count);
    }
  }

  finish(): Promise<Buffer> {
    this.doc.end();
    return buffer(this.doc);
  }
}
