import { screen } from '@testing-library/react-native';
import { fillField, launchApp, pressButton, pressControl } from '../../../../testing/appDriver';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../../testing/seeds';
import { decodeInForm, openVinDecoder } from '../../../../testing/vinDriver';

const ACCORD_VIN = '1HGCM82633A004352';
const ACCORD = { nickname: 'Daily', vin: ACCORD_VIN, make: 'Honda', model: 'Accord', year: 2003 };
const DUPLICATE_WARNING = 'Daily already has this VIN';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function applyFromDecoder(vehicle, vin, targetName) {
  await seedVehicle(services, vehicle);
  await launchApp(services);
  await openVinDecoder();
  await fillField('VIN', vin);
  await pressButton('Apply to vehicle');
  await pressButton(targetName);
}

describe('in a new vehicle', () => {
  beforeEach(async () => {
    await launchApp(services);
    await pressButton('Add vehicle');
  });

  it('keeps the typed model of a VIN whose check digit matches by chance', async () => {
    await fillField('Model', '208');

    await decodeInForm('VF3CCHMZ6GT123408');

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('208');
    expect(screen.queryByText('Check digit OK')).toBeNull();
  });

  it('fills 1998 for a Golf, with 2028 one tap away', async () => {
    await decodeInForm('WVWZZZ1JZWW123456');
    expect(screen.getByLabelText('Year')).toHaveDisplayValue('1998');

    await pressControl('radio', '2028');

    expect(screen.getByLabelText('Year')).toHaveDisplayValue('2028');
  });

  it('applies the owner’s choice for each conflict', async () => {
    await fillField('Model', 'Inspire');
    await fillField('Year', '2005');
    await decodeInForm(ACCORD_VIN);

    await pressControl('radio', 'Inspire, You entered');
    await pressButton('Use selected');

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Inspire');
    expect(screen.getByLabelText('Year')).toHaveDisplayValue('2003');
  });

  it('changes no detail when the owner declines the conflicts', async () => {
    await fillField('Make', 'Acura');
    await decodeInForm(ACCORD_VIN);

    await pressButton('Keep my details');

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Acura');
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('');
  });
});

describe('in a saved vehicle', () => {
  it('clears the model and year of the previous VIN', async () => {
    await applyFromDecoder(ACCORD, 'WBA3A51070F123456', /^Daily/);

    await pressButton('Save vehicle');

    expect(await readTable(services, 'vehicles')).toMatchObject([{ make: 'BMW', model: null, year: null }]);
  });

  it('keeps CNG as the fuel', async () => {
    await applyFromDecoder(
      { nickname: 'Daily', make: null, model: null, year: null, fuelType: 'cng' },
      '19XFB5F50CE000001',
      /^Daily/,
    );

    await pressButton('Save vehicle');

    expect(await readTable(services, 'vehicles')).toMatchObject([{ model: 'Civic', fuelType: 'cng' }]);
  });
});

describe('the duplicate VIN warning', () => {
  it('appears in the form of another vehicle', async () => {
    await applyFromDecoder(ACCORD, ACCORD_VIN, 'New vehicle');

    expect(screen.getByText(DUPLICATE_WARNING)).toBeOnTheScreen();
  });

  it('is absent from the form of the vehicle that has the VIN', async () => {
    await applyFromDecoder(ACCORD, ACCORD_VIN, /^Daily/);

    expect(screen.queryByText(DUPLICATE_WARNING)).toBeNull();
  });
});
