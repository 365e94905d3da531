import type { Vehicle } from '../../src/domain/vehicles/vehicle';
import type { VehicleFact } from '../../src/domain/vehicles/vehicleFacts';
import type { Services } from '../../src/services/services';
import { dismissVehicleSetup, saveVehicleFacts } from '../../src/services/vehicles/vehicleService';
import { LONGEST_TITLE } from './extremeProfiles';
import type { DatasetName } from './loadDataset';

const FACTS: Record<DatasetName, VehicleFact[]> = {
  typical: [
    { label: 'Engine oil', value: '0W-20 · 3.5 L' },
    { label: 'Tire pressure', value: '2.3 / 2.2 bar' },
  ],
  extreme: [
    { label: 'Policy number', value: 'EU-MOTOR-2027-000048213377-COMPREHENSIVE' },
    { label: 'Where the locking wheel nut key is kept', value: LONGEST_TITLE },
  ],
};

/** Dismisses the setup card of all `vehicles`, and gives the first one a "Good to know" list. */
export async function addVehicleDetails(
  services: Services,
  vehicles: Vehicle[],
  datasetName: DatasetName,
): Promise<void> {
  for (const { id } of vehicles) await dismissVehicleSetup(services, id);
  if (vehicles[0]) await saveVehicleFacts(services, vehicles[0].id, FACTS[datasetName]);
}
