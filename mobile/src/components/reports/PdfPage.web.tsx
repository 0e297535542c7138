import type { PDFPageProxy } from 'pdfjs-dist';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useColors } from '../../theme';

/** Sharp in the widest column on a dense screen, and when a phone is pinched to zoom. */
const DRAWN_WIDTH = 1500;
const PRERENDER_MARGIN = { rootMargin: '100% 0px', scrollMargin: '100% 0px' };

interface PdfPageProps {
  page: PDFPageProxy;
  count: number;
  onError: () => void;
}

/** Renders its page only while it is near the viewport, so a long report does not fill the memory. */
export function PdfPage({ page, count, onError }: PdfPageProps): ReactElement {
  const { hairline } = useColors();
  const paper = useRef<HTMLElement>(null);
  const [isNear, setIsNear] = useState(false);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const observer = new IntersectionObserver(
      (seen) => setIsNear(Boolean(seen.at(-1)?.isIntersecting)),
      PRERENDER_MARGIN,
    );
    if (paper.current) observer.observe(paper.current);
    return () => observer.disconnect();
  }, []);

  return (
    <section
      ref={paper}
      tabIndex={0}
      aria-label={`Page ${page.pageNumber} of ${count}`}
      style={{ aspectRatio: width / height, background: 'white', boxShadow: `0 0 0 1px ${hairline}` }}
    >
      {isNear && <Drawing page={page} scale={DRAWN_WIDTH / width} onError={onError} />}
    </section>
  );
}

function Drawing({ page, scale, onError }: Omit<PdfPageProps, 'count'> & { scale: number }): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [words, setWords] = useState('');
  const fail = useEffectEvent(onError);
  const { width, height } = page.getViewport({ scale });

  useEffect(() => {
    let isShown = true;
    const task = page.render({ canvas: canvas.current, viewport: page.getViewport({ scale }) });
    task.promise
      .then(() => page.getTextContent())
      .then(({ items }) => setWords(items.map((item) => ('str' in item ? item.str : '')).join(' ')))
      .catch(() => isShown && fail());
    return () => {
      isShown = false;
      task.cancel();
    };
  }, [page, scale]);

  // A screen reader reads what is inside a canvas.
  return (
    <canvas ref={canvas} width={width} height={height} style={{ display: 'block', width: '100%' }}>
      {words}
    </canvas>
  );
}
