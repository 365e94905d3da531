import { PDFDocument } from '@cantoo/pdf-lib';

/** Returns a PDF with `pageCount` numbered pages, encrypted when `passwords` are given. */
export async function createPdf(
  pageCount: number,
  passwords?: { userPassword?: string; ownerPassword: string },
) {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= pageCount; number += 1)
    pdf.addPage().drawText(`Page ${number}`, { x: 56, y: 760 });
  if (passwords) pdf.encrypt(passwords);
  return pdf.save();
}
