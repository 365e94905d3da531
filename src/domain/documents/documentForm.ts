import { z } from 'zod';
import { attachmentsSchema } from '../attachments/attachment';
import { createNameSchema } from '../common/fieldSchemas';
import {
  DOCUMENT_TYPE_LABELS,
  DOCUMENT_TYPES,
  type DocumentType,
  type DocumentWithAttachments,
} from './document';

export type DocumentDetails = Omit<DocumentWithAttachments, 'id' | 'reminderId' | 'createdAt'>;

const fieldsSchema = z.object({
  attachments: attachmentsSchema.min(1, 'Add a photo or a PDF of the document.'),
  type: z.enum(DOCUMENT_TYPES).nullable().pipe(z.enum(DOCUMENT_TYPES, 'Choose a type.')),
  title: createNameSchema('Enter a title.'),
  expiryDate: z.iso.date().nullable(),
  isForAllVehicles: z.boolean(),
});

export type DocumentFields = z.input<typeof fieldsSchema>;

/** `vehicleId` becomes the document's vehicle unless `isForAllVehicles` is set. */
export function createDocumentSchema(vehicleId: string | null): z.ZodType<DocumentDetails, DocumentFields> {
  return fieldsSchema.transform(({ isForAllVehicles, ...details }) => ({
    ...details,
    vehicleId: isForAllVehicles ? null : vehicleId,
  }));
}

export function toDocumentFields({
  attachments = [],
  type,
  title = getDefaultTitle(type ?? null),
  expiryDate = null,
  vehicleId,
}: Partial<DocumentDetails>): DocumentFields {
  return { attachments, type: type ?? null, title, expiryDate, isForAllVehicles: vehicleId === null };
}

function getDefaultTitle(type: DocumentType | null): string {
  return type === null || type === 'other' ? '' : DOCUMENT_TYPE_LABELS[type];
}

/** Returns the title after the type changes to `nextType`. A title that the owner typed is kept. */
export function suggestTitle(
  { title, type }: Pick<DocumentFields, 'title' | 'type'>,
  nextType: DocumentType,
): string {
  return title.trim() === '' || title === getDefaultTitle(type) ? getDefaultTitle(nextType) : title;
}
