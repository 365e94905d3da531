import { getStoredUnit } from '../../domain/fuel/fuelUnit';
import type { Vehicle } from '../../domain/vehicles/vehicle';

const LIQUID_FUEL_TERMS = {
  intervalNoun: 'tank',
  fullFillTitle: 'Full tank',
  missedFillTitle: 'I missed logging a fill-up',
  costTitle: 'Fuel cost',
  incompleteFillPrompt: 'Add volume and odometer',
  advice: {
    needsFirstFullTank: 'Log two full tanks, each with its volume and odometer, to see your economy.',
    needsSecondFullTank: 'One more full tank, with its volume and odometer, gives you your economy.',
  },
};

const ELECTRIC_TERMS: typeof LIQUID_FUEL_TERMS = {
  intervalNoun: 'charge',
  fullFillTitle: 'Charged to my usual limit',
  missedFillTitle: 'I missed logging a charge',
  costTitle: 'Energy cost',
  incompleteFillPrompt: 'Add energy and odometer',
  advice: {
    needsFirstFullTank:
      'Log two charges to your usual limit, each with its kWh and odometer, to see your economy.',
    needsSecondFullTank:
      'One more charge to your usual limit, with its kWh and odometer, gives you your economy.',
  },
};

const CNG_TERMS: typeof LIQUID_FUEL_TERMS = {
  ...LIQUID_FUEL_TERMS,
  incompleteFillPrompt: 'Add weight and odometer',
  advice: {
    needsFirstFullTank: 'Log two full tanks, each with its weight and odometer, to see your economy.',
    needsSecondFullTank: 'One more full tank, with its weight and odometer, gives you your economy.',
  },
};

const TERMS_BY_STORED_UNIT = {
  liters: LIQUID_FUEL_TERMS,
  kilowattHours: ELECTRIC_TERMS,
  kilograms: CNG_TERMS,
};

/** Returns the wording for filling a tank, or for charging an electric vehicle. */
export function getFuelTerms(vehicle: Vehicle): typeof LIQUID_FUEL_TERMS {
  return TERMS_BY_STORED_UNIT[getStoredUnit(vehicle)];
}
