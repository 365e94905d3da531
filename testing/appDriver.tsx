import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import initSqlJs from 'sql.js';
import type { FakeDevice } from '../dev/fakes/FakeDevice';
import { App } from '../src/App';
import type { Adapters } from '../src/platform/adapters';
import { deviceDatePicker } from '../src/platform/device/deviceDatePicker';
import { assertControlsAreLabelled } from './assertControlsAreLabelled';

type Name = string | RegExp;

// FlashList and the navigator defer work by a few frames.
const DEFERRED_WORK_DURATION_MS = 50;

// SQLite's WebAssembly module loads once, in real time, which a timeout on fake timers does not wait for.
beforeAll(() => initSqlJs());

afterEach(() => {
  jest.useRealTimers();
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the queries and renders that follow from it. Each resulting screen is checked for labels. */
export async function runInApp(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
  });
  await advanceTime(DEFERRED_WORK_DURATION_MS);
  assertControlsAreLabelled();
}

/** Timers are fake from here to the end of the test, so that none fires outside `act`. */
export async function launchApp(adapters: Adapters) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  // The iOS calendar is a view, which the test renderer can render. The Android dialog needs the fake.
  const datePicker = Platform.OS === 'ios' ? deviceDatePicker : adapters.datePicker;
  render(<App adapters={{ ...adapters, datePicker }} />);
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

/** Presses twice before the first press has any effect. */
export function pressButtonTwice(name: Name) {
  const button = screen.getByRole('button', { name });
  return runInApp(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** On iOS a tab is a button, which differs from other buttons by its selection state. */
export function getTab(name: string) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  const tab = screen
    .getAllByRole(role, { name })
    .find(({ props }) => props.accessibilityState.selected !== undefined);
  if (!tab) throw new Error(`No tab is named ${name}`);
  return tab;
}

export async function openTab(name: string) {
  const tab = await waitFor(() => getTab(name));
  await runInApp(() => void fireEvent.press(tab));
}

export function fillField(label: Name, text: string) {
  return runInApp(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Opens the select field or row `label`, and selects `optionName`. */
export async function selectOption(label: string, optionName: Name) {
  await pressButton(new RegExp(`^${label},`));
  await pressControl('radio', optionName);
}

/** Opens the date field `label`, and picks `date` in the Android dialog or the iOS sheet. */
export async function pickDate({ datePicker }: Pick<FakeDevice, 'datePicker'>, label: string, date: string) {
  datePicker.nextDate = date;
  await pressButton(new RegExp(`^${label},`));
  if (Platform.OS === 'ios') {
    await selectCalendarDate(date);
    await pressButton('Done');
  }
}

/** Emits the native event of a tap on `date` in the open iOS calendar. */
export function selectCalendarDate(date: string) {
  const nativeEvent = { timestamp: new Date(`${date}T12:00`).getTime() };
  return runInApp(() => fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent }));
}
