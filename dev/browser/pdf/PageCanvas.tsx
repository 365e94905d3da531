import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';

const PIXELS_PER_POINT = 2;

/** Draws `page` when it first becomes visible. `aria-busy` is true until then, for tests to wait on. */
export function PageCanvas({ page, style }: { page: PDFPageProxy; style: CSSProperties }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [drawnPage, setDrawnPage] = useState<PDFPageProxy | null>(null);
  const { width, height } = page.getViewport({ scale: PIXELS_PER_POINT });

  useEffect(() => {
    const canvasContext = canvasRef.current?.getContext('2d');
    if (!canvasContext) return;
    const observer = new IntersectionObserver(async (entries) => {
      if (!entries.some(({ isIntersecting }) => isIntersecting)) return;
      observer.disconnect();
      await page.render({ canvasContext, viewport: page.getViewport({ scale: PIXELS_PER_POINT }) }).promise;
      setDrawnPage(page);
    });
    observer.observe(canvasContext.canvas);
    return () => observer.disconnect();
  }, [page]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`PDF page ${page.pageNumber}`}
      aria-busy={drawnPage !== page}
      width={Math.round(width)}
      height={Math.round(height)}
      style={style}
    />
  );
}
