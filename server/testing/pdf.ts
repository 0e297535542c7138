import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A real PDF with one line of text on each page. */
export function makePdf(...pages: string[]): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A4', autoFirstPage: false });
  for (const line of pages) pdf.addPage().fontSize(24).text(line, 50, 60);
  pdf.end();
  return buffer(pdf);
}

/** Each page's text, with one space between its pieces. */
export async function readPdfPages(content: Buffer): Promise<string[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(content), verbosity: 0 }).promise;
  const pages = Array.from({ length: pdf.numPages }, async (_, index) => {
    const { items } = await (await pdf.getPage(index + 1)).getTextContent();
    return items
      .map((item) => ('str' in item ? item.str : ''))
      .join(' ')
      .replace(/\s+/g, ' ');
  });
  return Promise.all(pages).finally(() => pdf.destroy());
}
