import { useEffect } from 'react';
import type { PdfDocumentProps, PdfPagePreviewProps, PdfViewer } from '../../src/platform/pdfViewer';

/** Returns a component that draws nothing, and keeps its props in `mountedProps` while it is mounted. */
function createRecordingComponent<Props extends object>(mountedProps: Props[]): (props: Props) => null {
  return function RecordingComponent(props) {
    useEffect(() => {
      mountedProps.push(props);
      return () => {
        mountedProps.splice(mountedProps.indexOf(props), 1);
      };
    }, [props]);
    return null;
  };
}

/** A test reads `source` from the mounted props, and calls their callbacks inside `act`. */
export class FakePdfViewer implements PdfViewer {
  readonly mountedDocuments: PdfDocumentProps[] = [];
  readonly mountedPreviews: PdfPagePreviewProps[] = [];
  readonly Document = createRecordingComponent(this.mountedDocuments);
  readonly PagePreview = createRecordingComponent(this.mountedPreviews);
}
