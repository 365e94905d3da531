import type { Adapters } from '../src/platform/adapters';
import { launchApp, pressButton } from './appDriver';

/** Launches the app and opens the active vehicle's page. */
export async function openVehiclePage(adapters: Adapters) {
  await launchApp(adapters);
  await pressButton('Vehicle details');
}

export async function selectVehicleOption(name: string) {
  await pressButton('Vehicle options');
  await pressButton(name);
}
