import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { createTestServices, seedSettings, seedVehicle } from '../../../testing/seeds';
import { listVehicles } from '../../db/vehicles/vehicleRepository';
import { useQuery } from '../useQuery';
import { RuntimeContext } from '../useRuntime';

const Tab = createBottomTabNavigator();
const navigationRef = createNavigationContainerRef();

let services;
let vehiclesQuery;
let onStateChange;

function QueryScreen({ query }) {
  const state = useQuery(query);
  useEffect(() => onStateChange(state), [state]);
  return null;
}

function TestApp({ query }) {
  return (
    <RuntimeContext value={{ services }}>
      <NavigationContainer ref={navigationRef}>
        <Tab.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
          <Tab.Screen name="Query">{() => <QueryScreen query={query} />}</Tab.Screen>
          <Tab.Screen name="Other">{() => null}</Tab.Screen>
        </Tab.Navigator>
      </NavigationContainer>
    </RuntimeContext>
  );
}

async function runAndSettle(action = () => undefined) {
  await act(async () => action());
  await act(() => jest.runOnlyPendingTimersAsync());
}

async function renderQuery() {
  const view = render(<TestApp query={vehiclesQuery} />);
  await runAndSettle();
  return view;
}

function focusScreen(name) {
  return runAndSettle(() => navigationRef.navigate(name));
}

function getState() {
  return onStateChange.mock.lastCall[0];
}

beforeEach(async () => {
  services = await createTestServices();
  await seedVehicle(services);
  vehiclesQuery = jest.fn(listVehicles);
  onStateChange = jest.fn();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => {
  jest.useRealTimers();
});

it('reloads after a write', async () => {
  await renderQuery();

  await runAndSettle(() => seedVehicle(services));

  expect(getState().data).toHaveLength(2);
});

it('reloads for a new query function', async () => {
  const { rerender } = await renderQuery();

  await runAndSettle(() => rerender(<TestApp query={async () => 'other data'} />));

  expect(getState().data).toBe('other data');
});

it('runs no query for a write while the screen has no focus', async () => {
  await renderQuery();
  await focusScreen('Other');

  await runAndSettle(() => seedVehicle(services));

  expect(vehiclesQuery).toHaveBeenCalledTimes(1);
});

it('runs no query on focus when nothing was written', async () => {
  await renderQuery();
  await focusScreen('Other');

  await focusScreen('Query');

  expect(vehiclesQuery).toHaveBeenCalledTimes(1);
});

it('reloads on focus after a write', async () => {
  await renderQuery();
  await focusScreen('Other');
  await runAndSettle(() => seedVehicle(services));

  await focusScreen('Query');

  expect(getState().data).toHaveLength(2);
});

it('retries a failed query on focus', async () => {
  services.sqlFaults.failReads();
  await renderQuery();
  await focusScreen('Other');
  services.sqlFaults.clearFault();

  await focusScreen('Query');

  expect(onStateChange.mock.calls.map(([{ status }]) => status)).toEqual(['loading', 'failed', 'loaded']);
});

it('keeps the identity of its state after an unrelated write', async () => {
  await renderQuery();
  const previousState = getState();

  await runAndSettle(() => seedSettings(services, { theme: 'light' }));

  expect(getState()).toBe(previousState);
});

it('keeps the identity of an unchanged row after another row is added', async () => {
  await renderQuery();
  const [previousRow] = getState().data;

  await runAndSettle(() => seedVehicle(services));

  expect(getState().data).toContain(previousRow);
});
