import { PDFDocument } from 'pdf-lib';

/** A real PDF with one line of text on each page. */
export async function makePdf(...pages: string[]): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  for (const line of pages) pdf.addPage().drawText(line, { x: 50, y: 760 });
  return Buffer.from(await pdf.save());
}
