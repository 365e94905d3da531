import { updateSettings } from '../../db/settings/settingsRepository';
import { updateVehicle } from '../../db/vehicles/vehicleRepository';
import type { CurrencyCode } from '../../domain/common/money';
import type { Settings } from '../../domain/settings/settings';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { Services } from '../services';

export function saveSettings({ database }: Services, changes: Partial<Settings>): Promise<void> {
  return database.write((sql) => updateSettings(sql, changes));
}

/** Also makes `currency` that of `vehicles`, for their new expenses. Stored expenses keep their currency. */
export function saveDefaultCurrency(
  { database }: Services,
  currency: CurrencyCode,
  vehicles: Vehicle[],
): Promise<void> {
  return database.write(async (sql) => {
    await updateSettings(sql, { currency });
    for (const { id } of vehicles) await updateVehicle(sql, id, { currency });
  });
}
