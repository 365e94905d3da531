import { fillField, pressButton } from './appDriver';

/** Opens the Decode VIN screen from the Dashboard of a vehicle named Daily. */
export async function openVinDecoder() {
  await pressButton('Switch vehicle, Daily');
  await pressButton('Manage vehicles');
  await pressButton('Decode a VIN');
}

export async function decodeInForm(vin: string) {
  await fillField('VIN', vin);
  await pressButton('Decode');
}
