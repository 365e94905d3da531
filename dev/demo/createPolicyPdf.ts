import { PageSizes, PDFDocument, rgb } from '@cantoo/pdf-lib';
import type { Attachment } from '../../src/domain/attachments/attachment';
import { createDraftAttachment } from '../../src/services/attachments/draftAttachments';
import type { Services } from '../../src/services/services';

const PAGES = {
  'Policy schedule': [
    'Policy number: MP-4471-2093',
    'Policyholder: Alex Morgan',
    'Vehicle: 2019 Honda Civic, DK-482-LM',
    'Cover: Comprehensive',
    'Use: Social, domestic and commuting',
    'Excess: 300.00',
    'Windshield repair: Included',
    'Roadside assistance: Included',
  ],
  'After an accident': [
    '1. Stop and switch on the hazard lights.',
    '2. Call the emergency services if anyone is hurt.',
    '3. Exchange names, plates and insurers.',
    '4. Photograph the vehicles and the road.',
    '5. Report the claim within 48 hours.',
  ],
};

/** Returns a draft attachment that resembles an e-mailed insurance policy. */
export async function createPolicyPdf(services: Services): Promise<Attachment> {
  const pdf = await PDFDocument.create();
  const [width, height] = PageSizes.A4;
  for (const [heading, lines] of Object.entries(PAGES)) {
    const page = pdf.addPage(PageSizes.A4);
    page.drawRectangle({ y: height - 130, width, height: 130, color: rgb(0.12, 0.31, 0.61) });
    page.drawText(heading, { x: 56, y: height - 80, size: 32, color: rgb(1, 1, 1) });
    page.drawText(lines.join('\n'), { x: 56, y: height - 200, size: 20, lineHeight: 48 });
  }
  const uri = services.fileStore.getCacheUri('demoPolicy.pdf');
  await services.fileStore.writeBytes(uri, await pdf.save());
  return createDraftAttachment(services, uri, 'pdf', pdf.getPageCount());
}
