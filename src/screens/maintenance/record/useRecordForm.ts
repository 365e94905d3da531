import { useCallback, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { getVisitReadings, type RecordFormData } from '../../../db/maintenance/recordFormQueries';
import type { CalendarDate } from '../../../domain/common/calendarDate';
import { odometerSchema } from '../../../domain/common/fieldSchemas';
import type { RecordCompletion } from '../../../domain/maintenance/jobPreview';
import { listSelectedJobs, type SelectedJob } from '../../../domain/maintenance/jobSelection';
import type { ServiceVisit } from '../../../domain/maintenance/serviceRecord';
import {
  createRecordSchema,
  toRecordFields,
  type RecordDetails,
  type RecordFields,
} from '../../../domain/maintenance/serviceRecordForm';
import {
  canPrefillReading,
  findJobOdometer,
  type VisitReadings,
} from '../../../domain/maintenance/visitReading';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { useToday, useVehicle } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuery } from '../../../hooks/useQuery';
import { useServices } from '../../../hooks/useRuntime';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { createEmptyVisit } from '../../../services/maintenance/serviceRecordService';
import type { Services } from '../../../services/services';

/** The state that the parts of the service record form share. */
export interface RecordEditor {
  form: UseFormReturn<RecordFields, unknown, RecordDetails>;
  data: RecordFormData;
  /** The stored visit, or the one that a new record starts from. */
  initialVisit: ServiceVisit;
  /** The vehicle that is selected in the form. */
  vehicle: Vehicle;
  /** For the date that is selected in the form. */
  readings: VisitReadings;
}

const NO_READINGS: VisitReadings = { nearestOdometer: null, estimatedOdometer: null, mistypedOdometer: null };

function createInitialVisit(
  services: Services,
  { vehicle, initialReminder, lastReadingDate }: RecordFormData,
  today: CalendarDate,
): ServiceVisit {
  const visit = createEmptyVisit(services, vehicle.id, today);
  if (!initialReminder) return visit;
  const { id: reminderId, title, kind, expenseCategory: category } = initialReminder;
  const isPrefilled = kind !== 'date' && canPrefillReading(lastReadingDate, today);
  return {
    ...visit,
    category,
    jobs: [{ title, reminderId }],
    odometer: isPrefilled ? vehicle.odometer : null,
  };
}

export function useRecordForm(data: RecordFormData): RecordEditor {
  const services = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const [newVisit] = useState(() => createInitialVisit(services, data, today));
  const initialVisit = data.storedVisit ?? newVisit;
  const form = useSchemaForm(
    createRecordSchema(services.region, data),
    toRecordFields(initialVisit, data, formatter),
  );
  const [vehicleId, date] = useWatch({ control: form.control, name: ['vehicleId', 'date'] });
  const vehicle = useVehicle(vehicleId) ?? data.vehicle;
  const recordId = initialVisit.id;
  const query = useQuery(
    useCallback((sql) => getVisitReadings(sql, vehicle, recordId, date), [vehicle, recordId, date]),
  );
  return {
    form,
    data,
    initialVisit,
    vehicle,
    readings: query.status === 'loaded' ? query.data : NO_READINGS,
  };
}

export function useSelectedJobs({ form, data }: RecordEditor): SelectedJob[] {
  // With `compute`, the caller renders again only when the result differs.
  return useWatch({
    control: form.control,
    compute: (fields: RecordFields) => listSelectedJobs(fields, data.reminders),
  });
}

/** Returns the date and the reading that the form's jobs count from. */
export function useCompletion({ form, initialVisit, readings }: RecordEditor): RecordCompletion {
  const [date, odometerText] = useWatch({ control: form.control, name: ['date', 'odometer'] });
  const odometer = findJobOdometer(odometerSchema.safeParse(odometerText).data ?? null, readings);
  return { serviceRecordId: initialVisit.id, date, odometer };
}
