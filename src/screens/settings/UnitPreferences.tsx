import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { createOptions } from '../../components/option';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { SelectRow } from '../../components/SelectRow';
import type { CurrencyCode } from '../../domain/common/money';
import { formatCount, formatList } from '../../domain/common/text';
import {
  DISTANCE_UNIT_LABELS,
  DISTANCE_UNITS,
  ECONOMY_UNIT_LABELS,
  ECONOMY_UNITS,
  VOLUME_UNIT_LABELS,
  VOLUME_UNITS,
  type DistanceUnit,
} from '../../domain/common/units';
import { isUnarchived } from '../../domain/vehicles/vehicle';
import { useAppState, useSettings } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { saveDefaultCurrency } from '../../services/settings/settingsService';
import { convertAllVehicles } from '../../services/vehicles/vehicleService';
import { useCurrencyOptions } from '../common/useCurrencyOptions';

export function UnitPreferences(): ReactNode {
  const services = useServices();
  const settings = useSettings();
  const vehicles = useAppState((state) => state.vehicles);
  const currencyOptions = useCurrencyOptions();
  const saveSettings = useSaveSettings();
  const { requestChoice } = useDialogs();
  const { runAction } = useFeedback();

  async function changeDistanceUnit(distanceUnit: DistanceUnit): Promise<void> {
    const otherUnitCount = vehicles.filter(({ odometerUnit }) => odometerUnit !== distanceUnit).length;
    if (otherUnitCount === 0) return saveSettings({ distanceUnit });

    const scope = await requestChoice({
      title: `Use ${DISTANCE_UNIT_LABELS[distanceUnit].toLowerCase()}?`,
      message: `You have ${formatCount(otherUnitCount, 'vehicle')} in the other unit. Converting also converts readings and reminders.`,
      choices: [
        { label: 'Convert my vehicles', value: 'allVehicles' },
        { label: 'New vehicles only', value: 'newVehicles', variant: 'secondary' },
      ],
    });
    if (scope === 'allVehicles') await runAction(() => convertAllVehicles(services, distanceUnit));
    if (scope === 'newVehicles') await saveSettings({ distanceUnit });
  }

  async function changeCurrency(currency: CurrencyCode): Promise<void> {
    const otherVehicles = vehicles.filter(
      (vehicle) => isUnarchived(vehicle) && vehicle.currency !== currency,
    );
    if (otherVehicles.length === 0) return saveSettings({ currency });

    const names = formatList(otherVehicles.map(({ nickname }) => nickname));
    const scope = await requestChoice({
      title: `Use ${currency} for new expenses?`,
      message: `New expenses for ${names} can start in ${currency} too. Those already saved keep their currency.`,
      choices: [
        {
          label: `Use for ${otherVehicles.length === 1 ? 'this vehicle' : 'these vehicles'}`,
          value: 'allVehicles',
        },
        { label: 'New vehicles only', value: 'newVehicles', variant: 'secondary' },
      ],
    });
    if (scope === 'allVehicles')
      await runAction(() => saveDefaultCurrency(services, currency, otherVehicles));
    if (scope === 'newVehicles') await saveSettings({ currency });
  }

  return (
    <ListGroup>
      <SelectRow
        label="Distance"
        icon="road"
        color="info"
        options={createOptions(DISTANCE_UNITS, DISTANCE_UNIT_LABELS)}
        value={settings.distanceUnit}
        onChange={changeDistanceUnit}
      />
      <SelectRow
        label="Volume"
        icon="gas-pump"
        color="fuel"
        options={createOptions(VOLUME_UNITS, VOLUME_UNIT_LABELS)}
        value={settings.volumeUnit}
        onChange={(volumeUnit) => saveSettings({ volumeUnit })}
      />
      <SelectRow
        label="Fuel economy"
        icon="leaf"
        color="success"
        options={createOptions(ECONOMY_UNITS, ECONOMY_UNIT_LABELS)}
        value={settings.economyUnit}
        onChange={(economyUnit) => saveSettings({ economyUnit })}
      />
      <SelectRow
        label="Default currency"
        icon="coins"
        color="parking"
        options={currencyOptions}
        value={settings.currency}
        onChange={changeCurrency}
      />
    </ListGroup>
  );
}
