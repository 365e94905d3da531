import type { Expense } from '../../domain/expenses/expense';
import type { EnergyType } from '../../domain/fuel/energyType';
import { getEnergyLabel, getFuelTypeLabel } from '../../domain/fuel/fuelLabels';
import { listVehicleFuels, type FuelType } from '../../domain/fuel/fuelType';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useServices } from '../../hooks/useRuntime';

interface FuelLabels {
  formatFuelType: (fuelType: FuelType) => string;
  formatEnergyType: (energyType: EnergyType) => string;
  /** Returns the fuel of a fill, or null when it is the only fuel that `vehicle` uses. */
  findFuelName: (vehicle: Vehicle, expense: Pick<Expense, 'energyType'>) => string | null;
}

/** Names fuels in the wording of the phone's region, such as Gasoline in the US. */
export function useFuelLabels(): FuelLabels {
  const { region } = useServices();
  return {
    formatFuelType: (fuelType) => getFuelTypeLabel(fuelType, region),
    formatEnergyType: (energyType) => getEnergyLabel(energyType, region),
    findFuelName: (vehicle, { energyType }) =>
      energyType && listVehicleFuels(vehicle).some((fuel) => fuel !== energyType)
        ? getEnergyLabel(energyType, region)
        : null,
  };
}
