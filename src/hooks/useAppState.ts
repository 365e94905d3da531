import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CalendarDate } from '../domain/common/calendarDate';
import type { Settings } from '../domain/settings/settings';
import { findActiveVehicle, isUnarchived, type Vehicle } from '../domain/vehicles/vehicle';
import type { AppState } from '../store/appStore';
import { useRuntime } from './useRuntime';

export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useRuntime().appStore, useShallow(selector));
}

export function useSettings(): Settings {
  return useAppState(({ settings }) => settings);
}

export function useToday(): CalendarDate {
  return useAppState(({ today }) => today);
}

export function useUnarchivedVehicles(): Vehicle[] {
  return useAppState(({ vehicles }) => vehicles.filter(isUnarchived));
}

export function useActiveVehicle(): Vehicle | null {
  return useAppState(({ vehicles, settings }) => findActiveVehicle(vehicles, settings.activeVehicleId));
}

/** Returns null after the vehicle was deleted. */
export function useVehicle(vehicleId: string): Vehicle | null {
  return useAppState(({ vehicles }) => vehicles.find(({ id }) => id === vehicleId) ?? null);
}
