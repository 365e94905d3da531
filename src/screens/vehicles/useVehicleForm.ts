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
    fuelType: vehicle?.fuelType ?? 'petrol',
    odometer: formatNumberInput(vehicle?.odometer),
    odometerUnit: vehicle?.odometerUnit ?? settings.distanceUnit,
    currency: vehicle?.currency ?? settings.currency,
  };
}

function convertOdometer({ odometer, odometerUnit }: Vehicle, targetUnit: DistanceUnit): number {
  return Math.round(convertDistance(odometer, odometerUnit, targetUnit));
}

export function useVehicleForm(
  vehicle: Vehicle | undefined,
  recoveredFields: VehicleFields | undefined,
): VehicleForm {
  const services = useServices();
  const { formatDistance } = useFormatter();
  const { requestChoice } = useDialogs();
  const { showSuccess } = useFeedback();
  const { confirmManualReading } = useOdometerChecks();
  const form = useSchemaForm(
    createVehicleSchema(getYear(useToday())),
    useInitialFields(vehicle),
    recoveredFields,
  );

  /** Resolves to whether the stored distances are to be converted, or to null when cancelled. */
  async function chooseConversion(storedVehicle: Vehicle, unit: DistanceUnit): Promise<boolean | null> {
    if (unit === storedVehicle.odometerUnit) return false;
    const currentText = formatDistance(storedVehicle.odometer, storedVehicle.odometerUnit);
    const convertedText = formatDistance(convertOdometer(storedVehicle, unit), unit);
    return requestChoice({
      title: `Switch to ${DISTANCE_UNIT_LABELS[unit].toLowerCase()}?`,
      message: `Converting turns ${currentText} into ${convertedText}, and does the same for its history and reminders. Keep the numbers if only the unit was wrong.`,
      choices: [
        { label: 'Convert readings', value: true },
        { label: 'Keep the numbers', value: false, variant: 'secondary' },
      ],
    });
  }

  async function submitChanges(storedVehicle: Vehicle, details: VehicleDetails): Promise<FormOutcome> {
    const { odometerUnit } = details;
    const convertsDistances = await chooseConversion(storedVehicle, odometerUnit);
    if (convertsDistances === null) return 'cancelled';

    const currentOdometer = convertsDistances
      ? convertOdometer(storedVehicle, odometerUnit)
      : storedVehicle.odometer;
    const isOdometerEdited = form.getValues('odometer') !== form.formState.defaultValues?.odometer;
    const odometer = isOdometerEdited ? details.odometer : currentOdometer;
    const isConfirmed = await confirmManualReading(
      { ...storedVehicle, odometerUnit, odometer: currentOdometer },
      odometer,
    );
    if (!isConfirmed) return 'cancelled';

    await editVehicle(services, storedVehicle.id, { ...details, odometer }, { convertsDistances });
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
