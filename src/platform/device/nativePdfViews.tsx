import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfDocumentProps, PdfPagePreviewProps } from '../pdfViewer';

const FIT_POLICY = { width: 0, wholePage: 2 } as const;
const MAX_SCALE = 5;

// The library's default indicator is the text "0.00%".
function renderActivityIndicator(): ReactElement {
  return <ActivityIndicator />;
}

export function NativePdfDocument(props: PdfDocumentProps): ReactNode {
  const { source, style, layout, initialPageNumber = 1, onLoad, onPageChange, onError } = props;
  // Android reloads the file and resets the zoom whenever `page` changes.
  const [page] = useState(initialPageNumber);
  const isPaged = layout === 'paged';

  return (
    <View style={style}>
      <Pdf
        source={source}
        page={page}
        horizontal={isPaged}
        enablePaging={isPaged}
        fitPolicy={isPaged ? FIT_POLICY.wholePage : FIT_POLICY.width}
        maxScale={MAX_SCALE}
        enableDoubleTapZoom
        renderActivityIndicator={renderActivityIndicator}
        onLoadComplete={(pageCount) => onLoad?.(pageCount)}
        onPageChanged={(pageNumber) => onPageChange?.(pageNumber)}
        onError={onError}
        style={styles.pdf}
      />
    </View>
  );
}

export function NativePdfPagePreview({
  source,
  style,
  pageNumber = 1,
  onError,
}: PdfPagePreviewProps): ReactNode {
  return (
    <View style={[style, styles.preview]}>
      <Pdf
        source={source}
        page={pageNumber}
        singlePage
        fitPolicy={FIT_POLICY.wholePage}
        spacing={0}
        renderActivityIndicator={renderActivityIndicator}
        onError={onError}
        style={styles.pdf}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The library applies `style` to its wrapper and to its native view, so the caller's margins would double.
  pdf: { flex: 1, backgroundColor: 'transparent' },
  preview: { pointerEvents: 'none' },
});
