import type { PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { DOCUMENT_OPTIONS, loadRenderer } from '../../lib/pdf/renderer.web';
import { space, useColors } from '../../theme';
import { PdfPage } from './PdfPage.web';
import type { PdfViewProps } from './PdfView';

export function PdfView({ file, onError }: PdfViewProps): ReactElement {
  const { muted } = useColors();
  const [pages, setPages] = useState<PDFPageProxy[]>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let isShown = true;
    let task: PDFDocumentLoadingTask | undefined;
    async function open(): Promise<void> {
      const [pdfjs, data] = await Promise.all([loadRenderer(), file.arrayBuffer()]);
      if (!isShown) return;
      task = pdfjs.getDocument({ ...DOCUMENT_OPTIONS, data });
      const pdf = await task.promise;
      setPages(await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1))));
    }
    open().catch(() => isShown && fail());
    return () => {
      isShown = false;
      void task?.destroy();
    };
  }, [file]);

  if (!pages) return <ActivityIndicator aria-label="Loading" color={muted} style={{ padding: space.xxl }} />;
  return (
    <div role="document" aria-label="Report" style={{ display: 'grid', gap: space.md }}>
      {pages.map((page) => (
        <PdfPage key={page.pageNumber} page={page} count={pages.length} onError={onError} />
      ))}
    </div>
  );
}
