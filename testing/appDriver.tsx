import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { FakeDevice } from '../dev/fakes/FakeDevice';
import { App } from '../src/App';
import type { Adapters } from '../src/platform/adapters';

type Name = string | RegExp;

/** Runs `action`, then the queries and renders that follow from it. */
export async function runInApp(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
  });
  // The fakes resolve in microtasks; FlashList and the navigator also defer work by one timer.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

export async function launchApp(adapters: Adapters) {
  render(<App adapters={adapters} />);
  await runInApp();
}

export async function restartApp(adapters: Adapters) {
  screen.unmount();
  await launchApp(adapters);
}

/** `name` matches the control's whole label or one of its texts. */
export async function pressControl(role: string, name: Name) {
  const control = screen.queryByRole(role, { name }) ?? (await screen.findByRole(role, { name }));
  await runInApp(() => void fireEvent.press(control));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export function fillField(label: Name, text: string) {
  return runInApp(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Opens the select field or row `label`, and selects `optionName`. */
export async function selectOption(label: string, optionName: Name) {
  await pressButton(new RegExp(`^${label},`));
  await pressControl('radio', optionName);
}

export function pickDate({ datePicker }: Pick<FakeDevice, 'datePicker'>, label: string, date: string) {
  datePicker.nextDate = date;
  return pressButton(new RegExp(`^${label},`));
}
