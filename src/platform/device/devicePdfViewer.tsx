import type { PdfViewer } from '../pdfViewer';
import { NativePdfDocument, NativePdfPagePreview } from './nativePdfViews';

/** The wrappers defer the evaluation of react-native-pdf and its dependencies until a PDF is shown. */
export const devicePdfViewer: PdfViewer = {
  Document: (props) => <NativePdfDocument {...props} />,
  PagePreview: (props) => <NativePdfPagePreview {...props} />,
};
