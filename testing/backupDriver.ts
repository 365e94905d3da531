import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressButton } from './appDriver';
import { buildArchive } from './archives';

export async function openSettings(services) {
  await launchApp(services);
  await pressButton('Settings');
  return services;
}

export function pickArchive({ documentPicker }, bytes = buildArchive()) {
  documentPicker.nextFile = { name: 'dashkeep.zip', bytes };
  return pressButton('Restore from an export');
}

/** Advances no timer, so the task that the button starts stops where it first yields to the event loop. */
export function startTaskWithoutTimers(buttonName: string) {
  return act(async () => void fireEvent.press(screen.getByRole('button', { name: buttonName })));
}

export function expectActiveVehicle(nickname: string) {
  expect(screen.getByRole('button', { name: `Switch vehicle, ${nickname}` })).toBeOnTheScreen();
}
