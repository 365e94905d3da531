import { degrees, PDFDocument } from '@cantoo/pdf-lib';

/** Returns the PDF in `bytes` with every page rotated 90° clockwise. */
export async function rotatePdf(bytes: Uint8Array): Promise<Uint8Array> {
  // Without `password`, an encrypted PDF is rejected. The library saves a decrypted one as a file that it cannot open.
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  for (const page of pdf.getPages()) page.setRotation(degrees((page.getRotation().angle + 90) % 360));
  return pdf.save({ updateFieldAppearances: false });
}
