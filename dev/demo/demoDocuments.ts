import { addDays } from '../../src/domain/common/calendarDate';
import type { DocumentType } from '../../src/domain/documents/document';
import type { DocumentDetails } from '../../src/domain/documents/documentForm';
import { deleteDraftAttachments } from '../../src/services/attachments/draftAttachments';
import { addDocument } from '../../src/services/documents/documentService';
import { getToday, type Services } from '../../src/services/services';
import { createPaperPhoto } from './createPaperPhoto';
import { createPolicyPdf } from './createPolicyPdf';
import type { Paper } from './drawDocumentPhoto';
import { LONGEST_TITLE } from './extremeProfiles';
import type { DatasetName } from './loadDataset';

interface DocumentProfile {
  title: string;
  type: Exclude<DocumentType, 'other'>;
  remainingDays?: number;
}

const PAPERS: Record<DocumentProfile['type'], Paper> = {
  insurance: {
    heading: 'Certificate of motor insurance',
    fields: { 'Policy no': 'MP-4471-2093', Holder: 'Alex Morgan', Cover: 'Comprehensive' },
    paperColor: 0xdbeafe,
    inkColor: 0x1e4f9c,
  },
  registration: {
    heading: 'Vehicle registration certificate',
    fields: { Plate: 'DK-482-LM', Vehicle: '2019 Honda Civic', Owner: 'Alex Morgan' },
    paperColor: 0xdcfce7,
    inkColor: 0x1d6b45,
  },
  inspection: {
    heading: 'Roadworthiness test report',
    fields: { 'Test no': '5820 1176 3394', Vehicle: '2019 Honda Civic', Result: 'Pass - no defects' },
    paperColor: 0xf5f5f4,
    inkColor: 0x57534e,
  },
  license: {
    heading: 'Driving license',
    fields: { Name: 'Alex Morgan', Number: 'M072-5518-90', Categories: 'AM B BE' },
    paperColor: 0xfce7f3,
    inkColor: 0x9d3a6b,
  },
};

const LICENSE_BACK: Paper = {
  ...PAPERS.license,
  heading: 'Categories',
  fields: { AM: 'Since 2009-05-14', B: 'Since 2011-08-02', BE: 'Since 2018-03-27', Conditions: 'None' },
};

/** The oldest first, so the grid shows them in reverse order. */
const DOCUMENT_PROFILES: Record<DatasetName, DocumentProfile[]> = {
  typical: [
    { title: 'My license', type: 'license', remainingDays: 2620 },
    { title: 'Test report', type: 'inspection', remainingDays: 619 },
    { title: 'Registration', type: 'registration' },
    { title: 'Motor policy', type: 'insurance', remainingDays: 12 },
  ],
  extreme: [
    { title: 'A', type: 'license', remainingDays: 36_500 },
    { title: 'W'.repeat(80), type: 'inspection', remainingDays: 0 },
    { title: 'Zulassungsbescheinigung', type: 'registration', remainingDays: -1 },
    { title: LONGEST_TITLE, type: 'insurance', remainingDays: -300 },
  ],
};

async function createDetails(
  services: Services,
  vehicleId: string,
  { title, type, remainingDays }: DocumentProfile,
): Promise<DocumentDetails> {
  const expiryDate = remainingDays === undefined ? null : addDays(getToday(services), remainingDays);
  const fields = { ...PAPERS[type].fields, 'Valid until': expiryDate ?? 'Change of owner' };
  const attachments = [await createPaperPhoto(services, { ...PAPERS[type], fields })];
  if (type === 'license') attachments.push(await createPaperPhoto(services, LICENSE_BACK));
  if (type === 'insurance') attachments.push(await createPolicyPdf(services));
  return { vehicleId, title, type, expiryDate, attachments };
}

export async function addDemoDocuments(
  services: Services,
  vehicleId: string,
  datasetName: DatasetName,
): Promise<void> {
  const documents = await Promise.all(
    DOCUMENT_PROFILES[datasetName].map((profile) => createDetails(services, vehicleId, profile)),
  );
  for (const details of documents) {
    await addDocument(services, details);
    await deleteDraftAttachments(services, details.attachments);
  }
}
