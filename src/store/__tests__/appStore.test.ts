import { createTestServices, seedSettings, seedVehicle } from '../../../testing/seeds';
import { createAppStore, reloadAppStore } from '../appStore';

let services;
let store;

beforeEach(async () => {
  services = await createTestServices();
  await seedVehicle(services);
  store = await createAppStore(services);
});

it('notifies no subscriber when a reload finds no change', async () => {
  const listener = jest.fn();
  store.subscribe(listener);

  await reloadAppStore(store, services);

  expect(listener).not.toHaveBeenCalled();
});

it('keeps the identity of the vehicles when a setting changes', async () => {
  const { vehicles } = store.getState();
  await seedSettings(services, { theme: 'light' });

  await reloadAppStore(store, services);

  expect(store.getState().settings.theme).toBe('light');
  expect(store.getState().vehicles).toBe(vehicles);
});
