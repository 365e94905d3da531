import { calculateEconomy, type Consumption } from '../../domain/fuel/fuelEconomy';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useSettings } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';

interface FormattedEconomy {
  /** `6.4` */
  value: string;
  /** `L/100 km` */
  unit: string;
  /** `6.4 L/100 km` */
  text: string;
}

/** Returns a function that formats the vehicle's consumption in the preferred economy unit. */
export function useEconomyFormatter(vehicle: Vehicle): (consumption: Consumption) => FormattedEconomy {
  const { economyUnit } = useSettings();
  const { formatNumber } = useFormatter();
  return function formatEconomy(consumption) {
    const economy = calculateEconomy(consumption, vehicle, economyUnit);
    const value = formatNumber(economy.value, 1);
    return { value, unit: economy.unitLabel, text: `${value} ${economy.unitLabel}` };
  };
}
