import { screen } from '@testing-library/react-native';
import { toFakeJpeg } from '../../../../dev/fakes/FakePhotoEncoder';
import {
  fillField,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  restartApp,
} from '../../../../testing/appDriver';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../../testing/seeds';

const IMAGE_BYTES = Uint8Array.of(7, 7, 7);

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  services.imagePicker.nextImageBytes = IMAGE_BYTES;
  await seedVehicle(services);
  await launchApp(services);
  await pressButton('Quick add');
  await pressButton('Document');
});

afterEach(() => jest.restoreAllMocks());

async function fillForm() {
  await pressButton('Take photo');
  await pressControl('radio', 'Insurance');
}

async function restartDuringPick() {
  jest.spyOn(services.imagePicker, 'pickImage').mockReturnValue(new Promise(() => undefined));
  await pressButton('Take photo');
  services.imagePicker.pendingImageBytes = IMAGE_BYTES;
  await restartApp(services);
}

it('saves an insurance photo offline, shows it and creates its reminder', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network request failed'));

  await fillForm();
  await pickDate(services, 'Expiry date', '2027-01-20');
  await pressButton('Save document');

  expect(
    screen.getByRole('button', { name: /^Next reminder, Insurance, Due soon, 12 days left/ }),
  ).toBeOnTheScreen();
  await openTab('Documents');
  await pressButton('Insurance, Insurance, Expires in 12 days');
  const [{ uri }] = screen.getByLabelText('Photo of Insurance').props.source;
  expect([...services.fileStore.files]).toEqual([[uri, toFakeJpeg(IMAGE_BYTES)]]);
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('shows an error beside each missing value', async () => {
  await pressButton('Save document');

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Add a photo of the document.',
    'Choose a type.',
    'Enter a title.',
  ]);
});

it('offers the Settings link when the camera permission is denied', async () => {
  services.imagePicker.isCameraAllowed = false;

  await pressButton('Take photo');
  await pressButton('Open Settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(services.system.openSettingsCount).toBe(1);
});

it('keeps the earlier photo when the picker is cancelled', async () => {
  await fillForm();
  services.imagePicker.nextImageBytes = null;

  await pressButton('Choose photo');

  expect(screen.getByLabelText('Selected photo')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('names full storage as the cause, and saves the same input once there is space', async () => {
  await fillForm();
  services.fileStore.setStorageFull(true);
  await pressButton('Save document');
  expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);

  services.fileStore.setStorageFull(false);
  await pressButton('Save document');

  expect(await readTable(services, 'documents')).toMatchObject([{ title: 'Insurance' }]);
});

it('does not save the earlier photo while its replacement is being encoded', async () => {
  await fillForm();
  jest.spyOn(services.photoEncoder, 'encodeJpeg').mockReturnValue(new Promise(() => undefined));
  await pressButton('Take photo');

  await pressButton('Save document');

  expect(screen.getByText('Preparing the photo…')).toBeOnTheScreen();
  expect(await readTable(services, 'documents')).toEqual([]);
});

it('leaves no photo behind when the form is discarded', async () => {
  await pressButton('Take photo');
  await pressButton('Choose photo');

  await pressButton('Close');
  await pressButton('Discard');

  expect(services.fileStore.files.size).toBe(0);
});

it('continues with the input and the photo after a restart while the picker is open', async () => {
  await pressControl('radio', 'License');
  await fillField('Title', 'My license');
  await restartDuringPick();

  await pressButton('Save document');

  expect(await readTable(services, 'documents')).toMatchObject([{ title: 'My license', type: 'license' }]);
  expect([...services.fileStore.files.values()]).toEqual([toFakeJpeg(IMAGE_BYTES)]);
});

it('asks before a recovered form is closed', async () => {
  await restartDuringPick();

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
