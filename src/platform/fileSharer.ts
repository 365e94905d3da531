export interface FileSharer {
  /** Opens the share sheet for a `FileStore` URI. It also resolves when the sheet is cancelled. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}
