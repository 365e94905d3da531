import { useCallback, type ReactNode } from 'react';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { LargeNumberField } from '../../components/form/LargeNumberField';
import type { SqlReader } from '../../db/database';
import { getVehicle } from '../../db/vehicles/vehicleRepository';
import { odometerSchema } from '../../domain/common/fieldSchemas';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { saveOdometerReading } from '../../services/odometer/odometerService';
import { FormLoader } from '../common/FormLoader';
import { FormScreen, type FormOutcome } from '../common/FormScreen';
import { useOdometerChecks } from './useOdometerChecks';

const readingSchema = z.object({ odometer: odometerSchema });

function OdometerForm({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const services = useServices();
  const { formatDistance } = useFormatter();
  const { showSuccess } = useFeedback();
  const { checkCurrentReading } = useOdometerChecks();
  const form = useSchemaForm(readingSchema, { odometer: '' });

  async function submitReading({ odometer }: { odometer: number }): Promise<FormOutcome> {
    const check = await checkCurrentReading(vehicle, odometer);
    if (!check) return 'cancelled';
    await saveOdometerReading(services, vehicle.id, odometer, check.isOdometerConfirmed);
    showSuccess('Odometer updated');
    return 'done';
  }

  return (
    <FormScreen title="Update odometer" form={form} submitLabel="Save reading" onSubmit={submitReading}>
      <LargeNumberField
        control={form.control}
        name="odometer"
        label="Odometer"
        inputMode="numeric"
        autoFocus
        hint={
          vehicle.odometer === null
            ? `${vehicle.nickname} has no reading yet.`
            : `${vehicle.nickname} last read ${formatDistance(vehicle.odometer, vehicle.odometerUnit)}.`
        }
        unit={
          <AppText variant="subheading" color="textMuted">
            {vehicle.odometerUnit}
          </AppText>
        }
      />
    </FormScreen>
  );
}

export function OdometerFormScreen({ route }: ScreenProps<'OdometerForm'>): ReactNode {
  const { vehicleId } = route.params;
  const loadData = useCallback(
    async (sql: SqlReader) => {
      return { vehicle: await getVehicle(sql, vehicleId) };
    },
    [vehicleId],
  );
  return <FormLoader loadData={loadData}>{(data) => <OdometerForm {...data} />}</FormLoader>;
}
