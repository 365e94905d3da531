import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import type { Attachment } from '../../../domain/attachments/attachment';
import { getYear } from '../../../domain/common/calendarDate';
import { convertDistance, DISTANCE_UNIT_LABELS, type DistanceUnit } from '../../../domain/common/units';
import { VEHICLE_COLORS, type Vehicle, type VehicleColor } from '../../../domain/vehicles/vehicle';
import {
  createVehicleFormSchema,
  type VehicleFormFields,
  type VehicleFormValues,
} from '../../../domain/vehicles/vehicleForm';
import { useSettings, useToday, useUnarchivedVehicles } from '../../../hooks/useAppState';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { addVehicle, editVehicle } from '../../../services/vehicles/vehicleService';
import { reloadAppStore } from '../../../store/appStore';
import type { FormOutcome } from '../../common/FormScreen';
import { useOdometerChecks } from '../../odometer/useOdometerChecks';

export type VehicleForm = UseFormReturn<VehicleFormFields, unknown, VehicleFormValues>;

export interface VehicleFormRows {
  /** Null for a new vehicle. */
  vehicle: Vehicle | null;
  attachments: Attachment[];
}

interface VehicleFormState {
  form: VehicleForm;
  submitVehicle: (values: VehicleFormValues) => Promise<FormOutcome>;
}

/** Returns the first color that no vehicle had when the form opened, so that saving the form does not change it. */
export function useDefaultColor(): VehicleColor {
  const usedColors = useUnarchivedVehicles().map(({ color }) => color);
  const [defaultColor] = useState(VEHICLE_COLORS.find((color) => !usedColors.includes(color)) ?? 'amber');
  return defaultColor;
}

function useInitialFields({ vehicle, attachments }: VehicleFormRows): VehicleFormFields {
  const settings = useSettings();
  const { formatNumberInput } = useFormatter();
  const defaultColor = useDefaultColor();
  return {
    nickname: vehicle?.nickname ?? '',
    vin: vehicle?.vin ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: formatNumberInput(vehicle?.year),
    plate: vehicle?.plate ?? '',
    color: vehicle?.color ?? defaultColor,
    bodyType: vehicle?.bodyType ?? 'sedan',
    fuelType: vehicle?.fuelType ?? 'petrol',
    odometer: formatNumberInput(vehicle?.odometer),
    odometerUnit: vehicle?.odometerUnit ?? settings.distanceUnit,
    currency: vehicle?.currency ?? settings.currency,
    attachments,
  };
}

export function useVehicleForm(rows: VehicleFormRows): VehicleFormState {
  const { appStore, services } = useRuntime();
  const { formatDistance, formatNumberInput } = useFormatter();
  const { requestChoice } = useDialogs();
  const { showSuccess } = useFeedback();
  const { checkCurrentReading } = useOdometerChecks();
  const form = useSchemaForm(createVehicleFormSchema(getYear(useToday())), useInitialFields(rows));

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
    const keptReading = odometer === null ? '' : `: it then reads ${formatDistance(odometer, unit)}`;
    return requestChoice({
      title: `Switch to ${DISTANCE_UNIT_LABELS[unit].toLowerCase()}?`,
      message: `${effect} Keep the numbers if only the unit was wrong${keptReading}.`,
      choices: [
        { label: 'Convert readings', value: true },
        { label: 'Keep the numbers', value: false, variant: 'secondary' },
      ],
    });
  }

  async function submitChanges(
    storedVehicle: Vehicle,
    { attachments, ...details }: VehicleFormValues,
  ): Promise<FormOutcome> {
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

    await editVehicle(
      services,
      storedVehicle.id,
      { ...details, odometer },
      { convertsDistances, attachments, ...check },
    );
    showSuccess('Vehicle saved');
    return 'done';
  }

  async function submitVehicle(values: VehicleFormValues): Promise<FormOutcome> {
    if (rows.vehicle) return submitChanges(rows.vehicle, values);
    const { attachments, ...details } = values;
    await addVehicle(services, details, attachments);
    // Otherwise the form can close before the store has the vehicle, which briefly shows "No vehicle yet".
    await reloadAppStore(appStore, services).catch(services.system.logError);
    showSuccess('Vehicle added');
    return 'done';
  }

  return { form, submitVehicle };
}
