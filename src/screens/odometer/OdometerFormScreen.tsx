import { useCallback, type ReactNode } from 'react';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { LargeNumberField } from '../../components/form/LargeNumberField';
import { useDialogs } from '../../components/overlay/DialogProvider';
import type { SqlReader } from '../../db/database';
import { findManualReading } from '../../db/odometer/odometerRepository';
import { getVehicle } from '../../db/vehicles/vehicleRepository';
import { odometerSchema } from '../../domain/common/fieldSchemas';
import type { ManualReading, OdometerReading } from '../../domain/odometer/odometer';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import {
  deleteOdometerReading,
  editOdometerReading,
  saveOdometerReading,
} from '../../services/odometer/odometerService';
import { DateField } from '../common/DateField';
import { FormLoader } from '../common/FormLoader';
import { FormScreen, type FormOutcome } from '../common/FormScreen';
import { useOdometerChecks } from './useOdometerChecks';

const readingSchema = z.object({ odometer: odometerSchema, date: z.iso.date() });

function OdometerForm({ vehicle, reading }: { vehicle: Vehicle; reading?: ManualReading }): ReactNode {
  const services = useServices();
  const today = useToday();
  const { formatDate, formatDistance, formatNumberInput, formatOdometer } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const { showSuccess } = useFeedback();
  const { checkCurrentReading, checkEntryReading } = useOdometerChecks();
  const form = useSchemaForm(readingSchema, {
    odometer: formatNumberInput(reading?.odometer),
    date: reading?.date ?? today,
  });
  const lastReadingText =
    vehicle.odometer === null
      ? `${vehicle.nickname} has no reading yet.`
      : `${vehicle.nickname} last read ${formatOdometer(vehicle)}.`;

  async function submitReading({ odometer, date }: OdometerReading): Promise<FormOutcome> {
    const isCurrent = !reading && date === today;
    const check = isCurrent
      ? await checkCurrentReading(vehicle, odometer)
      : await checkEntryReading(vehicle, { date, odometer }, reading);
    if (!check) return 'cancelled';
    if (reading) await editOdometerReading(services, reading.id, { date, odometer, ...check });
    else await saveOdometerReading(services, vehicle.id, odometer, check.isOdometerConfirmed, date);
    showSuccess(isCurrent ? 'Odometer updated' : 'Reading saved');
    return 'done';
  }

  async function confirmAndDeleteReading({ id, odometer, date }: ManualReading): Promise<FormOutcome> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this reading?',
      message: `This removes ${formatDistance(odometer, vehicle.odometerUnit)} on ${formatDate(date)}. Reminders follow the readings that remain.`,
      confirmLabel: 'Delete reading',
      isDestructive: true,
    });
    if (!isConfirmed) return 'cancelled';
    await deleteOdometerReading(services, id);
    showSuccess('Reading deleted');
    return 'done';
  }

  return (
    <FormScreen
      title={reading ? 'Edit reading' : 'Update odometer'}
      form={form}
      submitLabel="Save reading"
      onSubmit={submitReading}
      onDelete={reading && (() => confirmAndDeleteReading(reading))}
    >
      <LargeNumberField
        control={form.control}
        name="odometer"
        label="Odometer"
        inputMode="numeric"
        autoFocus={!reading}
        hint={reading ? undefined : lastReadingText}
        unit={
          <AppText variant="subheading" color="textMuted">
            {vehicle.odometerUnit}
          </AppText>
        }
      />
      <DateField control={form.control} name="date" label="Date" maxDate={today} />
    </FormScreen>
  );
}

export function OdometerFormScreen({ route }: ScreenProps<'OdometerForm'>): ReactNode {
  const { vehicleId, readingId } = route.params;
  const loadData = useCallback(
    async (sql: SqlReader) => {
      const reading = readingId ? await findManualReading(sql, readingId) : undefined;
      return reading === null ? null : { vehicle: await getVehicle(sql, vehicleId), reading };
    },
    [vehicleId, readingId],
  );
  return <FormLoader loadData={loadData}>{(data) => <OdometerForm {...data} />}</FormLoader>;
}
