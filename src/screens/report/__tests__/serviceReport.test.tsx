import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, openTab, pressButton, pressControl } from '../../../../testing/appDriver';
import { createTestServices, seedRecord, seedVehicle } from '../../../../testing/seeds';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
  await seedRecord(services, vehicle);
});

async function openReport() {
  await launchApp(services);
  await openTab('Maintenance');
  await pressControl('radio', 'Service history');
  await pressButton('Report');
  await advanceTime(500);
}

it('shares the file that it previews after an option changed', async () => {
  await openReport();
  const [firstPreview] = services.pdfViewer.mountedPreviews;

  await pressControl('switch', 'Include prices');
  await pressButton('Share PDF');

  const [{ uri }] = services.fileSharer.sharedFiles;
  expect(uri).not.toBe(firstPreview.source.uri);
  expect(services.pdfViewer.mountedPreviews).toMatchObject([{ source: { uri } }]);
});

it('names text that the font cannot draw', async () => {
  await seedRecord(services, vehicle, { workshop: 'Автосервис' });

  await openReport();

  expect(screen.getByText(/can’t show “Автосервис”/)).toBeOnTheScreen();
});

it('creates the report on Retry after a failure', async () => {
  services.readFont = jest.fn(services.readFont).mockRejectedValueOnce(new Error('Injected failure'));
  await openReport();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
});
