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
  runInApp,
} from '../../../../testing/appDriver';
import { createPdf } from '../../../../testing/pdfFiles';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../../testing/seeds';

const IMAGE_BYTES = Uint8Array.of(7, 7, 7);

let services: TestServices;
let pdfBytes: Uint8Array;

beforeAll(async () => {
  pdfBytes = await createPdf(2);
});

beforeEach(async () => {
  services = await createTestServices();
  services.imagePicker.nextImageBytes = IMAGE_BYTES;
  services.notificationScheduler.setPermission('granted');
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

async function saveInsurance() {
  await fillForm();
  await pickDate(services, 'Expiry date', '2027-01-20');
  await pressButton('Save document');
}

it('shows the saved photo', async () => {
  await saveInsurance();

  await openTab('Documents');
  await pressButton('Insurance, Insurance, Expires in 12 days');

  const [{ uri }] = screen.getByLabelText('Photo of Insurance').props.source;
  expect([...services.fileStore.files]).toEqual([[uri, toFakeJpeg(IMAGE_BYTES)]]);
});

it('creates a reminder for the expiry date', async () => {
  await saveInsurance();

  expect(await readTable(services, 'reminders')).toMatchObject([
    { title: 'Insurance', dueDate: '2027-01-20' },
  ]);
});

it('saves without a network request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network request failed'));

  await saveInsurance();

  expect(screen.getByText('Document saved')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('saves two sides and a PDF as one document', async () => {
  services.documentPicker.nextFile = { name: 'policy.pdf', bytes: pdfBytes };
  await fillForm();

  await pressButton('Choose photo');
  await pressButton('Choose file');
  await pressButton('Save document');

  await openTab('Documents');
  expect(screen.getByLabelText('Insurance, Insurance, No expiry, 4 pages')).toBeOnTheScreen();
});

it('names the cause when it refuses a PDF', async () => {
  services.documentPicker.nextFile = { name: 'policy.pdf', bytes: pdfBytes.slice(0, 200) };

  await pressButton('Choose file');

  expect(screen.getByRole('alert')).toHaveTextContent(/That PDF is damaged/);
});

it('saves a new license for all vehicles', async () => {
  await pressButton('Take photo');
  await pressControl('radio', 'License');

  await pressButton('Save document');

  expect(await readTable(services, 'documents')).toMatchObject([{ vehicleId: null }]);
});

it('promises notifications for an expiry date while they are on', () => {
  expect(screen.getByText('Notifies you 30 and 7 days before, and on the day.')).toBeOnTheScreen();
});

it('says that notifications are off instead of promising them when they are denied', async () => {
  services.notificationScheduler.setPermission('denied');
  await runInApp(() => services.system.emitForeground());

  await pickDate(services, 'Expiry date', '2027-01-20');

  expect(screen.getByText('Notifications off')).toBeOnTheScreen();
  expect(screen.queryByText(/Notifies you/)).toBeNull();
});

it('shows an error beside each missing value', async () => {
  await pressButton('Save document');

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Add a photo or a PDF of the document.',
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

  expect(screen.getByLabelText('Photo, 1 of 1')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('after a save with full storage', () => {
  beforeEach(async () => {
    await fillForm();
    services.fileStore.setStorageFull(true);
    await pressButton('Save document');
  });

  it('names the cause', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
  });

  it('saves the same input once there is space', async () => {
    services.fileStore.setStorageFull(false);

    await pressButton('Save document');

    expect(await readTable(services, 'documents')).toMatchObject([{ title: 'Insurance' }]);
  });
});

describe('while a photo is being encoded', () => {
  let resumeEncoding: () => void;

  beforeEach(async () => {
    const { photoEncoder } = services;
    jest.spyOn(photoEncoder, 'encodeJpeg').mockImplementationOnce(async (uri) => {
      await new Promise<void>((resolve) => (resumeEncoding = resolve));
      return photoEncoder.encodeJpeg(uri);
    });
    await pressButton('Take photo');
  });

  it('cannot be saved', () => {
    expect(screen.queryByRole('button', { name: 'Save document' })).toBeNull();
  });

  it('discards the photo after Cancel', async () => {
    await pressButton('Cancel');

    await runInApp(resumeEncoding);

    expect(screen.getByText(/Photograph each side/)).toBeOnTheScreen();
    expect(services.fileStore.files.size).toBe(0);
  });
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
