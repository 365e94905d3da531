import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PdfDocumentProps } from '../../../src/platform/pdfViewer';

async function loadDocument(url: string): Promise<PDFDocumentProxy> {
  // Importing the worker's module makes pdf.js parse on the main thread, so that Metro serves no worker file.
  await import('pdfjs-dist/build/pdf.worker.min.mjs');
  const { getDocument } = await import('pdfjs-dist');
  return getDocument({ url, isEvalSupported: false }).promise;
}

function loadPages(pdf: PDFDocumentProxy): Promise<PDFPageProxy[]> {
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

/** Returns the pages of `source`, and none while it loads or after a failure. */
export function usePdfPages(props: Pick<PdfDocumentProps, 'source' | 'onLoad' | 'onError'>): PDFPageProxy[] {
  const { uri } = props.source;
  const [loadedFile, setLoadedFile] = useState<{ uri: string; pages: PDFPageProxy[] } | null>(null);
  const reportLoad = useEffectEvent((pageCount: number) => props.onLoad?.(pageCount));
  const reportError = useEffectEvent((error: Error) => props.onError?.(error));

  useEffect(() => {
    let isCurrent = true;
    loadDocument(uri)
      .then(loadPages)
      .then((pages) => {
        if (!isCurrent) return;
        setLoadedFile({ uri, pages });
        reportLoad(pages.length);
      })
      .catch((error: Error) => {
        if (isCurrent) reportError(error);
      });
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return loadedFile?.uri === uri ? loadedFile.pages : [];
}
