import type { UseFormReturn } from 'react-hook-form';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { getYear } from '../../domain/common/calendarDate';
import { convertDistance, DISTANCE_UNIT_LABELS, type DistanceUnit } from '../../domain/common/units';
import { VEHICLE_COLORS, type Vehicle } from '../../domain/vehicles/vehicle';
import {
  createVehicleSchema,
  type VehicleDetails,
  type VehicleFields,
} from '../../domain/vehicles/vehicleForm';
import { useSettings, useToday, useUnarchivedVehicles } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { addVehicle, editVehicle } from '../../services/vehicles/vehicleService';
import type { FormOutcome } from '../common/FormScreen';
import { useOdometerChecks } from '../odometer/useOdometerChecks';

interface VehicleForm {
  form: UseFormReturn<VehicleFields, unknown, VehicleDetails>;
  submitVehicle: (details: VehicleDetails) => Promise<FormOutcome>;
}

function useInitialFields(vehicle: Vehicle | undefined): VehicleFields {
  const settings = useSettings();
  const { formatNumberInput } = useFormatter();
  const usedColors = useUnarchivedVehicles().map(({ color }) => color);
  return {
    nickname: vehicle?.nickname ?? '',
    vin: vehicle?.vin ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: formatNumberInput(vehicle?.year),
    plate: vehicle?.plate ?? '',
    color: vehicle?.color ?? VEHICLE_COLORS.find((color) => !usedColors.includes(color)) ?? 'amber',
    bodyType: vehicle?.bodyType ?? 'sedan',
    fuelType: vehicle?.fuelType ?? 'petrol',
    odometer: formatNumberInput(vehicle?.odometer),
    odometerUnit: vehicle?.odometerUnit ?? settings.distanceUnit,
    currency: vehicle?.currency ?? settings.currency,
  };
}

export function useVehicleForm(vehicle: Vehicle | undefined): VehicleForm {
  const services = useServices();
  const { formatDistance, formatNumberInput } = useFormatter();
  const { requestChoice } = useDialogs();
  const { showSuccess } = useFeedback();
  const { checkCurrentReading } = useOdometerChecks();
  const form = useSchemaForm(createVehicleSchema(getYear(useToday())), useInitialFields(vehicle));

  /** Resolves to whether the distances are to be converted, or to null when cancelled. */
  async function chooseConversion(
    { odometer, odometerUnit }: Vehicle,
    unit: DistanceUnit,
  ): Promise<boolean | null> {
    if (unit === odometerUnit) return false;
    const effect =
      odometer === null
        ? 'Converting changes the distances of its reminders.'
        : `Converting turns ${formatDistance(odometer, odometerUnit)} into ${formatDistance(convertDistance(odometer, odometerUnit, unit), unit)}, and does the same for its history and reminders.`;
    return requestChoice({
      title: `Switch to ${DISTANCE_UNIT_LABELS[unit].toLowerCase()}?`,
      message: `${effect} Keep the numbers if only the unit was wrong.`,
      choices: [
        { label: 'Convert readings', value: true },
        { label: 'Keep the numbers', value: false, variant: 'secondary' },
      ],
    });
  }

  async function submitChanges(storedVehicle: Vehicle, details: VehicleDetails): Promise<FormOutcome> {
    const isOdometerEdited =
      formatNumberInput(details.odometer) !== formatNumberInput(storedVehicle.odometer);
    const odometer = isOdometerEdited ? details.odometer : null;
    const convertsDistances = await chooseConversion(
      { ...storedVehicle, odometer: odometer ?? storedVehicle.odometer },
      details.odometerUnit,
    );
    if (convertsDistances === null) return 'cancelled';
    const check = odometer === null ? {} : await checkCurrentReading(storedVehicle, odometer);
    if (!check) return 'cancelled';

    await editVehicle(services, storedVehicle.id, { ...details, odometer }, { convertsDistances, ...check });
    showSuccess('Vehicle saved');
    return 'done';
  }

  async function submitVehicle(details: VehicleDetails): Promise<FormOutcome> {
    if (vehicle) return submitChanges(vehicle, details);
    await addVehicle(services, details);
    showSuccess('Vehicle added');
    return 'done';
  }

  return { form, submitVehicle };
}
