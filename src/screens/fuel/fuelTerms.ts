import { ENERGY_DEFINITIONS, type EnergyType, type StoredUnit } from '../../domain/fuel/energyType';
import type { MissingFuelData } from '../../domain/fuel/fuelReport';

interface FuelTerms {
  quantityLabel: string;
  addFillLabel: string;
  fillNoun: string;
  intervalNoun: string;
  fullFillTitle: string;
  fullFillQuestion: string;
  costTitle: string;
  incompleteFillPrompt: string;
  advice: Record<MissingFuelData, string>;
}

function createTankTerms(quantityLabel: string): FuelTerms {
  const details = `${quantityLabel.toLowerCase()} and odometer`;
  return {
    quantityLabel,
    addFillLabel: 'Add fuel',
    fillNoun: 'fill-up',
    intervalNoun: 'tank',
    fullFillTitle: 'Full tank',
    fullFillQuestion: 'Was the tank full?',
    costTitle: 'Fuel cost',
    incompleteFillPrompt: `Add ${details}`,
    advice: {
      needsFirstFullTank: `Log two full tanks, each with its ${details}, to see your economy.`,
      needsSecondFullTank: `One more full tank, with its ${details}, gives you your economy.`,
    },
  };
}

const TERMS_BY_STORED_UNIT: Record<StoredUnit, FuelTerms> = {
  liters: createTankTerms('Volume'),
  kilograms: createTankTerms('Weight'),
  kilowattHours: {
    quantityLabel: 'Energy',
    addFillLabel: 'Add charge',
    fillNoun: 'charge',
    intervalNoun: 'charge',
    fullFillTitle: 'Charged to my usual limit',
    fullFillQuestion: 'Did it reach your usual limit?',
    costTitle: 'Energy cost',
    incompleteFillPrompt: 'Add energy and odometer',
    advice: {
      needsFirstFullTank: 'Log five charges, each with its kWh and odometer, to see your economy.',
      needsSecondFullTank:
        'One more charge to your usual limit, with its kWh and odometer, gives you your economy.',
    },
  },
};

/** Returns the wording for filling a tank, or for charging a battery. */
export function getFuelTerms(energyType: EnergyType): FuelTerms {
  return TERMS_BY_STORED_UNIT[ENERGY_DEFINITIONS[energyType].storedUnit];
}
