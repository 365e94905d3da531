import { z } from 'zod';
import { attachmentsSchema } from '../attachments/attachment';
import {
  allowBlank,
  createNameSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  odometerSchema,
} from '../common/fieldSchemas';
import { DISTANCE_UNITS } from '../common/units';
import { FUEL_TYPES } from '../fuel/fuelType';
import { vinSchema } from '../vin/vinSchema';
import { BODY_TYPES, VEHICLE_COLORS, type Vehicle } from './vehicle';

const MIN_MODEL_YEAR = 1886;
const MAX_PLATE_LENGTH = 16;

export type VehicleDetails = Omit<
  Vehicle,
  'id' | 'createdAt' | 'archivedAt' | 'setupDismissedAt' | 'importBatchId'
>;

const fieldsSchema = z.object({
  nickname: z.string(),
  vin: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.string(),
  plate: z.string(),
  color: z.enum(VEHICLE_COLORS),
  bodyType: z.enum(BODY_TYPES),
  fuelType: z.enum(FUEL_TYPES),
  odometer: z.string(),
  odometerUnit: z.enum(DISTANCE_UNITS),
  currency: z.string(),
});

export type VehicleFields = z.infer<typeof fieldsSchema>;

function createYearSchema(maxYear: number): z.ZodType<number, string> {
  const message = `Enter a year from ${MIN_MODEL_YEAR} to ${maxYear}.`;
  return z
    .string()
    .trim()
    .normalize('NFKC')
    .regex(/^\d{4}$/, message)
    .transform(Number)
    .pipe(z.number().min(MIN_MODEL_YEAR, message).max(maxYear, message));
}

export function createVehicleSchema(currentYear: number): z.ZodType<VehicleDetails, VehicleFields> {
  return fieldsSchema.extend({
    nickname: createNameSchema('Enter a nickname.'),
    vin: allowBlank(vinSchema),
    make: allowBlank(createTextSchema(MAX_NAME_LENGTH)),
    model: allowBlank(createTextSchema(MAX_NAME_LENGTH)),
    year: allowBlank(createYearSchema(currentYear + 1)),
    plate: allowBlank(createTextSchema(MAX_PLATE_LENGTH)),
    odometer: allowBlank(odometerSchema),
  });
}

/** `attachments` holds the vehicle's photo, if it has one. */
const photoSchema = z.object({ attachments: attachmentsSchema });

export type VehicleFormFields = VehicleFields & z.infer<typeof photoSchema>;
export type VehicleFormValues = VehicleDetails & z.infer<typeof photoSchema>;

export function createVehicleFormSchema(
  currentYear: number,
): z.ZodType<VehicleFormValues, VehicleFormFields> {
  return createVehicleSchema(currentYear).and(photoSchema);
}
