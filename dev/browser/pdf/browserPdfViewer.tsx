import { useLayoutEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PdfDocumentProps, PdfPagePreviewProps, PdfViewer } from '../../../src/platform/pdfViewer';
import { PageCanvas } from './PageCanvas';
import { usePdfPages } from './usePdfPages';

const ZOOMED_SIZE = '250%';

/** Returns the scroll position along the paging axis, from 0 to 1. */
function getScrollFraction(scroller: HTMLElement, isPaged: boolean): number {
  const offset = isPaged ? scroller.scrollLeft : scroller.scrollTop;
  const range = isPaged
    ? scroller.scrollWidth - scroller.clientWidth
    : scroller.scrollHeight - scroller.clientHeight;
  return range > 0 ? offset / range : 0;
}

/** A double click toggles the zoom. */
function Document(props: PdfDocumentProps): ReactNode {
  const { style, layout, initialPageNumber = 1, onPageChange } = props;
  const pages = usePdfPages(props);
  const scrollerRef = useRef<HTMLDivElement>(null);
  const pageNumberRef = useRef(initialPageNumber);
  const [isZoomed, setIsZoomed] = useState(false);
  const isPaged = layout === 'paged';
  const pageSize = isZoomed ? ZOOMED_SIZE : '100%';

  useLayoutEffect(() => {
    const canvas = scrollerRef.current?.querySelectorAll('canvas')[pageNumberRef.current - 1];
    if (canvas) scrollerRef.current?.scrollTo(canvas.offsetLeft, canvas.offsetTop);
  }, [pages.length, isZoomed]);

  function reportPageNumber(scroller: HTMLElement): void {
    const pageNumber = 1 + Math.round(getScrollFraction(scroller, isPaged) * (pages.length - 1));
    if (pageNumber === pageNumberRef.current) return;
    pageNumberRef.current = pageNumber;
    onPageChange?.(pageNumber);
  }

  return (
    <View style={style}>
      <div
        ref={scrollerRef}
        role="document"
        tabIndex={0}
        onScroll={({ currentTarget }) => reportPageNumber(currentTarget)}
        onDoubleClick={() => setIsZoomed(!isZoomed)}
        style={{
          ...styles.scroller,
          flexDirection: isPaged ? 'row' : 'column',
          scrollSnapType: isPaged && !isZoomed ? 'x mandatory' : 'none',
        }}
      >
        {pages.map((page) => (
          <PageCanvas
            key={page.pageNumber}
            page={page}
            style={{ ...styles.page, width: pageSize, height: isPaged ? pageSize : 'auto' }}
          />
        ))}
      </div>
    </View>
  );
}

function PagePreview(props: PdfPagePreviewProps): ReactNode {
  const { style, pageNumber = 1 } = props;
  const page = usePdfPages(props)[pageNumber - 1];
  return (
    <View style={style}>{page && <PageCanvas key={pageNumber} page={page} style={styles.preview} />}</View>
  );
}

/** Draws with pdf.js, because react-native-pdf has no browser implementation. */
export const browserPdfViewer: PdfViewer = { Document, PagePreview };

const styles = {
  scroller: {
    position: 'absolute',
    inset: 0,
    display: 'flex',
    gap: 10,
    overflow: 'auto',
    scrollbarWidth: 'none',
  },
  page: { flex: 'none', objectFit: 'contain', scrollSnapAlign: 'center' },
  preview: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'contain',
    pointerEvents: 'none',
  },
} satisfies Record<string, CSSProperties>;
