import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface PdfProps {
  /** From `FileStore.findMediaSource`. The file is read again only when `uri` changes. */
  source: { uri: string };
  /** Must give the view a size. Its `backgroundColor` shows around the pages. */
  style: StyleProp<ViewStyle>;
  /** Called when the file is missing, damaged or protected by a password. */
  onError?: (error: Error) => void;
}

export interface PdfDocumentProps extends PdfProps {
  /** `continuous` scrolls vertically with pages at full width; `paged` swipes horizontally between whole pages. */
  layout: 'continuous' | 'paged';
  /** Starts at 1, which is the default. Later changes are ignored. */
  initialPageNumber?: number;
  onLoad?: (pageCount: number) => void;
  /** `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number) => void;
}

export interface PdfPagePreviewProps extends PdfProps {
  /** Starts at 1, which is the default. */
  pageNumber?: number;
}

export interface PdfViewer {
  /** Shows every page, with zoom by pinch and double tap. */
  Document: ComponentType<PdfDocumentProps>;
  /** Shows one whole page, and passes touches to its parent. */
  PagePreview: ComponentType<PdfPagePreviewProps>;
}
