import { updateSettings } from '../../src/db/settings/settingsRepository';
import type { Services } from '../../src/services/services';
import { addDemoImport } from './addDemoImport';
import { addDrivingHistory } from './addDrivingHistory';
import { addPluginHybrid } from './addPluginHybrid';
import { addVehicleDetails } from './addVehicleDetails';
import { addVehicleHistory } from './addVehicleHistory';
import { addDemoDocuments } from './demoDocuments';
import { addDemoRecurringExpenses } from './demoRecurringExpenses';
import { EXTREME_PROFILES } from './extremeProfiles';
import { TYPICAL_PROFILES } from './typicalProfiles';

export type DatasetName = 'typical' | 'extreme';

/** Adds the dataset's vehicles with two years of history that ends today. Existing records are kept. */
export async function loadDataset(services: Services, datasetName: DatasetName): Promise<void> {
  const vehicles = [];
  for (const profile of datasetName === 'typical' ? TYPICAL_PROFILES : EXTREME_PROFILES) {
    vehicles.push(await addVehicleHistory(services, profile));
  }

  await addPluginHybrid(services);
  await addVehicleDetails(services, vehicles, datasetName);

  const activeVehicleId = vehicles[0]?.id ?? null;
  if (activeVehicleId) await addDemoDocuments(services, activeVehicleId, datasetName);
  if (vehicles[0]) await addDemoRecurringExpenses(services, vehicles[0], datasetName);
  if (activeVehicleId) await addDemoImport(services, activeVehicleId);
  await addDrivingHistory(services, activeVehicleId, datasetName);
  await services.database.write((sql) =>
    updateSettings(sql, {
      activeVehicleId,
      hasCompletedOnboarding: true,
      distanceUnit: 'km',
      volumeUnit: 'liter',
      economyUnit: 'litersPer100Km',
      currency: 'EUR',
    }),
  );
}
