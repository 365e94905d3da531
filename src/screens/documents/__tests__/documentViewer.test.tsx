import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, launchApp, openTab, pressButton, runInApp } from '../../../../testing/appDriver';
import { seedDocument, SEEDED_PHOTO_BYTES } from '../../../../testing/documentSeeds';
import { createTestServices, seedVehicle, type TestServices } from '../../../../testing/seeds';
import type { VehicleDocument } from '../../../domain/documents/document';

let services: TestServices;
let document: VehicleDocument;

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
  const movedUri = `file:///updated/${document.filePath}`;
  await services.fileStore.moveFile(services.fileStore.getDocumentUri(document.filePath), movedUri);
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
  expect(screen.getByText(/its photo and its expiry reminder/)).toBeOnTheScreen();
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
