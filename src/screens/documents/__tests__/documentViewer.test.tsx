import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  runInApp,
} from '../../../../testing/appDriver';
import { createDraftPhoto, seedDocument, SEEDED_PHOTO_BYTES } from '../../../../testing/documentSeeds';
import { createTestServices, seedVehicle, type TestServices } from '../../../../testing/seeds';
import type { DocumentWithAttachments } from '../../../domain/documents/document';
import { editDocument } from '../../../services/documents/documentService';
import { deleteVehicle } from '../../../services/vehicles/vehicleService';

let services: TestServices;
let document: DocumentWithAttachments;

beforeEach(async () => {
  services = await createTestServices();
  document = await seedDocument(services, await seedVehicle(services));
});

async function openViewer() {
  await launchApp(services);
  await openTab('Documents');
  await pressButton('Policy');
}

it('counts and lists only the documents of the active vehicle, the newest first', async () => {
  const activeVehicle = await seedVehicle(services);
  await seedDocument(services, activeVehicle, { title: 'Green card', expiryDate: null });
  await seedDocument(services, activeVehicle, { title: 'Cover note', expiryDate: '2027-01-20' });
  await launchApp(services);

  await pressButton('2 documents, 1 expires soon');

  expect(screen.getAllByLabelText(/, Insurance, /).map((card) => card.props.accessibilityLabel)).toEqual([
    'Cover note, Insurance, Expires in 12 days',
    'Green card, Insurance, No expiry',
  ]);
});

it('opens the photo after an app update has moved the sandbox', async () => {
  const [{ filePath }] = document.attachments;
  const movedUri = `file:///updated/${filePath}`;
  await services.fileStore.moveFile(services.fileStore.getDocumentUri(filePath), movedUri);
  jest.spyOn(services.fileStore, 'getDocumentUri').mockImplementation((path) => `file:///updated/${path}`);

  await openViewer();

  expect(screen.getByLabelText('Photo of Policy')).toHaveProp('source', [{ uri: movedUri }]);
});

it('keeps the photo out of the image disk cache', async () => {
  await openViewer();

  expect(screen.getByLabelText('Photo of Policy')).toHaveProp('cachePolicy', 'memory');
});

it('shares the photo', async () => {
  await openViewer();

  await pressButton('Share');

  expect(services.fileSharer.sharedFiles).toMatchObject([{ bytes: SEEDED_PHOTO_BYTES }]);
});

describe('a PDF after a photo', () => {
  beforeEach(async () => {
    const pdf = { ...(await createDraftPhoto(services)), mediaType: 'pdf', pageCount: 3 } as const;
    await editDocument(services, document.id, { attachments: [...document.attachments, pdf] });
    await openViewer();
    await pressControl('tab', 'PDF, 2 of 2');
  });

  it('shows the number of the page that is on screen', async () => {
    await runInApp(() => services.pdfViewer.mountedDocuments[0].onPageChange(2));

    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });

  it('is shared as a PDF', async () => {
    await pressButton('Share');

    expect(services.fileSharer.sharedFiles).toMatchObject([
      { uri: expect.stringMatching(/\/Policy\.pdf$/), mimeType: 'application/pdf' },
    ]);
  });
});

describe('Show', () => {
  beforeEach(async () => {
    await openViewer();
    await pressButton('Show');
  });

  it('offers only zooming and closing', () => {
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Dismiss',
      'Zoom in',
      'Stop showing',
    ]);
  });

  it('keeps the screen awake until it is closed', async () => {
    expect(services.display.isKeptAwake).toBe(true);

    await pressButton('Stop showing');

    expect(services.display.isKeptAwake).toBe(false);
  });
});

it.each([
  ['another vehicle is active', () => seedVehicle(services)],
  ['the last vehicle was deleted', () => deleteVehicle(services, document.vehicleId)],
])('lists a document for all vehicles when %s', async (_description, arrange) => {
  await editDocument(services, document.id, { vehicleId: null });
  await arrange();
  await launchApp(services);

  await openTab('Documents');

  expect(screen.getByLabelText(/^Policy, Insurance, All vehicles/)).toBeOnTheScreen();
});

it('shows an edit in the grid', async () => {
  await openViewer();

  await pressButton('Edit document');
  await fillField('Title', 'Green card');
  await pressButton('Clear expiry date');
  await pressButton('Save document');
  await pressButton('Back');

  expect(screen.getByLabelText('Green card, Insurance, No expiry')).toBeOnTheScreen();
});

it('deletes the document after a confirmation that names what is removed', async () => {
  await openViewer();

  await pressButton('Delete');
  expect(screen.getByText(/its page and its expiry reminder/)).toBeOnTheScreen();
  await pressButton('Delete document');

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});

it('keeps the document open when its deletion fails', async () => {
  await openViewer();
  services.sqlFaults.failWrites();

  await pressButton('Delete');
  await pressButton('Delete document');

  expect(screen.getByText(/Nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of Policy')).toBeOnTheScreen();
});

it('offers to take a missing photo again', async () => {
  services.fileStore.files.clear();
  await openViewer();

  await pressButton('Take it again');
  await pressButton('Take photo');
  await pressButton('Save document');

  expect(screen.getByLabelText('Photo of Policy')).toBeOnTheScreen();
});

it('treats a photo that cannot be decoded as missing', async () => {
  await openViewer();

  await runInApp(() =>
    fireEvent(screen.getByLabelText('Photo of Policy'), 'error', {
      nativeEvent: { error: 'Decoding failed' },
    }),
  );

  expect(screen.getByRole('button', { name: 'Take it again' })).toBeOnTheScreen();
});
