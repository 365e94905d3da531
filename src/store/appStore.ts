import { createStore, type StoreApi } from 'zustand/vanilla';
import { getSettings } from '../db/settings/settingsRepository';
import { getVehiclePhotoPaths, listVehicles } from '../db/vehicles/vehicleRepository';
import { toCalendarDate, type CalendarDate } from '../domain/common/calendarDate';
import type { Settings } from '../domain/settings/settings';
import type { Vehicle } from '../domain/vehicles/vehicle';
import { reuseUnchangedValues } from '../lib/structuralSharing';
import type { Services } from '../services/services';

/** The data that nearly every screen shows. */
export interface AppState {
  settings: Settings;
  /** Includes archived vehicles. */
  vehicles: Vehicle[];
  /** By vehicle id. */
  vehiclePhotoPaths: Record<string, string>;
  today: CalendarDate;
}

export type AppStore = StoreApi<AppState>;

function loadAppState({ clock, database }: Services): Promise<AppState> {
  return database.read(async (sql) => ({
    settings: await getSettings(sql),
    vehicles: await listVehicles(sql),
    vehiclePhotoPaths: await getVehiclePhotoPaths(sql),
    today: toCalendarDate(clock.getNow()),
  }));
}

export async function createAppStore(services: Services): Promise<AppStore> {
  const initialState = await loadAppState(services);
  return createStore(() => initialState);
}

/** Reloads the state. Unchanged objects keep their identity, so their subscribers do not render again. */
export async function reloadAppStore(store: AppStore, services: Services): Promise<void> {
  const nextState = await loadAppState(services);
  store.setState((previousState) => reuseUnchangedValues(previousState, nextState));
}
