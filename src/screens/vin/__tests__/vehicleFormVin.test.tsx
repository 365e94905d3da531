import { screen } from '@testing-library/react-native';
import { SAMPLE_LABELS } from '../../../../dev/fakes/FakeTextRecognizer';
import { fillField, launchApp, pressButton, restartApp } from '../../../../testing/appDriver';
import { createTestServices, readTable, type TestServices } from '../../../../testing/seeds';
import { decodeInForm } from '../../../../testing/vinDriver';

const ACCORD_VIN = '1HGCM82633A004352';
const VIN_WITHOUT_MODEL = 'WBAUD910X0P000001';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await launchApp(services);
  await pressButton('Add vehicle');
});

async function scanLabel(text: string | null) {
  services.textRecognizer.setText(text);
  await pressButton('Scan VIN');
  await pressButton('Take photo');
}

describe('Decode', () => {
  it('shows the result for a valid VIN', async () => {
    await decodeInForm(ACCORD_VIN);

    for (const text of ['Valid VIN', 'Check digit OK', /North America/, /2003/, 'Honda Accord']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('names the invalid character and applies nothing', async () => {
    await decodeInForm('1HGCM82633AO04352');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Invalid character: “O”/);
    for (const label of ['Make', 'Model', 'Year'])
      expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  });

  it('removes the error once the VIN is corrected', async () => {
    await decodeInForm('1HGCM82633AO04352');

    await fillField('VIN', ACCORD_VIN);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('fills the fields that are saved, even when the check digit does not match', async () => {
    await fillField('Nickname', 'Family');
    await decodeInForm('5yj3e1ea0 kf123456');
    expect(screen.getByText('Check digit doesn’t match')).toBeOnTheScreen();

    await pressButton('Save vehicle');

    expect(await readTable(services, 'vehicles')).toMatchObject([
      { vin: '5YJ3E1EA0KF123456', make: 'Tesla', model: 'Model 3', year: 2019, fuelType: 'electric' },
    ]);
  });

  it('keeps a typed value that the VIN does not encode', async () => {
    await fillField('Model', '118d');

    await decodeInForm(VIN_WITHOUT_MODEL);

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('118d');
  });

  it('clears a value that came from the previous VIN', async () => {
    await decodeInForm(ACCORD_VIN);

    await decodeInForm(VIN_WITHOUT_MODEL);

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('');
  });

  it('hides the result when the VIN is edited', async () => {
    await decodeInForm(ACCORD_VIN);

    await fillField('VIN', '1HG');

    expect(screen.queryByText('Valid VIN')).toBeNull();
  });

  it('receives a VIN from the Decode VIN screen without losing other input', async () => {
    await fillField('Nickname', 'Daily');
    await decodeInForm(VIN_WITHOUT_MODEL);
    await pressButton(/^Details/);

    await fillField('VIN', ACCORD_VIN);
    await pressButton('Apply to vehicle');

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Accord');
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Daily');
  });
});

describe('Scan VIN', () => {
  it('discloses the usage statistics before a photo is taken', async () => {
    await pressButton('Scan VIN');

    expect(screen.getByText(/photo stays on this phone.*Google.*usage statistics/)).toBeOnTheScreen();
  });

  it('applies the repaired candidate that the owner picks', async () => {
    await scanLabel(SAMPLE_LABELS.blurred);

    await pressButton(`${ACCORD_VIN}, 2003 Honda Accord, Check digit OK, Corrected at position 12 and 16`);

    expect(screen.getByLabelText('VIN')).toHaveDisplayValue(ACCORD_VIN);
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Honda');
  });

  it('shows no check digit badge for a label whose VIN needs none', async () => {
    await scanLabel('VIN VF3CUHMZ6FY168849');

    expect(screen.getByText('VF3CUHMZ6FY168849')).toBeOnTheScreen();
    expect(screen.queryByText('Check digit OK')).toBeNull();
  });

  it.each([
    ['succeeds', SAMPLE_LABELS.clear],
    ['fails', null],
  ])('deletes the photo when recognition %s', async (_, text) => {
    const recognizeLines = jest.spyOn(services.textRecognizer, 'recognizeLines');

    await scanLabel(text);

    expect(recognizeLines).toHaveBeenCalledTimes(1);
    expect(services.fileStore.files.size).toBe(0);
  });

  it.each([
    ['No VIN found', SAMPLE_LABELS.withoutVin, true],
    ['Couldn’t read the photo', null, true],
    ['Camera access is off', SAMPLE_LABELS.clear, false],
  ])('offers manual entry after %p', async (title, text, isCameraAllowed) => {
    services.imagePicker.isCameraAllowed = isCameraAllowed;
    await scanLabel(text);
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressButton('Enter manually');

    expect(screen.getByLabelText('VIN')).toBeOnTheScreen();
  });

  it('opens the system settings when the camera is denied', async () => {
    services.imagePicker.isCameraAllowed = false;
    await scanLabel(SAMPLE_LABELS.clear);

    await pressButton('Open Settings');

    expect(services.system.openSettingsCount).toBe(1);
  });

  it('keeps the candidates when another photo is cancelled', async () => {
    await scanLabel(SAMPLE_LABELS.clear);
    services.imagePicker.nextImageBytes = null;

    await pressButton('Choose photo');

    expect(screen.getByText(ACCORD_VIN)).toBeOnTheScreen();
  });
});

it('reopens the form with its input after a restart while the picker is open', async () => {
  jest.spyOn(services.imagePicker, 'pickImage').mockReturnValue(new Promise(() => undefined));
  await fillField('Nickname', 'Daily');
  await pressButton('Scan VIN');
  await pressButton('Take photo');

  await restartApp(services);

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Daily');
});
