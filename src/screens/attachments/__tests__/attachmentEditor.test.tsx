import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton } from '../../../../testing/appDriver';
import { createDraftPhoto, seedDocument } from '../../../../testing/documentSeeds';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../../testing/seeds';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  const attachments = [
    await createDraftPhoto(services, Uint8Array.of(1)),
    await createDraftPhoto(services, Uint8Array.of(2)),
  ];
  await seedDocument(services, await seedVehicle(services), { attachments });
  await launchApp(services);
  await openTab('Documents');
  await pressButton('Policy');
  await pressButton('Edit document');
  await pressButton('Photo, 2 of 2');
});

async function readStoredBytes() {
  const { fileStore } = services;
  const rows = await readTable(services, 'attachments');
  return rows.map(({ filePath }) => [...fileStore.files.get(fileStore.getDocumentUri(filePath))]);
}

it.each([
  ['Move left', [[2], [1]]],
  // `FakePhotoEncoder` appends the angle.
  ['Rotate', [[1], [2, 90]]],
  ['Remove', [[1]]],
])('saves the result of %s', async (actionName, expectedBytes) => {
  await pressButton(actionName);
  await pressButton('Done');
  await pressButton('Save document');

  expect(await readStoredBytes()).toEqual(expectedBytes);
});

it('leaves only the unchanged stored files when the form is discarded', async () => {
  await pressButton('Rotate');
  await pressButton('Remove');
  await pressButton('Done');

  await pressButton('Close');
  await pressButton('Discard');

  expect([...services.fileStore.files.values()]).toEqual([Uint8Array.of(1), Uint8Array.of(2)]);
});

it('returns to the form when the last attachment is removed', async () => {
  await pressButton('Remove');
  await pressButton('Remove');

  expect(screen.getByText(/Photograph each side/)).toBeOnTheScreen();
});

it('reports a failed rotation', async () => {
  services.fileStore.setStorageFull(true);

  await pressButton('Rotate');

  expect(screen.getByText('The photo couldn’t be rotated.')).toBeOnTheScreen();
});
