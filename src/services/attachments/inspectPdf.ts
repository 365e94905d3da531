import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { strFromU8 } from 'fflate';

// PDF readers accept up to this many other bytes after the end-of-file marker.
const END_MARKER_SEARCH_LENGTH = 1024;

const LOAD_OPTIONS = { parseSpeed: ParseSpeeds.Fast, updateMetadata: false };

export type PdfInspection = { pageCount: number } | { failure: 'damagedPdf' | 'lockedPdf' };

/** The parser accepts a truncated download whose first pages are complete, so the marker is checked separately. */
function hasEndMarker(bytes: Uint8Array): boolean {
  const contentLength = bytes.findLastIndex((byte) => byte !== 0) + 1;
  const tail = bytes.subarray(Math.max(0, contentLength - END_MARKER_SEARCH_LENGTH), contentLength);
  return strFromU8(tail, true).includes('%%EOF');
}

/** Returns the page count of the PDF in `bytes`, or the reason why it cannot be shown. */
export async function inspectPdf(bytes: Uint8Array): Promise<PdfInspection> {
  if (!hasEndMarker(bytes)) return { failure: 'damagedPdf' };
  try {
    // The empty password opens a PDF that is encrypted only to restrict printing or editing.
    const pdf = await PDFDocument.load(bytes, { ...LOAD_OPTIONS, password: '' });
    const pageCount = pdf.getPageCount();
    return pageCount > 0 ? { pageCount } : { failure: 'damagedPdf' };
  } catch {
    // The library has no error class for a wrong password.
    const pdf = await PDFDocument.load(bytes, { ...LOAD_OPTIONS, ignoreEncryption: true }).catch(() => null);
    return { failure: pdf?.isEncrypted ? 'lockedPdf' : 'damagedPdf' };
  }
}
