import { saveFile } from '../saveFile';
import { onWipe } from '../wipe';
import type { PdfFile } from './pdfCache';

// The frame must outlive the dialog, whose end a page cannot see; so it stays until the next print.
let frame: HTMLIFrameElement | undefined;
onWipe(() => frame?.remove());

/** expo-print would print the page around the report, so the PDF itself is printed from a hidden frame. */
export async function printPdf(file: PdfFile): Promise<void> {
  // A browser that can't show a PDF, as on Android, can't print one either, but the app it hands the file to can.
  if (navigator.pdfViewerEnabled === false) return saveFile('report.pdf', 'application/pdf', await file.arrayBuffer());

  frame?.remove();
  const next = Object.assign(document.createElement('iframe'), {
    src: file.uri,
    title: 'Report to print',
    tabIndex: -1,
  });
  Object.assign(next.style, { position: 'fixed', width: '0', height: '0', border: '0' });
  next.addEventListener('load', () => next.contentWindow?.print());
  frame = document.body.appendChild(next);
}
